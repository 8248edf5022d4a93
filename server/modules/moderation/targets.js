import { sql } from 'kysely';
import { defineHandIn } from '../../core/hand-ins.js';
import { isModerator } from '../../core/identity.js';
import { forbidden } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';

const targets = defineHandIn();
const scopes = defineHandIn();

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

/**
 * Hands in who else judges, such as a community's organizers. `scopesOf(ctx, user)` gives the ids of the scopes whose
 * items that user may judge, and `judgesOf(ctx, scopeId)` the ids of the users who may judge one scope.
 */
export const registerScopes = scopes.add;

async function askScopes(ctx, question, about) {
  const answers = [];
  for (const [, scope] of scopes.all(ctx)) answers.push(...(await scope[question](ctx, about)));
  return answers;
}

/** The scopes that are the user's own. Refuses someone who may judge nothing at all. */
export async function requireJudge(ctx, user) {
  const scopeIds = await askScopes(ctx, 'scopesOf', user);
  if (scopeIds.length === 0 && !isModerator(user)) throw forbidden('moderators_only');
  return scopeIds;
}

export const inScopes = (scopeIds) => (eb) => eb('scopeId', '=', eb.fn.any(eb.val(scopeIds)));

/** Narrows the queue to what the user may judge. What awaits a scope's approval is for that scope's judges alone. */
export async function judgeFilter(ctx, user) {
  const isOwnScope = inScopes(await requireJudge(ctx, user));
  if (!isModerator(user)) return isOwnScope;
  return (eb) => eb.or([eb('kind', '=', 'report'), eb('scopeId', 'is', null), isOwnScope(eb)]);
}

/** Refreshes the queue on the screens of those who may judge this item. */
export async function announceToJudges(ctx, { kind, scopeId }) {
  const judgeIds = scopeId ? await askScopes(ctx, 'judgesOf', scopeId) : [];
  if (kind === 'report' || !scopeId) {
    const moderators = await ctx.db
      .selectFrom('users')
      .select('id')
      .where(sql`'moderator' = ANY (roles)`)
      .execute();
    judgeIds.push(...moderators.map(({ id }) => id));
  }
  await announceChange(ctx, [...new Set(judgeIds)], 'moderation');
}
