import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { checkDueDate, checkTitle, reminderTime, tidyTitle } from '../../../domain/tasks/tasks.js';
import { DAY, later } from '../../../domain/durations.js';
import { badField, conflict } from '../../core/refusal.js';

export function refuse(field, problem) {
  if (problem) throw badField(field, problem.error, problem.params);
}

export function readTitle(text) {
  refuse('title', checkTitle(text));
  return tidyTitle(text);
}

/** The fields of `changes` that differ from the row's, so that a repeated edit does nothing twice. */
export const differences = (row, changes) =>
  Object.fromEntries(Object.entries(changes).filter(([field, value]) => value !== undefined && value !== row[field]));

/** Something that is set up after its due morning needs no reminder on top. */
export const isPastReminder = (ctx, dueDate, timeZone) =>
  Boolean(dueDate) && reminderTime(dueDate, timeZone) <= ctx.clock.now();

/** The columns for a due date and a repeat, which tasks and rounds share. */
export function readSchedule(ctx, { dueDate = null, repeat = null }, timeZone) {
  if (dueDate !== null) refuse('dueDate', checkDueDate(dueDate));
  if (repeat && !dueDate) throw badField('dueDate', 'task_repeat_needs_date');
  return { dueDate, repeat, repeatFrom: dueDate, reminded: isPastReminder(ctx, dueDate, timeZone) };
}

/** The same for an edit. Taking the date away also ends the repeat. */
export function readScheduleChange(ctx, row, changes, timeZone) {
  if (!('dueDate' in changes || 'repeat' in changes)) return {};
  const implied = changes.dueDate === null && { repeat: null };
  return readSchedule(ctx, { ...row, ...implied, ...changes }, timeZone);
}

export function checkUndoable(ctx, { deletedAt }) {
  if (deletedAt && later(deletedAt, TASK_LIMITS.undoDays * DAY) <= ctx.clock.now()) throw conflict('undo_too_late');
}

export async function countRows(query) {
  const { count } = await query.select(({ fn }) => fn.countAll().as('count')).executeTakeFirstOrThrow();
  return count;
}
