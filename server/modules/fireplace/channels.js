import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pageByOffset } from '../../core/paging.js';
import { notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';

/** Whether the user follows the row of `channels` that the query is on. */
export const isFollowedBy = (user) =>
  sql`EXISTS (SELECT FROM channel_follows WHERE channel_id = channels.id AND user_id = ${user.id})`;

const visibleVideos = sql`videos WHERE channel_id = channels.id AND status = 'visible'`;

/** Those with something to watch: the user's country first, then the most followed. */
export const listChannels = (ctx, user, query) =>
  pageByOffset(query, ({ offset, limit }) =>
    ctx.db
      .selectFrom('channels')
      .innerJoin('users', 'users.id', 'channels.ownerId')
      .select([
        'channels.id',
        'channels.name',
        isFollowedBy(user).as('isFollowed'),
        sql`(SELECT count(*) FROM channel_follows WHERE channel_id = channels.id)`.as('followerCount'),
        sql`(SELECT count(*) FROM ${visibleVideos})`.as('videoCount'),
        sql`(SELECT thumb_url FROM ${visibleVideos} ORDER BY created_at DESC LIMIT 1)`.as('thumbUrl'),
      ])
      .where('channels.isListed', '=', true)
      .where(sql`(EXISTS (SELECT FROM ${visibleVideos}) OR ${isFollowedBy(user)})`)
      .orderBy(sql`users.country = ${user.country}`, 'desc')
      .orderBy('followerCount', 'desc')
      .orderBy('channels.id')
      .offset(offset)
      .limit(limit)
      .execute(),
  );

export async function describeViewer(ctx, user) {
  const channel = await ctx.db.selectFrom('channels').selectAll().where('ownerId', '=', user.id).executeTakeFirst();
  const { count } = await ctx.db
    .selectFrom('channelFollows')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return { channel: channel ?? null, followedCount: count };
}

/** The id of the user's one channel, which is made on first use. A `name` renames it. */
export async function ownChannelId(ctx, user, name) {
  const { id } = await ctx.db
    .insertInto('channels')
    .values({ id: randomUUID(), ownerId: user.id, name: name?.trim() ?? user.name, createdAt: ctx.clock.now() })
    .onConflict((clash) => clash.column('ownerId').doUpdateSet({ name: name?.trim() ?? sql.ref('channels.name') }))
    .returning('id')
    .executeTakeFirst();
  return id;
}

export async function setFollowing(ctx, user, channelId, isFollowing) {
  const pair = { userId: user.id, channelId };
  if (isFollowing) {
    const listed = ctx.db.selectFrom('channels').select('id').where('isListed', '=', true);
    if (!(await listed.where('id', '=', channelId).executeTakeFirst())) throw notFound();
    await ctx.db
      .insertInto('channelFollows')
      .values(pair)
      .onConflict((clash) => clash.doNothing())
      .execute();
  } else {
    await ctx.db
      .deleteFrom('channelFollows')
      .where((eb) => eb.and(pair))
      .execute();
  }
  await announceChange(ctx, [user.id], 'fireplace');
}

export async function followerIdsOf(ctx, channelId) {
  const rows = await ctx.db.selectFrom('channelFollows').select('userId').where('channelId', '=', channelId).execute();
  return rows.map(({ userId }) => userId);
}
