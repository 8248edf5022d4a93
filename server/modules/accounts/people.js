import { ACCOUNT_LIMITS } from '../../../domain/limits/accounts.js';
import { parsePhone } from '../../../domain/phone.js';
import { badRequest } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { getUser } from './users.js';

/** Finds people by exact number. Each match carries the `index` of its number, and the numbers are not kept. */
export async function lookUpPeople(ctx, user, phones) {
  await ctx.limit(ACCOUNT_LIMITS.lookUps, user.id);
  await ctx.limit(ACCOUNT_LIMITS.numbersLookedUp, user.id, phones.length);
  const numbers = phones.map((phone) => parsePhone(phone, user.country).e164);
  const found = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl', 'phone'])
    .where((eb) => eb('phone', '=', eb.fn.any(eb.val(numbers.filter(Boolean)))))
    .where('isFindable', '=', true)
    .where('isBlocked', '=', false)
    .execute();
  const byPhone = new Map(found.map((person) => [person.phone, person]));
  return numbers.flatMap((number, index) => (byPhone.has(number) ? { index, user: byPhone.get(number) } : []));
}

export async function setPersonalBlock(ctx, user, blockedId, isBlocking) {
  if (blockedId === user.id) throw badRequest('cannot_block_self');
  const pair = { userId: user.id, blockedId };
  if (isBlocking) {
    await getUser(ctx, blockedId);
    await ctx.db
      .insertInto('personalBlocks')
      .values({ ...pair, createdAt: ctx.clock.now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
  } else {
    await ctx.db
      .deleteFrom('personalBlocks')
      .where((eb) => eb.and(pair))
      .execute();
  }
  await announceChange(ctx, [user.id], 'accounts', blockedId);
}

/** Which of `userIds` have blocked `blockedId`. */
export async function whoBlocks(ctx, blockedId, userIds) {
  const rows = await ctx.db
    .selectFrom('personalBlocks')
    .select('userId')
    .where('blockedId', '=', blockedId)
    .where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds))))
    .execute();
  return rows.map(({ userId }) => userId);
}
