import { randomUUID } from 'node:crypto';
import { addDays, todayIn } from '../../../domain/dates.js';
import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { mayEditTask, mayManageTask, mayTickTask } from '../../../domain/tasks/permissions.js';
import { nextDueDate } from '../../../domain/tasks/tasks.js';
import { applyOnce, createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, conflict, forbidden, notFound } from '../../core/refusal.js';
import { alertAssigned, alertFinished, announce } from './alerts.js';
import { findSource, isMember, openRow, postCard, postLine, reviseCard, writerIn } from './conversation.js';
import * as fields from './fields.js';
import { getTask, selectTasks } from './read-tasks.js';
import { nextRev } from './revs.js';

async function checkRoom(ctx, conversationId, adding) {
  const max = TASK_LIMITS.openPerConversation;
  const open = ctx.db.selectFrom('tasks').where((eb) => eb.and({ conversationId, done: false }));
  if ((await fields.countRows(open.where('deletedAt', 'is', null))) + adding > max) {
    throw conflict('too_many_tasks', { max });
  }
}

async function checkAssignee(ctx, conversationId, assigneeId) {
  if (assigneeId && !(await isMember(ctx, conversationId, assigneeId))) {
    throw badField('assigneeId', 'assignee_not_member');
  }
}

const doneColumns = (ctx, member, done) => ({
  done,
  doneById: done ? member.id : null,
  doneSeq: done ? member.lastSeq + 1 : null,
  doneAt: done ? ctx.clock.now() : null,
});

async function updateTask(ctx, { id, conversationId }, columns) {
  const rev = await nextRev(ctx, conversationId);
  await ctx.db
    .updateTable('tasks')
    .set({ ...columns, rev })
    .where('id', '=', id)
    .execute();
}

/** Adds tasks that share everything but their `id` and `title`, with one card or line and one alert for them all. */
async function insertTasks(ctx, user, member, titled, { assigneeId = null, messageId, done = false, ...schedule }) {
  const { conversationId, timeZone } = member;
  await checkAssignee(ctx, conversationId, assigneeId);
  await checkRoom(ctx, conversationId, titled.length);
  const shared = {
    conversationId,
    creatorId: user.id,
    assigneeId,
    ...fields.readSchedule(ctx, schedule, timeZone),
    ...(messageId && (await findSource(ctx, member, messageId))),
    ...doneColumns(ctx, member, done),
    rev: await nextRev(ctx, conversationId),
  };
  const rows = titled.map(({ id = randomUUID(), title }, place) => ({
    ...shared,
    id,
    title: fields.readTitle(title),
    // A millisecond apart, so that a list keeps its order.
    createdAt: new Date(ctx.clock.now().getTime() + place),
  }));
  const added = await ctx.db
    .insertInto('tasks')
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .execute();
  if (added.length < rows.length) throw conflict('id_taken');

  if (rows.length === 1) await postCard(ctx, member, 'task', rows[0]);
  else await postLine(ctx, member, 'tasks_added', { count: rows.length });
  await alertAssigned(ctx, user, rows[0], rows.length);
  await announce(ctx, 'tasks', conversationId, [assigneeId]);
}

export async function addTask(ctx, user, conversationId, { id, title, ...details }) {
  await ctx.limit(TASK_LIMITS.creates, user.id);
  return inTransaction(ctx, async (ctx) => {
    const member = await writerIn(ctx, conversationId, user);
    const by = { creatorId: user.id, conversationId };
    const insert = (ctx, id) => insertTasks(ctx, user, member, [{ id, title }], details);
    return getTask(ctx, await createOnce(ctx, { table: 'tasks', id, by }, insert));
  });
}

export async function addTasks(ctx, user, conversationId, { id, tasks, ...details }) {
  await ctx.limit(TASK_LIMITS.creates, user.id);
  const titled = tasks.map((task) => ({ id: randomUUID(), ...task }));
  return inTransaction(ctx, async (ctx) => {
    const member = await writerIn(ctx, conversationId, user);
    await applyOnce(ctx, { id, userId: user.id }, (ctx) => insertTasks(ctx, user, member, titled, details));
    const items = await selectTasks(ctx)
      .where((eb) => eb.and({ conversationId, creatorId: user.id }))
      .where(
        'id',
        'in',
        titled.map((task) => task.id),
      )
      .orderBy('createdAt')
      .execute();
    return { items, next: null };
  });
}

