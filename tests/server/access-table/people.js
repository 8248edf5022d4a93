import { randomUUID } from 'node:crypto';
import { DEMO_CODE } from '../../../domain/accounts.js';
import { newPhone } from '../../support/client.js';

/**
 * - `nobody` has no token, and the `stranger` has nothing to do with the thing.
 * - The `member` takes part in it: a group's or a community's member, an order's buyer, a booking's customer.
 * - The `owner` made it or runs it: a group's admin, a stall's seller, a community's organizer.
 * - `blocked` stands where the request would otherwise succeed, with things of her own, and is then blocked.
 * - The `moderator` is the platform's, and otherwise a stranger.
 */
export const PEOPLE = ['nobody', 'stranger', 'member', 'owner', 'blocked', 'moderator'];

export const ANYONE = PEOPLE;
export const SIGNED_IN = ['stranger', 'member', 'owner', 'blocked', 'moderator'];
export const MEMBERS = ['member', 'owner', 'blocked'];
export const MEMBER = ['member', 'blocked'];
export const OWNER = ['owner', 'blocked'];
export const MODERATOR = ['moderator'];
export const NO_ONE = [];

export const except = (people, ...left) => people.filter((person) => !left.includes(person));
export const unblocked = (people) => except(people, 'blocked');
export const orModerator = (people) => [...people, 'moderator'];

const secrets = [];

/** Marks text that no answer or frame may hold, but for those to these users. Gives the text. */
export function secret(text, ...keepers) {
  secrets.push({ text: String(text), keeperIds: keepers.map(({ id }) => id) });
  return text;
}

export const leaksTo = ({ id }, answer) =>
  secrets.filter(({ text, keeperIds }) => !keeperIds.includes(id) && answer.includes(text)).map(({ text }) => text);

/** Words that no other post or secret has. */
export const fresh = (words) => `${words} ${randomUUID()}`;

/** A thing that is made once for a cast, and that its rows leave standing. */
export function shared(make) {
  const made = new WeakMap();
  return (cast) => made.get(cast) ?? made.set(cast, make(cast)).get(cast);
}

/** The request for a route whose `:id` is what `make` gives. */
export const on =
  (make, fields = {}) =>
  async (cast) => ({ id: (await make(cast)).id, ...fields });

/** The request for a list that has what `make` gives, for those who may see it. */
export const listing = (make, query) => async (cast) => ({ query, shows: (await make(cast)).id });

export const sending = (body) => () => ({ body });
export const asking = (query) => () => ({ query });

export async function codeSentTo(server, phone) {
  await server.visitor.post('/auth/request-code', { phone });
  return { phone, code: DEMO_CODE };
}

async function withPhoneAndEmail(server, name) {
  const user = await server.signIn({ name, email: `${randomUUID()}@example.com` });
  return { ...user, ...(await user.post('/me/phone', await codeSentTo(server, newPhone()))) };
}

export async function createCast(server) {
  const [stranger, member, owner, moderator] = await Promise.all([
    server.signIn({ name: 'Stranger' }),
    withPhoneAndEmail(server, 'Member'),
    withPhoneAndEmail(server, 'Owner'),
    server.signInModerator({ name: 'Moderator' }),
  ]);
  // Without the country code, so that a number is found in its local form too.
  for (const user of [stranger, member, owner, moderator]) secret(user.phone.replace('+254', ''), user);
  for (const user of [member, owner]) secret(user.email, user);
  return { server, nobody: server.visitor, stranger, member, owner, moderator };
}
