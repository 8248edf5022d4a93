import { defineHandIn } from '../../core/hand-ins.js';

const sources = defineHandIn();

/**
 * Hands in a type of transaction that can be rated, such as `order`. Both functions run inside the transaction.
 *
 * - `find(ctx, id)` locks it and gives `{ raterId, ownerId, isCompleted, targetType, targetId, productIds? }`, or nothing.
 * - `rated(ctx, { sourceId, targetId, stars, products })` adds the stars to the target's sum and count.
 * - `module` owns the alerts, and must register the kind `rating`. They lead to `linkTo({ sourceId, targetId })`.
 */
export const registerRatable = sources.add;
export const sourceOfType = sources.get;

export async function findSource(ctx, id) {
  for (const [type, { find }] of sources.all(ctx)) {
    const source = await find(ctx, id);
    if (source) return { ...source, type };
  }
  return undefined;
}
