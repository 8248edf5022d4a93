import { sql } from 'kysely';
import { DAY, earlier } from '../../../domain/durations.js';
import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import { selectRounds } from './read-rounds.js';
import { selectTasks } from './read-tasks.js';

const ME =
  sql`json_build_object('id', member.user_id, 'isAdmin', member.is_admin, 'isDirect', chat.type = 'direct')`.as('me');

/** Keeps the rows of conversations that the user is in, soonest first, and names each one's conversation. */
const inMyChats = (query, table, user) =>
  query
    .innerJoin('conversations as chat', 'chat.id', `${table}.conversationId`)
    .innerJoin('conversationMembers as member', 'member.conversationId', 'chat.id')
    .select([
      'chat.timeZone',
      sql`coalesce(chat.title, (SELECT name FROM users WHERE id = member.peer_id))`.as('conversationTitle'),
    ])
    .where((eb) => eb.and({ 'member.userId': user.id, 'member.hasLeft': false }))
    .where(`${table}.deletedAt`, 'is', null)
    .orderBy('dueDate')
    .limit(TASK_LIMITS.mineListed);

/** Tasks stay for a day after they are finished, so that a slip of the thumb can be undone where it happened. */
export async function listMine(ctx, user) {
  const tasks = await inMyChats(selectTasks(ctx).orderBy('done'), 'tasks', user)
    .where('assigneeId', '=', user.id)
    .where((eb) => eb('done', '=', false).or('doneAt', '>', earlier(ctx.clock.now(), DAY)))
    .execute();
  const rounds = await inMyChats(selectRounds(ctx, user), 'rounds', user)
    .select(ME)
    .where('closed', '=', false)
    .execute();
  return { tasks, rounds };
}
