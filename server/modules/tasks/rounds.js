import { countryPack } from '../../../domain/countries.js';
import { todayIn } from '../../../domain/dates.js';
import { ROUND_LIMITS, TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { mayManageRound, mayRunRound } from '../../../domain/tasks/permissions.js';
import { checkRoundDate } from '../../../domain/tasks/rounds.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, conflict, forbidden } from '../../core/refusal.js';
import { memberIdsOf } from '../chat/members.js';
import { alertRound, announce } from './alerts.js';
import { openRow, postCard, reviseCard, writerIn } from './conversation.js';
import * as fields from './fields.js';
import { getRound, getVisibleRound } from './read-rounds.js';
import { nextRev } from './revs.js';

/** Gives the rev that it took. */
export async function updateRound(ctx, { id, conversationId }, columns) {
  const rev = await nextRev(ctx, conversationId);
  await ctx.db
    .updateTable('rounds')
    .set({ ...columns, rev })
    .where('id', '=', id)
    .execute();
  return rev;
}

/** Starts one turn of a round, with a share for each member. `starter` is absent when it starts by repeating. */
export async function startTurn(ctx, round, starter) {
  const { id, conversationId } = round;
  const rev = await nextRev(ctx, conversationId);
  const memberIds = await memberIdsOf(ctx, conversationId);
  await ctx.db
    .insertInto('rounds')
    .values({ ...round, rev, createdAt: ctx.clock.now() })
    .execute();
  await ctx.db
    .insertInto('roundShares')
    .values(memberIds.map((userId) => ({ roundId: id, userId, rev })))
    .execute();
  await postCard(ctx, starter, 'round', round);
  await alertRound(
    ctx,
    memberIds.filter((userId) => userId !== starter?.id),
    'round_started',
    round,
  );
  await announce(ctx, 'rounds', conversationId, memberIds);
}

const checkNotOver = (ctx, schedule, timeZone) =>
  fields.refuse('dueDate', checkRoundDate(schedule, todayIn(timeZone, ctx.clock.now())));

async function checkRoom(ctx, conversationId) {
  const max = ROUND_LIMITS.openPerConversation;
  const open = ctx.db.selectFrom('rounds').where((eb) => eb.and({ conversationId, closed: false }));
  if ((await fields.countRows(open.where('deletedAt', 'is', null))) >= max) throw conflict('too_many_rounds', { max });
}

export async function addRound(ctx, user, conversationId, body) {
  await ctx.limit(TASK_LIMITS.creates, user.id);
  return inTransaction(ctx, async (ctx) => {
    const member = await writerIn(ctx, conversationId, user);
    const by = { creatorId: user.id, conversationId };
    const roundId = await createOnce(ctx, { table: 'rounds', id: body.id, by }, async (ctx, id) => {
      const { amountMinor = null, needsConfirmation = false } = body;
      if (needsConfirmation && !mayRunRound(by, member)) throw forbidden('round_admin_only');
      const schedule = fields.readSchedule(ctx, body, member.timeZone);
      checkNotOver(ctx, schedule, member.timeZone);
      await checkRoom(ctx, conversationId);
      const terms = { amountMinor, currency: countryPack(user.country).currency, needsConfirmation, ...schedule };
      await startTurn(
        ctx,
        { ...by, ...terms, id, seriesId: id, number: 1, title: fields.readTitle(body.title) },
        member,
      );
    });
    return getRound(ctx, user, roundId);
  });
}

/** Changes this turn and those to come. `closed` ends the round, and its repeats with it. */
export async function editRound(ctx, user, id, sent) {
  await ctx.limit(TASK_LIMITS.changes, user.id);
  return inTransaction(ctx, async (ctx) => {
    const { member } = await openRow(ctx, user, 'rounds', id);
    const round = await getVisibleRound(ctx, user, id);
    if (!mayManageRound(round, member)) throw forbidden('task_creator_only');
    const title = sent.title === undefined ? undefined : fields.readTitle(sent.title);
    const edits = fields.differences(round, { ...sent, title });
    if (Object.keys(edits).length === 0) return round;
    if (round.closed) throw conflict('round_closed');
    if ('needsConfirmation' in edits && !mayRunRound(round, member)) throw forbidden('round_admin_only');
    // A tick says "I paid this amount", so the amount cannot change under it.
    if ('amountMinor' in edits && round.paidCount + round.waitingCount > 0) {
      throw badField('amountMinor', 'round_amount_fixed');
    }
    const schedule = fields.readScheduleChange(ctx, round, edits, member.timeZone);
    checkNotOver(ctx, schedule, member.timeZone);

    const rev = await updateRound(ctx, round, { ...edits, ...schedule });
    if (edits.needsConfirmation === false) {
      const waiting = (eb) => eb.and({ roundId: id, status: 'waiting' });
      await ctx.db.updateTable('roundShares').set({ status: 'paid', rev }).where(waiting).execute();
    }
    await announce(ctx, 'rounds', round.conversationId, await memberIdsOf(ctx, round.conversationId));
    return getRound(ctx, user, id);
  });
}

export async function setRoundDeleted(ctx, user, id, isDeleted) {
  await ctx.limit(TASK_LIMITS.changes, user.id);
  return inTransaction(ctx, async (ctx) => {
    const { row: round, member } = await openRow(ctx, user, 'rounds', id);
    if (!mayManageRound(round, member)) throw forbidden('task_creator_only');
    if (isDeleted !== Boolean(round.deletedAt)) {
      fields.checkUndoable(ctx, round);
      await updateRound(ctx, round, { deletedAt: isDeleted ? ctx.clock.now() : null });
      await reviseCard(ctx, 'round', round, isDeleted);
      await announce(ctx, 'rounds', round.conversationId, await memberIdsOf(ctx, round.conversationId));
    }
    return { ...(await getRound(ctx, user, id)), deleted: isDeleted };
  });
}
