import { sql } from 'kysely';
import { SHARE_STATUSES } from '../../../domain/tasks/rounds.js';
import { notFound } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';
import { memberIn } from './conversation.js';
import { pageByRev } from './revs.js';

const countOf = (status) =>
  sql`(SELECT count(*) FROM round_shares WHERE round_id = rounds.id AND status = ${status})`.as(`${status}Count`);

const statusOf = (userId) =>
  sql`(SELECT status FROM round_shares WHERE round_id = rounds.id AND user_id = ${userId} AND status <> 'left')`;

/** A member sees open rounds, and the past ones that they had a share in. */
const isVisibleTo = (user) => () =>
  sql`(rounds.deleted_at IS NULL AND (NOT rounds.closed OR ${statusOf(user.id)} IS NOT NULL))`;

export const selectRounds = (ctx, user) =>
  ctx.db
    .selectFrom('rounds')
    .selectAll('rounds')
    .select([...SHARE_STATUSES.map(countOf), statusOf(user.id).as('myStatus')]);

export const getRound = (ctx, user, id) => selectRounds(ctx, user).where('id', '=', id).executeTakeFirstOrThrow();

export async function getVisibleRound(ctx, user, id) {
  const round = await selectRounds(ctx, user).where('id', '=', id).where(isVisibleTo(user)).executeTakeFirst();
  if (!round) throw notFound('round_gone');
  return round;
}

export async function listRounds(ctx, user, conversationId, page) {
  await memberIn(ctx, conversationId, user);
  const rounds = selectRounds(ctx, user).where('conversationId', '=', conversationId);
  return pageByRev(rounds, page, { table: 'rounds', isVisible: isVisibleTo(user) });
}

/** A share's `id` is its member's. */
export const selectShares = (ctx, roundId) =>
  ctx.db
    .selectFrom('roundShares')
    .select(['userId as id', 'status', 'tickedAt', 'rev'])
    .select([personOf('roundShares.userId').as('person'), personOf('roundShares.confirmedById').as('confirmedBy')])
    .where('roundId', '=', roundId);

export async function listShares(ctx, user, roundId, page) {
  const { conversationId } = await getVisibleRound(ctx, user, roundId);
  await memberIn(ctx, conversationId, user);
  const isVisible = (eb) => eb('status', '<>', 'left');
  return pageByRev(selectShares(ctx, roundId), page, { table: 'roundShares', key: 'userId', isVisible });
}
