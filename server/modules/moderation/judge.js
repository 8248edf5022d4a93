import { inTransaction } from '../../core/database/transaction.js';
import { conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { logModeration } from './log.js';
import { lockCase } from './queue.js';
import { announceToJudges, judgeFilter, targetOfType } from './targets.js';

const LOGGED_FOR_REPORTS = { approve: 'uphold', reject: 'dismiss' };

async function closeItem(ctx, item, status) {
  await ctx.db
    .updateTable('moderationItems')
    .set({ status, decidedAt: ctx.clock.now() })
    .where('id', '=', item.id)
    .execute();
  const reports = await ctx.db
    .updateTable('reports')
    .set({ status: status === 'approved' ? 'upheld' : 'dismissed' })
    .where('itemId', '=', item.id)
    .returning('reporterId')
    .execute();
  await announceChange(
    ctx,
    reports.map(({ reporterId }) => reporterId),
    'moderation',
    item.id,
  );
  await announceToJudges(ctx, item);
}

function carryOut(ctx, { kind, targetType, targetId, isHidden }, action, verdict) {
  const target = targetOfType(ctx, targetType);
  if (kind === 'approval') return target[action](ctx, targetId, verdict);
  if (action === 'approve') return target.uphold(ctx, targetId, verdict);
  return isHidden && target.setHidden(ctx, targetId, false);
}

/** `action` is `approve` or `reject`. Approving a report upholds it. */
export const judgeItem = (ctx, judge, id, { action, reason = '' }) =>
  inTransaction(ctx, async (ctx) => {
    const visible = ctx.db
      .selectFrom('moderationItems')
      .selectAll()
      .where('id', '=', id)
      .where(await judgeFilter(ctx, judge));
    const seen = await visible.executeTakeFirst();
    if (!seen) throw notFound();
    if (seen.partyIds.includes(judge.id)) throw forbidden('own_case');

    await lockCase(ctx, seen.targetId);
    const item = await visible.executeTakeFirst();
    const status = action === 'approve' ? 'approved' : 'rejected';
    if (item.status === status) return item;
    if (item.status !== 'open') throw conflict(item.status === 'withdrawn' ? 'case_withdrawn' : 'already_judged');

    await closeItem(ctx, item, status);
    await carryOut(ctx, item, action, { judge, reason });
    const logged = item.kind === 'report' ? LOGGED_FOR_REPORTS[action] : action;
    await logModeration(ctx, { ...item, actorId: judge.id, authorId: item.partyIds[0], action: logged, reason });
    return { ...item, status };
  });

/** Removes something without waiting for the queue, and upholds any reports of it. The caller checks who may. */
export const takeDown = (ctx, { targetType, targetId, scopeId, authorId }, verdict) =>
  inTransaction(ctx, async (ctx) => {
    await lockCase(ctx, targetId);
    const reported = await ctx.db
      .selectFrom('moderationItems')
      .selectAll()
      .where((eb) => eb.and({ targetType, targetId, kind: 'report', status: 'open' }))
      .executeTakeFirst();
    if (reported) await closeItem(ctx, reported, 'approved');
    await targetOfType(ctx, targetType).uphold(ctx, targetId, verdict);
    const { judge, reason } = verdict;
    await logModeration(ctx, { actorId: judge.id, action: 'remove', targetType, targetId, scopeId, authorId, reason });
  });
