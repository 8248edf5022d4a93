import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../server/core/database/transaction.js';
import { createUser } from '../../server/modules/accounts/users.js';
import { appendMessages } from '../../server/modules/chat/log.js';

const BATCH = 2000;

export const directChat = (user, peer) => user.post('/conversations', { type: 'direct', memberIds: [peer.id] });

export const groupChat = (admin, members, title = 'Traders') =>
  admin.post('/conversations', { type: 'group', title, memberIds: members.map(({ id }) => id) });

export const say = (user, chat, body, fields) => user.post(`/conversations/${chat.id}/messages`, { body, ...fields });

export const messagesOf = async (user, chat, query = '') =>
  (await user.get(`/conversations/${chat.id}/messages${query}`)).items;

/** Sends over a socket, and gives the `message.status` that answers. */
export function sendFrame(socket, chat, fields) {
  const id = fields.id ?? randomUUID();
  socket.send({ type: 'message.send', conversationId: chat.id, kind: 'text', ...fields, id });
  return socket.next('message.status', { id });
}

/** Users who never sign in, for filling groups and lists. */
export const makePeople = (ctx, count) =>
  inTransaction(ctx, async (ctx) => {
    const people = [];
    for (let n = 1; n <= count; n++) people.push(await createUser(ctx, { name: `Member ${n}`, language: 'en' }));
    return people;
  });

/** Stores a long history quickly, without delivering it. */
export async function fillChat(ctx, chat, sender, count, bodyOf = (n) => `Message ${n}`) {
  for (let done = 0; done < count; done += BATCH) {
    const rows = Array.from({ length: Math.min(BATCH, count - done) }, (_, at) => ({
      id: randomUUID(),
      conversationId: chat.id,
      senderId: sender.id,
      kind: 'text',
      body: bodyOf(done + at + 1),
    }));
    await appendMessages(ctx, rows, { isFromUsers: true });
  }
}
