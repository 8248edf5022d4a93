import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { personOf } from '../accounts/users.js';
import { logModeration } from './log.js';
import { judgeFilter, targetOfType } from './targets.js';

const NOTES_SHOWN = 10;

/**
 * Puts a case in the queue, or returns the item that is already open for it. `kind` is `report` or `approval`.
 * An approval shows the latest text. A report keeps the first, so that an edit cannot hide what was reported.
 */
export function queueCase(ctx, { kind, targetType, targetId, authorId, partyIds = [], scopeId, preview }) {
  return ctx.db
    .insertInto('moderationItems')
    .values({
      id: randomUUID(),
      kind,
      targetType,
      targetId,
      scopeId,
      partyIds: [authorId, ...partyIds].filter(Boolean),
      preview,
      createdAt: ctx.clock.now(),
    })
    .onConflict((clash) =>
      clash
        .columns(['targetType', 'targetId', 'kind'])
        .where(sql`status = 'open'`)
        .doUpdateSet(kind === 'approval' ? { preview } : { kind }),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Takes a request for approval out of the queue, as when its author deletes the thing. */
export const withdrawApproval = (ctx, targetType, targetId) =>
  ctx.db
    .updateTable('moderationItems')
    .set({ status: 'withdrawn', preview: {}, decidedAt: ctx.clock.now() })
    .where((eb) => eb.and({ targetType, targetId, kind: 'approval', status: 'open' }))
    .execute();

export async function requireJudge(ctx, user) {
  const mayJudge = await judgeFilter(ctx, user);
  if (!mayJudge) throw forbidden('moderators_only');
  return mayJudge;
}

export async function listQueue(ctx, user, paging) {
  const items = ctx.db
    .selectFrom('moderationItems')
    .selectAll()
    .select([
      personOf(sql`moderation_items.party_ids[1]`).as('author'),
      sql`(SELECT count(*) FROM reports WHERE item_id = moderation_items.id)`.as('reportCount'),
      sql`(SELECT coalesce(json_agg(shown), '[]') FROM (
        SELECT reason, note FROM reports WHERE item_id = moderation_items.id ORDER BY created_at LIMIT ${NOTES_SHOWN}
      ) shown)`.as('reports'),
    ])
    .where('status', '=', 'open')
    .where(await requireJudge(ctx, user))
    .where(sql`${user.id} <> ALL (party_ids)`);
  return pageByTime(items, paging, { table: 'moderationItems', order: 'asc' });
}

async function settleReports(ctx, item, isUpheld, verdict) {
  const target = targetOfType(ctx, item.targetType);
  if (isUpheld) await target.uphold(ctx, item.targetId, verdict);
  else if (item.isHidden) await target.setHidden(ctx, item.targetId, false);
  const reports = await ctx.db
    .updateTable('reports')
    .set({ status: isUpheld ? 'upheld' : 'dismissed' })
    .where('itemId', '=', item.id)
    .returning('reporterId')
    .execute();
  const reporterIds = reports.map(({ reporterId }) => reporterId);
  await announceChange(ctx, reporterIds, 'moderation', item.id);
}

/** `action` is `approve` or `reject`. Approving a report upholds it. */
export const judgeItem = (ctx, judge, id, { action, reason = '' }) =>
  inTransaction(ctx, async (ctx) => {
    const visible = ctx.db
      .selectFrom('moderationItems')
      .selectAll()
      .where('id', '=', id)
      .where(await requireJudge(ctx, judge));
    const seen = await visible.executeTakeFirst();
    if (!seen) throw notFound();
    if (seen.partyIds.includes(judge.id)) throw forbidden('own_case');

    await lockKey(ctx, `case ${seen.targetId}`);
    const item = await visible.executeTakeFirst();
    const status = action === 'approve' ? 'approved' : 'rejected';
    if (item.status === status) return item;
    if (item.status !== 'open') throw conflict('already_judged');

    await ctx.db
      .updateTable('moderationItems')
      .set({ status, decidedAt: ctx.clock.now() })
      .where('id', '=', id)
      .execute();
    const verdict = { judge, reason };
    if (item.kind === 'report') await settleReports(ctx, item, action === 'approve', verdict);
    else await targetOfType(ctx, item.targetType)[action](ctx, item.targetId, verdict);

    const logged = item.kind === 'report' ? { approve: 'uphold', reject: 'dismiss' }[action] : action;
    await logModeration(ctx, { ...item, actorId: judge.id, action: logged, reason });
    return { ...item, status };
  });
