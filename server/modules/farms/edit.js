import { tidyProduce } from '../../../domain/farms.js';
import { FARM_LIMITS } from '../../../domain/limits/farms.js';
import { promotionEnd } from '../../../domain/promotion.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { badField, conflict, forbidden } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { addRole } from '../accounts/roles.js';
import { searchTextOf } from '../market/search-text.js';
import { privatePinColumns } from '../places/nearest.js';
import { farmsOf, getFarm } from './find.js';

const NOT_PROMOTED = { promotedProduce: null, promotedUntil: null };

const ownFarms = (ctx, user) => ctx.db.updateTable('farms').where('ownerId', '=', user.id);

const asFarmer = (ctx, user, change) =>
  inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, `farmer ${user.id}`);
    await change(ctx);
    await announceChange(ctx, [user.id], 'farms');
  });

/** One crop of one farm at a time. `promoted: true` alone means the first, and asking again does not lengthen it. */
async function promotionOf(ctx, user, before, produce, { promoted, promotedProduce }) {
  if (promoted === false || promotedProduce === null) return NOT_PROMOTED;
  const running = produce.find((name) => name === before.promotedProduce);
  const wanted = promotedProduce?.trim() ?? running ?? (promoted ? (produce[0] ?? '') : undefined);
  if (wanted === undefined) return NOT_PROMOTED;
  if (!produce.includes(wanted)) throw badField('promotedProduce', 'promoted_produce_unlisted');
  if (wanted === running) return {};
  await ownFarms(ctx, user).set(NOT_PROMOTED).execute();
  return { promotedProduce: wanted, promotedUntil: promotionEnd(ctx.clock.now()) };
}

async function columnsOf(ctx, user, before, changes) {
  const after = { ...before, ...changes };
  const [name, produce] = [after.name.trim(), tidyProduce(after.produce ?? [])];
  return {
    name,
    produce,
    searchText: [name, ...produce].map(searchTextOf).filter(Boolean).join(' '),
    ...privatePinColumns(after),
    ...(await promotionOf(ctx, user, before, produce, changes)),
  };
}

export async function addFarm(ctx, user, { id, ...fields }) {
  const farmId = await createOnce(ctx, { table: 'farms', id, by: { ownerId: user.id } }, (ctx, id) =>
    asFarmer(ctx, user, async (ctx) => {
      const limit = FARM_LIMITS.farmsPerOwner;
      if ((await farmsOf(ctx, user)).length >= limit) throw conflict('too_many_farms', { limit });
      const columns = await columnsOf(ctx, user, {}, fields);
      await ctx.db
        .insertInto('farms')
        .values({ ...columns, id, ownerId: user.id, createdAt: ctx.clock.now() })
        .execute();
      await addRole(ctx, user, 'farmer');
    }),
  );
  return getFarm(ctx, user, farmId);
}

async function getOwnFarm(ctx, user, id) {
  const farm = await getFarm(ctx, user, id);
  if (farm.ownerId !== user.id) throw forbidden('farm_not_yours');
  return farm;
}

export async function updateFarm(ctx, user, id, changes) {
  await asFarmer(ctx, user, async (ctx) => {
    const columns = await columnsOf(ctx, user, await getOwnFarm(ctx, user, id), changes);
    await ownFarms(ctx, user).where('id', '=', id).set(columns).execute();
  });
  return getFarm(ctx, user, id);
}

export const removeFarm = (ctx, user, id) =>
  asFarmer(ctx, user, async (ctx) => {
    await getOwnFarm(ctx, user, id);
    await ctx.db.deleteFrom('farms').where('id', '=', id).execute();
  });

export const farmerAccounts = {
  blocked: (ctx, user) => ownFarms(ctx, user).set({ isListed: false }).execute(),
  unblocked: (ctx, user) => ownFarms(ctx, user).set({ isListed: true }).execute(),
  deleted: (ctx, user) => ctx.db.deleteFrom('farms').where('ownerId', '=', user.id).execute(),
  exported: farmsOf,
};
