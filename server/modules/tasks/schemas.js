import { REPEATS } from '../../../domain/dates.js';
import { NOTE_LIMITS, TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { MAX_PRICE_MINOR } from '../../../domain/money.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { anyRev } from './revs.js';

const { syncPageSize, titleLength } = TASK_LIMITS;

export const syncing = {
  since: anyRev,
  cursor: s.paging.cursor,
  limit: { ...s.integer(1, syncPageSize), default: syncPageSize },
};

// Titles and dates are only bounded here. The rules in domain/ refuse them, with a message that names the cause.
export const title = s.text(titleLength * 10);
export const schedule = { dueDate: s.nullable(s.text(40)), repeat: s.nullable(s.oneOf(REPEATS)) };
export const taskFields = { assigneeId: s.nullable(s.id), ...schedule };
export const roundFields = {
  amountMinor: s.nullable(s.integer(1, MAX_PRICE_MINOR)),
  needsConfirmation: s.boolean,
  ...schedule,
};
export const noteText = s.text(NOTE_LIMITS.textLength);

const maybeString = s.nullable(s.string);
const maybeTime = s.nullable(s.dateTime);
const synced = { id: s.string, rev: s.number, deleted: s.boolean };
const scheduled = {
  ...synced,
  conversationId: s.string,
  conversationTitle: s.string,
  timeZone: s.string,
  creatorId: s.string,
  title: s.string,
  dueDate: maybeString,
  repeat: maybeString,
  createdAt: s.dateTime,
};

export const task = s.record({
  ...scheduled,
  assigneeId: maybeString,
  assignee: s.nullable(person),
  done: s.boolean,
  doneBy: s.nullable(person),
  doneAt: maybeTime,
  messageId: maybeString,
  messageSeq: s.nullable(s.number),
});

export const round = s.record({
  ...scheduled,
  seriesId: s.string,
  number: s.number,
  amountMinor: s.nullable(s.number),
  currency: s.string,
  needsConfirmation: s.boolean,
  closed: s.boolean,
  nudgedOn: maybeString,
  missingCount: s.number,
  waitingCount: s.number,
  paidCount: s.number,
  myStatus: maybeString,
  me: s.record({ id: s.string, isAdmin: s.boolean, isDirect: s.boolean }),
});

export const share = s.record({
  ...synced,
  person,
  status: s.string,
  tickedAt: maybeTime,
  confirmedBy: s.nullable(person),
});

export const note = s.record({
  ...synced,
  ownerId: s.string,
  conversationId: maybeString,
  text: s.string,
  shared: s.boolean,
  conflicted: s.boolean,
  updatedBy: person,
  updatedAt: s.dateTime,
});
