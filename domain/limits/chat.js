export const CHAT_LIMITS = {
  textLength: 4096,
  titleLength: 60,
  groupSize: 1000,
  mentions: 50,
  reactionLength: 42,
  pinnedChats: 10,
  forwardTargets: 10,
  voiceSeconds: 15 * 60,
  waveformBars: 40,
  // Counting stops here, so that a chat left unread for a year costs no more to list than any other.
  unreadCounted: 1000,
  messagesPerPage: 50,
  mostMessagesPerPage: 500,
  chatsPerSync: 500,
  // In a larger group a sender hears only when everyone has the message, and when everyone has read it.
  groupSizeForEachReceipt: 8,
  strangerChats: { name: 'stranger-chats', points: 40, seconds: 3600, code: 'too_many_new_chats' },
  // In a group, one of these becomes a thousand frames.
  typingSignals: { name: 'typing', points: 20, seconds: 10 },
  inviteTries: { name: 'invite-tries', points: 60, seconds: 3600 },
};
