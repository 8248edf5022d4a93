import { sql } from 'kysely';
import { ratingAverage } from '../../../domain/ratings.js';
import { lockKey } from '../../core/database/transaction.js';
import { announceChange } from '../../core/socket/hub.js';
import { addRole } from '../accounts/roles.js';

const BEST_TENTHS = 50;
const NEW_PROVIDER = { verification: 'none', rejectionReason: '', credentialUrls: [], ratingSum: 0, ratingCount: 0 };

/** Lower comes first in the directory: the verified, then the better rated. */
export const standingOf = ({ verification, ratingSum, ratingCount }) =>
  (verification === 'verified' ? 0 : BEST_TENTHS + 1) +
  (BEST_TENTHS - Math.round(ratingAverage(ratingSum, ratingCount) * 10));

/** Someone who has offered nothing yet has a blank profile. */
export async function readProvider(ctx, userId) {
  const row = await ctx.db.selectFrom('providers').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row ?? { ...NEW_PROVIDER, userId };
}

/** Makes the changes to one provider's profile and services take turns. */
export const lockProvider = (ctx, userId) => lockKey(ctx, `provider ${userId}`);

export async function becomeProvider(ctx, user) {
  await lockProvider(ctx, user.id);
  await ctx.db
    .insertInto('providers')
    .values({ userId: user.id })
    .onConflict((clash) => clash.doNothing())
    .execute();
  await addRole(ctx, user, 'provider');
  return readProvider(ctx, user.id);
}

/** Every change to a profile goes through here, so that its services move in the directory with it. */
export async function changeProvider(ctx, userId, changes) {
  await lockProvider(ctx, userId);
  const provider = await ctx.db
    .updateTable('providers')
    .set(changes)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!provider) return;
  await ctx.db
    .updateTable('services')
    .set({ standing: standingOf(provider) })
    .where('providerId', '=', userId)
    .execute();
  await announceChange(ctx, [userId], 'services');
}

export const addProviderRating = (ctx, userId, stars) =>
  changeProvider(ctx, userId, { ratingSum: sql`rating_sum + ${stars}`, ratingCount: sql`rating_count + 1` });

/** Others learn that a provider is verified, never that one is waiting or was turned down. */
export const presentProvider = (row, isOwner) => ({
  ...row,
  verification: isOwner || row.verification === 'verified' ? row.verification : 'none',
  ratingAvg: ratingAverage(row.ratingSum, row.ratingCount),
});
