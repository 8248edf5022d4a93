import { sql } from 'kysely';
import { DAY, earlier } from '../../../domain/durations.js';
import { MODERATION_LIMITS } from '../../../domain/limits/moderation.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { lockKey } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { badField, conflict, forbidden, notFound, tooMany } from '../../core/refusal.js';
import { logModeration } from './log.js';
import { lockCase, queueCase } from './queue.js';
import { targetOfType } from './targets.js';

const EXCERPT_LENGTH = 120;

async function checkReporter(ctx, reporterId, { targetType, targetId }) {
  await lockKey(ctx, `reports ${reporterId}`);
  const own = ctx.db.selectFrom('reports').select('createdAt').where('reporterId', '=', reporterId);
  if (await own.where((eb) => eb.and({ targetType, targetId })).executeTakeFirst()) throw conflict('already_reported');

  const dayAgo = earlier(ctx.clock.now(), DAY);
  const recent = await own.where('createdAt', '>', dayAgo).orderBy('createdAt').execute();
  if (recent.length >= MODERATION_LIMITS.reportsPerDay) throw tooMany('too_many_reports', recent[0].createdAt - dayAgo);
}

// Otherwise any three people could undo a moderator's decision, again and again.
function wasClearedAsItIs(ctx, { targetType, targetId }, editedAt) {
  return ctx.db
    .selectFrom('moderationItems')
    .select('id')
    .where((eb) => eb.and({ targetType, targetId, kind: 'report', status: 'rejected' }))
    .$if(Boolean(editedAt), (query) => query.where('decidedAt', '>=', editedAt))
    .executeTakeFirst();
}

async function hideIfReportedEnough(ctx, target, item, editedAt) {
  if (!target.setHidden || item.isHidden) return;
  const { count } = await ctx.db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('itemId', '=', item.id)
    .where('users.isBlocked', '=', false)
    .executeTakeFirst();
  if (count < MODERATION_LIMITS.reportsToHide || (await wasClearedAsItIs(ctx, item, editedAt))) return;
  await ctx.db.updateTable('moderationItems').set({ isHidden: true }).where('id', '=', item.id).execute();
  await target.setHidden(ctx, item.targetId, true);
  await logModeration(ctx, { ...item, authorId: item.partyIds[0], action: 'hide' });
}

export async function fileReport(ctx, user, { id, targetType, targetId, reason, note = '' }) {
  const target = targetOfType(ctx, targetType);
  if (!target?.find) throw badField('targetType', 'field_invalid', { field: 'targetType' });

  const reportId = await createOnce(ctx, { table: 'reports', id, by: { reporterId: user.id } }, async (ctx, id) => {
    await checkReporter(ctx, user.id, { targetType, targetId });
    await lockCase(ctx, targetId);
    const found = await target.find(ctx, targetId, user);
    if (!found) throw notFound();
    if (found.authorId === user.id) throw forbidden('cannot_report_own');

    const item = await queueCase(ctx, { ...found, kind: 'report', targetType, targetId });
    await ctx.db
      .insertInto('reports')
      .values({
        id,
        reporterId: user.id,
        itemId: item.id,
        targetType,
        targetId,
        reason,
        note,
        createdAt: ctx.clock.now(),
      })
      .execute();
    await hideIfReportedEnough(ctx, target, item, found.editedAt);
  });
  return ctx.db.selectFrom('reports').selectAll().where('id', '=', reportId).executeTakeFirst();
}

export function listReports(ctx, user, paging) {
  const excerpt = sql`(
    SELECT left(coalesce(preview->>'title', preview->>'text'), ${EXCERPT_LENGTH}) FROM moderation_items WHERE id = reports.item_id)`;
  const own = ctx.db.selectFrom('reports').selectAll().select(excerpt.as('excerpt')).where('reporterId', '=', user.id);
  return pageByTime(own, paging, { table: 'reports' });
}
