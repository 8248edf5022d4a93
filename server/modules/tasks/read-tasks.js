import { sql } from 'kysely';
import { personOf } from '../accounts/users.js';
import { memberIn } from './conversation.js';
import { pageByRev } from './revs.js';

export const selectTasks = (ctx) =>
  ctx.db
    .selectFrom('tasks')
    .selectAll('tasks')
    .select([personOf('tasks.assigneeId').as('assignee'), personOf('tasks.doneById').as('doneBy')]);

export const getTask = (ctx, id) => selectTasks(ctx).where('tasks.id', '=', id).executeTakeFirstOrThrow();

/** A member sees open tasks, and those finished since they joined. */
export async function listTasks(ctx, user, conversationId, page) {
  const { joinedSeq } = await memberIn(ctx, conversationId, user);
  return pageByRev(selectTasks(ctx).where('conversationId', '=', conversationId), page, {
    table: 'tasks',
    isVisible: () => sql`(tasks.deleted_at IS NULL AND (NOT tasks.done OR tasks.done_seq > ${joinedSeq}))`,
  });
}
