import { todayIn } from '../../../domain/dates.js';
import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { mayRunRound } from '../../../domain/tasks/permissions.js';
import { decideShare, withShareMoved } from '../../../domain/tasks/rounds.js';
import { applyOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { conflict, forbidden, notFound } from '../../core/refusal.js';
import { memberIdsOf } from '../chat/members.js';
import { alertRound, announce } from './alerts.js';
import { isMember, openRow, postLine } from './conversation.js';
import { getRound, getVisibleRound, selectShares } from './read-rounds.js';
import { updateRound } from './rounds.js';

const isComplete = ({ missingCount, waitingCount }) => missingCount + waitingCount === 0;

/** Ticks, confirms or unticks one member's share. Past rounds take ticks too, since people pay late. */
export async function setShare(ctx, user, { id: roundId, userId }, done) {
  await ctx.limit(TASK_LIMITS.changes, user.id);
  return inTransaction(ctx, async (ctx) => {
    const { member } = await openRow(ctx, user, 'rounds', roundId);
    const round = await getVisibleRound(ctx, user, roundId);
    const find = selectShares(ctx, roundId).where('userId', '=', userId).where('status', '<>', 'left');
    const share = await find.executeTakeFirst();
    if (!share) throw notFound('round_no_share');
    const { status, error } = decideShare(round, share, member, done);
    if (error) throw forbidden(error);
    if (status === share.status) return { round, share };

    const [wasComplete, nowComplete] = [round, withShareMoved(round, share.status, status)].map(isComplete);
    const closing = !round.repeat && wasComplete !== nowComplete && { closed: nowComplete };
    const isConfirming = status === 'paid' && (round.needsConfirmation || userId !== user.id);
    await ctx.db
      .updateTable('roundShares')
      .set({
        status,
        tickedAt: done ? (share.tickedAt ?? ctx.clock.now()) : null,
        confirmedById: isConfirming ? user.id : null,
        rev: await updateRound(ctx, round, closing),
      })
      .where((eb) => eb.and({ roundId, userId }))
      .execute();

    if (nowComplete) await postLine(ctx, member, 'round_complete', { title: round.title });
    if (userId !== user.id) await alertShareOwner(ctx, user, userId, round, done);
    await announce(ctx, 'rounds', round.conversationId, [userId]);
    return { round: await getRound(ctx, user, roundId), share: await find.executeTakeFirstOrThrow() };
  });
}

async function alertShareOwner(ctx, admin, userId, round, done) {
  if (!(await isMember(ctx, round.conversationId, userId))) return;
  await alertRound(ctx, [userId], done ? 'round_confirmed' : 'round_unticked', round, { name: admin.name });
}

/** Members of the conversation who have not ticked. */
export async function missingIdsOf(ctx, round) {
  const members = new Set(await memberIdsOf(ctx, round.conversationId));
  const missing = await ctx.db
    .selectFrom('roundShares')
    .select('userId')
    .where((eb) => eb.and({ roundId: round.id, status: 'missing' }))
    .execute();
  return missing.map(({ userId }) => userId).filter((userId) => members.has(userId));
}

export const nudgeMissing = (ctx, user, roundId, writeId) =>
  inTransaction(ctx, async (ctx) => {
    const { member } = await openRow(ctx, user, 'rounds', roundId);
    const round = await getVisibleRound(ctx, user, roundId);
    if (!mayRunRound(round, member)) throw forbidden('round_admin_only');
    await applyOnce(ctx, { id: writeId, userId: user.id }, async (ctx) => {
      const today = todayIn(member.timeZone, ctx.clock.now());
      if (round.nudgedOn >= today) throw conflict('round_nudged_today');
      const missingIds = (await missingIdsOf(ctx, round)).filter((id) => id !== user.id);
      if (missingIds.length === 0) throw conflict('round_nobody_missing');
      await updateRound(ctx, round, { nudgedOn: today });
      await alertRound(ctx, missingIds, 'round_nudge', round, { name: user.name });
      await announce(ctx, 'rounds', round.conversationId);
    });
    return getRound(ctx, user, roundId);
  });
