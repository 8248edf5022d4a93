import { randomUUID } from 'node:crypto';
import { isModerator } from '../../core/identity.js';
import { pageByTime } from '../../core/paging.js';
import { personOf } from '../accounts/users.js';
import { inScopes, requireJudge } from './targets.js';

/** Records what was done to whose content, and why. With no `actorId`, the server did it. */
export const logModeration = (ctx, { actorId, action, targetType, targetId, scopeId, authorId, reason = '' }) =>
  ctx.db
    .insertInto('moderationLog')
    .values({
      id: randomUUID(),
      actorId,
      action,
      targetType,
      targetId,
      scopeId,
      authorId,
      reason,
      createdAt: ctx.clock.now(),
    })
    .execute();

export async function listLog(ctx, user, { scopeId, ...paging }) {
  const ownScopes = await requireJudge(ctx, user);
  const entries = ctx.db
    .selectFrom('moderationLog')
    .selectAll()
    .select([personOf('moderationLog.actorId').as('actor'), personOf('moderationLog.authorId').as('author')])
    .$if(!isModerator(user), (query) => query.where(inScopes(ownScopes)))
    .$if(Boolean(scopeId), (query) => query.where('scopeId', '=', scopeId));
  return pageByTime(entries, paging, { table: 'moderationLog' });
}
