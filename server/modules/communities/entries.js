import { sql } from 'kysely';
import { isJudgeRole } from '../../../domain/communities.js';
import { pageByTime } from '../../core/paging.js';
import { notFound } from '../../core/refusal.js';
import { personOf } from '../accounts/users.js';
import { withdrawApproval } from '../moderation/queue.js';
import { findCommunity, getCommunity } from './access.js';
import { announceEntry } from './alerts.js';

const IS_PUBLIC = sql`(
  state = 'published' AND NOT is_hidden AND NOT EXISTS (SELECT FROM users WHERE users.id = author_id AND is_blocked))`;

/** A reply is reported as a thread is. */
export const targetTypeOf = ({ kind }) => (kind === 'job' ? 'job' : 'thread');

function statusOf(ctx, { kind, state, closesAt }) {
  if (state === 'pending') return state;
  if (kind === 'job') return state === 'published' && closesAt > ctx.clock.now() ? 'open' : 'closed';
  return state === 'published' ? 'visible' : 'removed';
}

/** Adds the fields of both a thread and an advert. The response schemas decide which leave the server. */
export const presentEntry = (ctx, row) => ({
  ...row,
  status: statusOf(ctx, row),
  isRejected: row.state === 'rejected',
  description: row.text,
  posterId: row.authorId,
  poster: row.author,
});

// Everyone sees what is public, authors also what is theirs, and the community's judges also what is pending.
const selectEntries = (ctx, viewer, community) =>
  ctx.db
    .selectFrom('communityEntries')
    .selectAll()
    .select([
      personOf('communityEntries.authorId').as('author'),
      IS_PUBLIC.as('isPublic'),
      sql`(SELECT count(*) FROM community_entries reply WHERE thread_id = community_entries.id AND ${IS_PUBLIC})`.as(
        'replyCount',
      ),
    ])
    .where('communityId', '=', community.id)
    .where(
      sql`(${IS_PUBLIC} OR (author_id = ${viewer.id} AND state <> 'removed') OR (state = 'pending' AND ${isJudgeRole(community.role)}))`,
    );

export const readEntry = (ctx, id) =>
  ctx.db.selectFrom('communityEntries').selectAll().where('id', '=', id).executeTakeFirst();

/** With its `community`. Nothing, if the viewer cannot see it or it is not of that `targetType`. */
export async function findEntry(ctx, viewer, targetType, id) {
  const stored = await readEntry(ctx, id);
  if (!stored || targetTypeOf(stored) !== targetType) return undefined;
  if (stored.threadId && !(await findEntry(ctx, viewer, targetType, stored.threadId))) return undefined;
  const community = await findCommunity(ctx, viewer, stored.communityId);
  const row = community && (await selectEntries(ctx, viewer, community).where('id', '=', id).executeTakeFirst());
  return row && { ...presentEntry(ctx, row), community };
}

export async function getEntry(ctx, viewer, targetType, id) {
  const entry = await findEntry(ctx, viewer, targetType, id);
  if (!entry) throw notFound('post_not_found');
  return entry;
}

async function pageOfEntries(ctx, query, paging, order) {
  const { items, next } = await pageByTime(query, paging, { table: 'communityEntries', order });
  return { items: items.map((row) => presentEntry(ctx, row)), next };
}

/** The newest first. A closed advert stays in its poster's list only. */
export async function listEntries(ctx, viewer, communityId, kind, paging) {
  const entries = selectEntries(ctx, viewer, await getCommunity(ctx, viewer, communityId))
    .where('kind', '=', kind)
    .where(sql`(closes_at IS NULL OR closes_at > ${ctx.clock.now()} OR author_id = ${viewer.id})`);
  return pageOfEntries(ctx, entries, paging, 'desc');
}

export async function listReplies(ctx, viewer, threadId, paging) {
  const { community } = await getEntry(ctx, viewer, 'thread', threadId);
  return pageOfEntries(ctx, selectEntries(ctx, viewer, community).where('threadId', '=', threadId), paging, 'asc');
}

/** Changes what matches and is not removed, and gives those rows. */
export async function changeEntries(ctx, match, changes) {
  const rows = await ctx.db
    .updateTable('communityEntries')
    .set(changes)
    .where((eb) => eb.and(match))
    .where('state', '!=', 'removed')
    .returningAll()
    .execute();
  for (const row of rows) await announceEntry(ctx, row);
  return rows;
}

/** The rows stay, empty, so that a late retry does not bring them back. */
export async function discardEntries(ctx, match) {
  const rows = await changeEntries(ctx, match, { state: 'removed', text: '', title: null, location: null });
  for (const row of rows) await withdrawApproval(ctx, targetTypeOf(row), row.id);
  return rows;
}
