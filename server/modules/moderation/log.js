import { randomUUID } from 'node:crypto';

/** Records what was done to whose content, and why. With no `actorId`, the server did it. */
export const logModeration = (ctx, { actorId, action, targetType, targetId, scopeId, reason = '' }) =>
  ctx.db
    .insertInto('moderationLog')
    .values({ id: randomUUID(), actorId, action, targetType, targetId, scopeId, reason, createdAt: ctx.clock.now() })
    .execute();
