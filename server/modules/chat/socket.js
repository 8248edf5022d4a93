import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import * as s from '../../core/schema.js';
import { whoBlocks } from '../accounts/people.js';
import { refusalOf } from './members.js';
import { recordReceipt } from './receipts.js';
import { rosterOf } from './rosters.js';
import { draftFields, position } from './schemas.js';
import { prepareMessage, presentToSender, storeMessage } from './send.js';

const failedFrame = ({ id }, error) => ({
  type: 'message.status',
  id: typeof id === 'string' ? id : undefined,
  status: 'failed',
  error,
});

function handleSends(ctx) {
  const lastPrepared = new WeakMap();
  const schema = s.object({ conversationId: s.id }, draftFields);

  ctx.sockets.on('message.send', { schema, access: 'active', refusalFrame: failedFrame }, async (draft, connection) => {
    // A photo takes longer to check than the text sent after it, and must still come first.
    const prepare = () => prepareMessage(ctx, connection.user, draft);
    const prepared = lastPrepared.get(connection)?.then(prepare, prepare) ?? prepare();
    lastPrepared.set(connection, prepared);

    const { row, isRepeat } = await storeMessage(ctx, await prepared, { except: connection.id });
    if (lastPrepared.get(connection) === prepared) lastPrepared.delete(connection);
    const { id, seq, rev, sentAt } = row;
    // The sender can work out the rest of a plain text, and is not sent it back.
    const message = isRepeat || row.details ? await presentToSender(ctx, row) : undefined;
    connection.send({ type: 'message.status', id, status: 'sent', seq, rev, sentAt, message });
  });
}

function handleReceipts(ctx) {
  const schema = s.object({ conversationId: s.id, seq: position });
  for (const status of ['delivered', 'read']) {
    ctx.sockets.on(`message.${status}`, { schema }, ({ conversationId, seq }, { id, user }) =>
      recordReceipt(ctx, { conversationId, userId: user.id, status, seq, connectionId: id }),
    );
  }
}

function handleTyping(ctx) {
  async function passOn(connection, conversationId, typing) {
    const { id: userId, name } = connection.user;
    await ctx.limit(CHAT_LIMITS.typingSignals, userId);
    const { type, members } = await rosterOf(ctx, conversationId);
    const otherIds = members.map((member) => member.userId).filter((id) => id !== userId);
    if (otherIds.length === members.length) throw refusalOf('not_a_member');
    if (type === 'direct' && (await whoBlocks(ctx, userId, otherIds)).length > 0) return;
    ctx.sockets.send(otherIds, { type: 'typing', conversationId, userId, typing, ...(type === 'group' && { name }) });
  }

  const options = { schema: s.object({ conversationId: s.id }), access: 'active' };
  ctx.sockets.on('typing.start', options, ({ conversationId }, connection) => passOn(connection, conversationId, true));
  ctx.sockets.on('typing.stop', options, ({ conversationId }, connection) => passOn(connection, conversationId, false));
}

export function addFrameHandlers(ctx) {
  handleSends(ctx);
  handleReceipts(ctx);
  handleTyping(ctx);
}
