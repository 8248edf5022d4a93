import { isReaction } from '../../../domain/chat/reactions.js';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { listMessages } from './history.js';
import { requireVisibleMessage } from './message-rows.js';
import { recordReceipt } from './receipts.js';
import { deleteMessage, editMessage, listReactions, setReaction } from './revisions.js';
import { draftFields, mentionIds, message, position } from './schemas.js';
import { prepareMessage, presentToSender, storeMessage } from './send.js';

const limit = { ...s.integer(1, CHAT_LIMITS.mostMessagesPerPage), default: CHAT_LIMITS.messagesPerPage };

export function addMessageRoutes(app, ctx) {
  app.get(
    '/conversations/:id/messages',
    s.route({
      summary: 'Messages, oldest first: the latest, or those `after` or `before` a seq, or revised `since` a rev',
      query: s.object({}, { after: position, before: position, since: position, cursor: s.paging.cursor, limit }),
      result: s.record({ ...s.pageOf(message).properties, rev: s.number }),
    }),
    ({ user, params, query }) => listMessages(ctx, user.id, params.id, query),
  );

  app.post(
    '/conversations/:id/messages',
    s.route({
      summary: 'Send a message without a socket',
      access: 'active',
      body: s.object({}, draftFields),
      result: message,
    }),
    async ({ user, params, body }) => {
      const { row } = await storeMessage(ctx, await prepareMessage(ctx, user, { ...body, conversationId: params.id }));
      return presentToSender(ctx, row);
    },
  );

  app.post(
    '/conversations/:id/read',
    s.route({ summary: 'Mark a chat read up to a seq, without a socket', body: s.object({ seq: position }) }),
    async ({ user, params, body }) => {
      await recordReceipt(ctx, { conversationId: params.id, userId: user.id, status: 'read', seq: body.seq });
      return {};
    },
  );

  app.get(
    '/messages/:id',
    s.route({ summary: 'One message', result: message }),
    async ({ user, params }) => (await requireVisibleMessage(ctx, user.id, params.id)).message,
  );

  app.patch(
    '/messages/:id',
    s.route({
      summary: 'Edit my text or caption',
      access: 'active',
      body: s.object({ body: s.text(CHAT_LIMITS.textLength) }, { mentionIds }),
      result: message,
    }),
    ({ user, params, body }) => editMessage(ctx, user, params.id, body),
  );

  app.delete(
    '/messages/:id',
    s.route({ summary: "Delete my message for everyone, or as a group's admin anyone's", result: message }),
    ({ user, params }) => deleteMessage(ctx, user, params.id),
  );

  app.put(
    '/messages/:id/reaction',
    s.route({
      summary: 'Set my reaction; null takes it back',
      access: 'active',
      body: s.object({ emoji: s.nullable(s.text(CHAT_LIMITS.reactionLength)) }),
      result: message,
    }),
    ({ user, params, body }) => {
      if (body.emoji !== null && !isReaction(body.emoji)) throw badField('emoji', 'reaction_not_emoji');
      return setReaction(ctx, user, params.id, body.emoji);
    },
  );

  app.get(
    '/messages/:id/reactions',
    s.route({ summary: 'Who reacted, and how', result: s.pageOf(s.record({ ...person.properties, emoji: s.string })) }),
    async ({ user, params }) => ({ items: await listReactions(ctx, user, params.id), next: null }),
  );
}
