import { randomUUID } from 'node:crypto';
import { addDays, minutesIn, todayIn } from '../../../domain/dates.js';
import { DAY, earlier } from '../../../domain/durations.js';
import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { nextDueDate } from '../../../domain/tasks/tasks.js';
import { inTransaction } from '../../core/database/transaction.js';
import { lockConversation, memberIdsOf } from '../chat/members.js';
import { alertRoundDue, alertTaskDue } from './alerts.js';
import { isPastReminder } from './fields.js';
import { startTurn, updateRound } from './rounds.js';
import { missingIdsOf } from './shares.js';

const SWEPT_AT_ONCE = 2000;

/**
 * Calls `act(ctx, row, timeZone)` for the live rows of `table` that match `condition` and are due by `lastDayIn(zone)`,
 * each in a transaction that has checked it again.
 */
async function forEachDue(ctx, { table, condition, lastDayIn }, act) {
  const candidates = ({ db }) =>
    db
      .selectFrom(table)
      .innerJoin('conversations', 'conversations.id', `${table}.conversationId`)
      .where(`${table}.deletedAt`, 'is', null)
      .where(condition);
  const anywhere = addDays(todayIn('UTC', ctx.clock.now()), 1);
  const zones = await candidates(ctx).select('timeZone').distinct().where('dueDate', '<=', anywhere).execute();

  for (const { timeZone } of zones) {
    const due = (ctx) => candidates(ctx).where('timeZone', '=', timeZone).where('dueDate', '<=', lastDayIn(timeZone));
    const found = await due(ctx)
      .select([`${table}.id`, 'conversationId'])
      .limit(SWEPT_AT_ONCE)
      .execute();
    for (const { id, conversationId } of found) {
      await inTransaction(ctx, async (ctx) => {
        await lockConversation(ctx, conversationId);
        const row = await due(ctx).selectAll(table).where(`${table}.id`, '=', id).executeTakeFirst();
        if (row) await act(ctx, row, timeZone);
      });
    }
  }
}

export async function remindOfDue(ctx) {
  const now = ctx.clock.now();
  const lastDayIn = (zone) => addDays(todayIn(zone, now), minutesIn(zone, now) < TASK_LIMITS.reminderMinutes ? -1 : 0);
  const remind = (table, isWanted, send) => {
    const condition = (eb) => eb.and([eb.not(eb.ref('reminded')), isWanted(eb)]);
    return forEachDue(ctx, { table, condition, lastDayIn }, async (ctx, row, timeZone) => {
      await ctx.db.updateTable(table).set({ reminded: true }).where('id', '=', row.id).execute();
      // After a long outage, "due today" would be wrong.
      if (row.dueDate === todayIn(timeZone, now)) await send(ctx, row);
    });
  };
  await remind('tasks', (eb) => eb.and([eb.not(eb.ref('done')), eb('assigneeId', 'is not', null)]), alertTaskDue);
  await remind(
    'rounds',
    (eb) => eb.not(eb.ref('closed')),
    async (ctx, round) => alertRoundDue(ctx, await missingIdsOf(ctx, round), round),
  );
}

/** When a repeating round's due day is over, it becomes a past round and the next turn starts. */
export function repeatRounds(ctx) {
  const yesterdayIn = (zone) => addDays(todayIn(zone, ctx.clock.now()), -1);
  const condition = (eb) => eb.and([eb.not(eb.ref('closed')), eb('repeat', 'is not', null)]);
  return forEachDue(ctx, { table: 'rounds', condition, lastDayIn: yesterdayIn }, async (ctx, round, timeZone) => {
    await updateRound(ctx, round, { closed: true });
    if ((await memberIdsOf(ctx, round.conversationId)).length === 0) return;
    const dueDate = nextDueDate(round, yesterdayIn(timeZone));
    const reminded = isPastReminder(ctx, dueDate, timeZone);
    await startTurn(ctx, { ...round, id: randomUUID(), number: round.number + 1, dueDate, reminded, nudgedOn: null });
  });
}

/** Once it is too late to undo, only the fact of the deletion stays, for phones that have not heard of it. */
export async function eraseDeleted(ctx) {
  const before = earlier(ctx.clock.now(), TASK_LIMITS.undoDays * DAY);
  const isOld = (column) => (eb) => eb.and([eb('deletedAt', '<', before), eb(column, '<>', '')]);
  const oldRounds = ctx.db.selectFrom('rounds').select('id').where(isOld('title'));
  await ctx.db.deleteFrom('roundShares').where('roundId', 'in', oldRounds).execute();
  await ctx.db.updateTable('rounds').set({ closed: true }).where(isOld('title')).execute();
  for (const [table, column] of Object.entries({ tasks: 'title', rounds: 'title', notes: 'text' })) {
    await ctx.db
      .updateTable(table)
      .set({ [column]: '' })
      .where(isOld(column))
      .execute();
  }
}
