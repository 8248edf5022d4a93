import { SENDABLE_KINDS } from '../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';

export const position = s.integer(0, 2 ** 31 - 1);
export const mentionIds = s.listOf(s.id, CHAT_LIMITS.mentions);

/** The optional fields of a message that a user sends. */
export const draftFields = {
  id: s.id,
  kind: { ...s.oneOf(SENDABLE_KINDS), default: 'text' },
  body: { ...s.text(CHAT_LIMITS.textLength), default: '' },
  mediaUrl: s.nullable(s.mediaUrl),
  durationMs: s.integer(0, CHAT_LIMITS.voiceSeconds * 1000),
  replyToId: s.nullable(s.id),
  mentionIds,
  isForwarded: s.boolean,
  card: s.object({ type: s.text(40), data: s.anyObject }),
};

export const message = s.record({
  id: s.string,
  conversationId: s.string,
  senderId: s.nullable(s.string),
  senderName: s.string,
  kind: s.string,
  body: s.string,
  sentAt: s.dateTime,
  status: s.string,
  seq: s.number,
  rev: s.number,
  mediaUrl: s.string,
  media: s.anyObject,
  replyToId: s.string,
  replyToSeq: s.number,
  mentionIds: s.array(s.string),
  isForwarded: s.boolean,
  card: s.anyObject,
  call: s.anyObject,
  system: s.anyObject,
  userIds: s.array(s.string),
  userNames: s.array(s.string),
  userCount: s.number,
  alertAs: s.anyObject,
  isSilent: s.boolean,
  isQuiet: s.boolean,
  reactions: s.array(s.record({ emoji: s.string, count: s.number })),
  myReaction: s.string,
  editedAt: s.dateTime,
  removal: s.string,
});

export const conversation = s.record({
  id: s.string,
  type: s.string,
  title: s.nullable(s.string),
  photoUrl: s.nullable(s.string),
  peer: s.nullable(person),
  memberIds: s.array(s.string),
  adminIds: s.array(s.string),
  memberCount: s.number,
  membersRev: s.number,
  isAdmin: s.boolean,
  isAnnounceOnly: s.boolean,
  timeZone: s.string,
  pinnedAt: s.nullable(s.dateTime),
  lastMessageAt: s.dateTime,
  lastMessage: message,
  lastSeq: s.number,
  rev: s.number,
  joinedSeq: s.number,
  deliveredSeq: s.number,
  readSeq: s.number,
  othersDeliveredSeq: s.number,
  othersReadSeq: s.number,
  unread: s.number,
});

export const member = s.record({
  ...person.properties,
  isAdmin: s.boolean,
  joinedSeq: s.number,
  deliveredSeq: s.number,
  readSeq: s.number,
});
