import { randomUUID } from 'node:crypto';
import { DAY, earlier } from '../../../domain/durations.js';
import { conflict } from '../refusal.js';
import { inTransaction, lockKey } from './transaction.js';

const REMEMBER_WRITES_FOR = 30 * DAY;

/**
 * Runs `create(ctx, id)` in a transaction unless `table` already has the client's `id`, and returns the id.
 * `by` holds the columns that a repeat must match, such as `{ ownerId: user.id }`; any other use of the id is a 409.
 */
export function createOnce(ctx, { table, id, by }, create) {
  return inTransaction(ctx, async (ctx) => {
    if (id) {
      await lockKey(ctx, id);
      const first = await ctx.db.selectFrom(table).select(Object.keys(by)).where('id', '=', id).executeTakeFirst();
      if (first && Object.keys(by).some((column) => first[column] !== by[column])) throw conflict('id_taken');
      if (first) return id;
    }
    const newId = id ?? randomUUID();
    await create(ctx, newId);
    return newId;
  });
}

/** The same for a write that makes no row of its own, such as a step in stock. */
export async function applyOnce(ctx, { id, userId }, apply) {
  await createOnce(ctx, { table: 'appliedWrites', id, by: { userId } }, async (ctx) => {
    if (id) await ctx.db.insertInto('appliedWrites').values({ id, userId, appliedAt: ctx.clock.now() }).execute();
    await apply(ctx);
  });
}

export const forgetOldWrites = (ctx) =>
  ctx.db.deleteFrom('appliedWrites').where('appliedAt', '<', earlier(ctx.clock.now(), REMEMBER_WRITES_FOR)).execute();
