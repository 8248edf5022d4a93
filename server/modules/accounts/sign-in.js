import { conflict } from '../../core/refusal.js';
import { redeemCode } from './codes.js';
import { openSession } from './sessions.js';
import { createUser, findUserBy, updateUser } from './users.js';

export function signIn(ctx, { country, language, device, ...attempt }) {
  const { channel, address } = attempt.recipient;
  return redeemCode(ctx, attempt, async (ctx, token) => {
    const user =
      (await findUserBy(ctx, channel, address)) ?? (await createUser(ctx, { [channel]: address, country, language }));
    await openSession(ctx, { userId: user.id, token, device });
    return { token, user };
  });
}

/** Only someone who holds the number learns that it has an account, and the two are never merged. */
export function addPhone(ctx, user, attempt) {
  const phone = attempt.recipient.address;
  if (user.phone && user.phone !== phone) throw conflict('phone_already_set');
  return redeemCode(ctx, attempt, async (ctx) => {
    const holder = await findUserBy(ctx, 'phone', phone);
    if (holder && holder.id !== user.id) throw conflict('phone_taken');
    return updateUser(ctx, user.id, { phone });
  });
}
