import { isWrittenByUser } from '../../../domain/chat/messages.js';
import { changeMessage } from './log.js';
import { lockConversation } from './members.js';
import { findMessage, findVisibleMessage } from './message-rows.js';
import { eraseMessage } from './revisions.js';

// Moderators get this one message, and nothing else of the conversation.
async function find(ctx, id, viewer) {
  const { row, message } = (await findVisibleMessage(ctx, viewer.id, id)) ?? {};
  if (!row || row.removal || !isWrittenByUser(message)) return undefined;
  const preview = { text: row.body, ...(message.mediaUrl && { fileUrls: [message.mediaUrl] }) };
  return { authorId: row.senderId, editedAt: row.editedAt, preview };
}

async function setHidden(ctx, id, isHidden) {
  await lockConversation(ctx, (await findMessage(ctx, id)).conversationId);
  const { removal } = await findMessage(ctx, id);
  // What was erased in the meantime stays erased.
  if (removal === (isHidden ? null : 'hidden')) await changeMessage(ctx, id, { removal: isHidden ? 'hidden' : null });
}

export const reportedMessages = { find, setHidden, uphold: (ctx, id) => eraseMessage(ctx, id, 'removed') };
