import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { changesFromRow, matchProducts, productKey } from '../../../domain/products.js';
import { applyOnce } from '../../core/database/repeat-safe.js';
import { conflict } from '../../core/refusal.js';
import { checkRoom, newProductRow } from './products.js';
import { getOwnStall, lockSeller, setStallColumns } from './stalls.js';

async function insertRows(ctx, stall, last, rows) {
  if (rows.length === 0) return;
  const values = rows.map(({ id = randomUUID(), ...row }, index) =>
    newProductRow(ctx, stall, last + 1 + index, { ...row, id }),
  );
  const inserted = await ctx.db
    .insertInto('products')
    .values(values)
    .onConflict((clash) => clash.column('id').doNothing())
    .executeTakeFirst();
  if (Number(inserted.numInsertedOrUpdatedRows) < rows.length) throw conflict('id_taken');
}

async function updateRows(ctx, changes) {
  if (changes.length === 0) return;
  const ids = changes.map(({ id }) => id);
  // In id order, as sales lock them.
  await ctx.db.selectFrom('products').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
  await sql`
    UPDATE products SET
      price_minor = (change->>'priceMinor')::bigint,
      unit = coalesce(change->>'unit', unit),
      description = coalesce(change->>'description', description),
      stock = CASE WHEN change ? 'stock' THEN (change->>'stock')::integer ELSE stock END,
      is_sold_out = (change->>'isSoldOut')::boolean,
      is_archived = (change->>'isArchived')::boolean,
      updated_at = ${ctx.clock.now()}
    FROM jsonb_array_elements(${JSON.stringify(changes)}::jsonb) AS change
    WHERE id = (change->>'id')::uuid`.execute(ctx.db);
}

/** Adds the rows that are new and updates the products that the rest name. Of two rows for one thing, the later wins. */
export async function applyPriceList(ctx, user, stallId, { id, rows: listed }) {
  const stall = await getOwnStall(ctx, user, stallId);
  const rows = [...new Map(listed.map((row) => [productKey(row), row])).values()];
  await applyOnce(ctx, { id, userId: user.id }, async (ctx) => {
    await lockSeller(ctx, user.id);
    const products = await ctx.db
      .selectFrom('products')
      .select(['id', 'title', 'unit', 'packSize', 'isArchived', 'isRemoved'])
      .where('stallId', '=', stallId)
      .orderBy('position')
      .execute();
    const matches = matchProducts(rows, products);
    const added = rows.filter((row, index) => !matches[index]);
    // A price list does not bring back what a moderator removed.
    const updated = rows.flatMap((row, index) => (matches[index]?.isRemoved === false ? [[matches[index], row]] : []));
    const restored = updated.filter(([product]) => product.isArchived).length;

    await insertRows(ctx, stall, await checkRoom(ctx, stallId, { added: added.length, restored }), added);
    await updateRows(
      ctx,
      updated.map(([product, row]) => ({ id: product.id, ...changesFromRow(row) })),
    );
    await setStallColumns(ctx, stall, { pricesCheckedAt: ctx.clock.now() });
  });
  return {};
}
