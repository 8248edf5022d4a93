import { randomUUID } from 'node:crypto';

/** A direct chat, or a group if `title` is given. */
export const makeChat = (creator, others, title) =>
  creator.post('/conversations', { type: title ? 'group' : 'direct', title, memberIds: others.map(({ id }) => id) });

export const say = (user, chat, body, more) =>
  user.post(`/conversations/${chat.id}/messages`, { id: randomUUID(), body, ...more });

/** The newest message on screen that holds these words. */
export const bubble = (phone, words) => phone.page.getByTestId('message').filter({ hasText: words }).first();

export const seesStatus = (phone, words, status) =>
  bubble(phone, words).getByRole('img', { name: status, exact: true }).waitFor();

export async function write(phone, text) {
  await phone.fill('Message', text);
  await phone.tap('Send');
}

/** Opens a message's menu, and chooses from it. */
export async function actOn(phone, words, action) {
  await bubble(phone, words)
    .getByText(/\d\d:\d\d$/)
    .click();
  await phone.tap(action);
}
