import { defineHandIn } from '../../core/hand-ins.js';
import { isModerator } from '../../core/identity.js';

const targets = defineHandIn();
const scopeFinders = defineHandIn();

/**
 * Hands in how a type of thing is reported or approved. Every function runs inside the transaction.
 *
 * To be reported:
 * - `find(ctx, id, viewer)` gives nothing if the viewer cannot see it, or else its case:
 *   `{ authorId?, partyIds?, scopeId?, editedAt?, preview: { title?, text?, imageUrl?, fileUrls?, link? } }`.
 *   The author cannot report it, and neither the author nor a party can judge it.
 * - `setHidden(ctx, id, isHidden)`, only for what three reports hide.
 * - `uphold(ctx, id, verdict)` removes it for good, or puts it right.
 *
 * To be approved: `approve(ctx, id, verdict)` and `reject(ctx, id, verdict)`. A verdict is `{ judge, reason }`.
 */
export const registerTarget = targets.add;
export const targetOfType = targets.get;

/** `findScopes(ctx, user)` gives the ids of the scopes, such as communities, whose items that user may judge. */
export const registerScopes = scopeFinders.add;

/** Narrows a query on a table with a `scopeId` to what the user may judge. Nothing, if that is nothing at all. */
export async function judgeFilter(ctx, user) {
  if (isModerator(user)) return (eb) => eb.lit(true);
  const scopeIds = (await Promise.all(scopeFinders.all(ctx).map(([, findScopes]) => findScopes(ctx, user)))).flat();
  return scopeIds.length > 0 ? (eb) => eb('scopeId', 'in', scopeIds) : undefined;
}
