import { isPlainDate, nextRepeat, timeOn } from '../dates.js';
import { stripInvisible } from '../digits.js';
import { TASK_LIMITS } from '../limits/tasks.js';

export const TASK_GROUPS = ['overdue', 'today', 'later', 'done'];

// A number needs its full stop or bracket and a space, so that "2 kg of rice" and "1.5 l of oil" keep theirs.
const LIST_MARK = /^(?:(?:[-*–]\s|[•·▪◦☐]|[\d٠-٩]{1,3}[.)]\s|\[ ?\])\s*)+/;

export const tidyTitle = (text) => text.replace(/\s+/g, ' ').trim();

/** The refusal for a title, if any. */
export const checkTitle = (text) => {
  if (!stripInvisible(text).trim()) return { error: 'task_title_empty' };
  const max = TASK_LIMITS.titleLength;
  return tidyTitle(text).length > max ? { error: 'task_title_too_long', params: { max } } : undefined;
};

/** The refusal for a due date, if any. */
export const checkDueDate = (date) =>
  isPlainDate(date) && date >= TASK_LIMITS.firstDate && date <= TASK_LIMITS.lastDate
    ? undefined
    : { error: 'task_date_impossible' };

/** One title for each line of a pasted list, without its bullets and numbers. */
export const titlesOfLines = (text) =>
  text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => tidyTitle(line.replace(/^[\s\u200b\u200e\u200f]+/, '').replace(LIST_MARK, '')))
    .filter((title) => /[^\s\-*–_=]/.test(stripInvisible(title)));

/** A task that is finished late skips the repeats that were missed, but not today's. */
export const nextDueDate = ({ repeat, repeatFrom, dueDate }, yesterday) =>
  nextRepeat(repeatFrom, repeat, dueDate > yesterday ? dueDate : yesterday);

export const reminderTime = (dueDate, timeZone) => timeOn(dueDate, TASK_LIMITS.reminderMinutes, timeZone);

/** Names one reminder on the server and on the phone, so that only one of the two shows. */
export const reminderKey = ({ id, dueDate }) => `due:${id}:${dueDate}`;

export const groupOf = ({ done, dueDate }, today) => {
  if (done) return 'done';
  if (!dueDate || dueDate > today) return 'later';
  return dueDate === today ? 'today' : 'overdue';
};

const compare = (a, b) => Number(a > b) - Number(a < b);
const UNDATED = '9999';
const soonestFirst = (a, b) =>
  compare(a.dueDate ?? UNDATED, b.dueDate ?? UNDATED) || compare(a.createdAt, b.createdAt) || compare(a.id, b.id);
const lastDoneFirst = (a, b) => compare(b.doneAt, a.doneAt) || compare(a.id, b.id);

/** `{overdue, today, later, done}`, each in order. `todayOf(task)` is the date in that task's conversation. */
export const groupTasks = (tasks, todayOf) => {
  const groups = Object.fromEntries(TASK_GROUPS.map((name) => [name, []]));
  for (const task of tasks) groups[groupOf(task, todayOf(task))].push(task);
  for (const name of TASK_GROUPS) groups[name].sort(name === 'done' ? lastDoneFirst : soonestFirst);
  return groups;
};