/** Finishing a repeating task makes the next one, and gives its id. */
async function addNextRepeat(ctx, task, { timeZone }) {
  const { conversationId, creatorId, title, assigneeId, repeat, repeatFrom } = task;
  const dueDate = nextDueDate(task, addDays(todayIn(timeZone, ctx.clock.now()), -1));
  const next = { id: randomUUID(), conversationId, creatorId, title, assigneeId, repeat, repeatFrom, dueDate };
  const reminded = fields.isPastReminder(ctx, dueDate, timeZone);
  const rev = await nextRev(ctx, conversationId);
  await ctx.db
    .insertInto('tasks')
    .values({ ...next, reminded, rev, createdAt: ctx.clock.now() })
    .execute();
  return next.id;
}

/** Unticking takes the next one back, unless someone has already finished it. Says whether it did. */
async function withdrawNextRepeat(ctx, { nextId }) {
  const next = await getTask(ctx, nextId);
  if (next.done) return false;
  await updateTask(ctx, next, { deletedAt: next.deletedAt ?? ctx.clock.now() });
  await announce(ctx, 'tasks', next.conversationId, [next.assigneeId]);
  return true;
}

async function tickColumns(ctx, member, task) {
  const columns = doneColumns(ctx, member, task.done);
  if (task.done && task.repeat && !task.nextId) return { ...columns, nextId: await addNextRepeat(ctx, task, member) };
  if (!task.done && task.nextId && (await withdrawNextRepeat(ctx, task))) return { ...columns, nextId: null };
  return columns;
}

/** Sets the fields that were sent and no others, so edits by different people merge field by field. */
export async function editTask(ctx, user, id, sent) {
  await ctx.limit(TASK_LIMITS.changes, user.id);
  return inTransaction(ctx, async (ctx) => {
    const { row: task, member } = await openRow(ctx, user, 'tasks', id);
    if (task.deletedAt || (task.done && task.doneSeq <= member.joinedSeq)) throw notFound('task_gone');
    const title = sent.title === undefined ? undefined : fields.readTitle(sent.title);
    const { done, ...edits } = fields.differences(task, { ...sent, title });
    const isEdited = Object.keys(edits).length > 0;
    if (done === undefined && !isEdited) return getTask(ctx, id);
    if (done !== undefined && !mayTickTask(task, member)) throw forbidden('task_not_yours');
    if (isEdited && !mayEditTask(task, member)) throw forbidden('task_not_yours');
    await checkAssignee(ctx, task.conversationId, edits.assigneeId);

    const columns = {
      ...edits,
      ...(edits.assigneeId && { reminded: fields.isPastReminder(ctx, task.dueDate, member.timeZone) }),
      ...fields.readScheduleChange(ctx, task, edits, member.timeZone),
    };
    const ticked = done !== undefined && (await tickColumns(ctx, member, { ...task, ...columns, done }));
    await updateTask(ctx, task, { ...columns, ...ticked });

    const edited = await getTask(ctx, id);
    const line = (code, params) => postLine(ctx, member, code, { title: edited.title, ...params });
    if (edits.assigneeId) {
      await line('task_assigned', { userIds: [edits.assigneeId] });
      await alertAssigned(ctx, user, edited, 1);
    }
    if (done) {
      await line('task_done');
      await alertFinished(ctx, user, edited);
    }
    await announce(ctx, 'tasks', task.conversationId, [task.assigneeId, edited.assigneeId]);
    return edited;
  });
}

export async function setTaskDeleted(ctx, user, id, isDeleted) {
  await ctx.limit(TASK_LIMITS.changes, user.id);
  return inTransaction(ctx, async (ctx) => {
    const { row: task, member } = await openRow(ctx, user, 'tasks', id);
    if (!mayManageTask(task, member)) throw forbidden('task_creator_only');
    if (isDeleted !== Boolean(task.deletedAt)) {
      fields.checkUndoable(ctx, task);
      await updateTask(ctx, task, { deletedAt: isDeleted ? ctx.clock.now() : null });
      await reviseCard(ctx, 'task', task, isDeleted);
      await announce(ctx, 'tasks', task.conversationId, [task.assigneeId]);
    }
    return { ...(await getTask(ctx, id)), deleted: isDeleted };
  });
}
