import { announceChange } from '../../core/socket/hub.js';
import { lockConversation } from '../chat/members.js';
import { announce } from './alerts.js';
import { nextRev } from './revs.js';

const openRoundsOf = (ctx, conversationId) =>
  ctx.db
    .selectFrom('rounds')
    .select('id')
    .where((eb) => eb.and({ conversationId, closed: false }));

/** Newcomers get a share of each open round. */
export async function memberJoined(ctx, { conversationId, userIds }) {
  const rounds = await openRoundsOf(ctx, conversationId).execute();
  if (rounds.length === 0) return;
  const rev = await nextRev(ctx, conversationId);
  for (const { id: roundId } of rounds) {
    await ctx.db
      .insertInto('roundShares')
      .values(userIds.map((userId) => ({ roundId, userId, rev })))
      .onConflict((clash) =>
        clash
          .columns(['roundId', 'userId'])
          .doUpdateSet({ status: 'missing', rev })
          .where('roundShares.status', '=', 'left'),
      )
      .execute();
  }
  await ctx.db.updateTable('rounds').set({ rev }).where('id', 'in', openRoundsOf(ctx, conversationId)).execute();
  await announce(ctx, 'rounds', conversationId, userIds);
}

/** Their tasks are unassigned and open rounds stop waiting for them. What they paid stays, and so do shared notes. */
export async function memberLeft(ctx, { conversationId, userId }) {
  const rev = await nextRev(ctx, conversationId);
  const tasks = await ctx.db
    .updateTable('tasks')
    .set({ assigneeId: null, rev })
    .where((eb) => eb.and({ conversationId, assigneeId: userId }))
    .executeTakeFirst();
  if (tasks.numUpdatedRows > 0) await announce(ctx, 'tasks', conversationId, [userId]);

  const rounds = await ctx.db
    .updateTable('rounds')
    .set({ rev })
    .where('id', 'in', openRoundsOf(ctx, conversationId))
    .executeTakeFirst();
  await ctx.db
    .updateTable('roundShares')
    .set({ status: 'left', rev })
    .where((eb) => eb.and({ userId, status: 'missing' }))
    .where('roundId', 'in', openRoundsOf(ctx, conversationId))
    .execute();
  if (rounds.numUpdatedRows > 0) await announce(ctx, 'rounds', conversationId, [userId]);

  // Their private notes go with them, to the notes that belong to no conversation.
  await ctx.db
    .updateTable('notes')
    .set({ conversationId: null, rev: await nextRev(ctx, userId) })
    .where((eb) => eb.and({ conversationId, ownerId: userId, shared: false }))
    .execute();
  await announceChange(ctx, [userId], 'notes', userId);
}

/**
 * Erases the user's notes, except shared ones that others wrote in. Tasks and ticks are the group's record and stay,
 * with a new rev so that phones drop the name.
 */
export async function forgetUser(ctx, { id: userId }) {
  const sharesOf = (eb) => eb.or({ userId, confirmedById: userId });
  const named = {
    tasks: (eb) => eb('doneById', '=', userId),
    notes: (eb) => eb.or({ ownerId: userId, updatedById: userId }),
    rounds: (eb) => eb('id', 'in', eb.selectFrom('roundShares').select('roundId').where(sharesOf)),
  };
  await ctx.db
    .updateTable('notes')
    .set({ text: '', deletedAt: new Date(0) })
    .where('ownerId', '=', userId)
    .where((eb) => eb.or({ shared: false, editedByOthers: false }))
    .execute();

  for (const [table, isNamed] of Object.entries(named)) {
    const rows = ctx.db.selectFrom(table).where(isNamed).where('conversationId', 'is not', null);
    for (const { conversationId } of await rows.select('conversationId').distinct().execute()) {
      await lockConversation(ctx, conversationId);
      const rev = await nextRev(ctx, conversationId);
      const here = rows.select('id').where('conversationId', '=', conversationId);
      await ctx.db.updateTable(table).set({ rev }).where('id', 'in', here).execute();
      if (table === 'rounds') {
        await ctx.db.updateTable('roundShares').set({ rev }).where(sharesOf).where('roundId', 'in', here).execute();
      }
      await announce(ctx, table, conversationId);
    }
  }
}

export async function exportUser(ctx, { id: userId }) {
  const live = (table) => ctx.db.selectFrom(table).where('deletedAt', 'is', null);
  return {
    tasks: await live('tasks')
      .select(['id', 'conversationId', 'title', 'assigneeId', 'dueDate', 'repeat', 'done', 'doneAt', 'createdAt'])
      .where((eb) => eb.or({ creatorId: userId, assigneeId: userId }))
      .execute(),
    contributions: await live('rounds')
      .innerJoin('roundShares', 'roundId', 'rounds.id')
      .select(['roundId', 'conversationId', 'title', 'dueDate', 'amountMinor', 'currency', 'status', 'tickedAt'])
      .where('userId', '=', userId)
      .execute(),
    notes: await live('notes')
      .select(['id', 'conversationId', 'text', 'shared', 'updatedAt'])
      .where('ownerId', '=', userId)
      .execute(),
  };
}
