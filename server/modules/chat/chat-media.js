import { sql } from 'kysely';
import { isModerator } from '../../core/identity.js';
import { deleteMedia } from '../media/store.js';

const messagesWith = (ctx, url) =>
  ctx.db
    .selectFrom('messages')
    .select('messages.id')
    .where(sql`details ->> 'mediaUrl'`, '=', url)
    .limit(1);

const isUnderReview = (ctx, url) =>
  ctx.db
    .selectFrom('moderationItems')
    .select('id')
    .where((eb) => eb.and({ targetType: 'message', status: 'open' }))
    .where(sql`preview -> 'fileUrls' ? ${url}`)
    .executeTakeFirst();

/** Chat media is for those who can see a message that carries it, and for moderators while it is reported. */
export async function mayReadChatMedia(ctx, user, media) {
  const url = `/media/${media.id}`;
  const visible = await messagesWith(ctx, url)
    .innerJoin('conversationMembers as member', 'member.conversationId', 'messages.conversationId')
    .where('member.userId', '=', user.id)
    .where(sql`NOT has_left AND seq > joined_seq AND removal IS NULL`)
    .executeTakeFirst();
  return visible ?? (isModerator(user) && isUnderReview(ctx, url));
}

/** Deletes the file of an erased message, unless a forwarded copy or an open report still needs it. */
export async function releaseMedia(ctx, url) {
  if ((await messagesWith(ctx, url).executeTakeFirst()) || (await isUnderReview(ctx, url))) return;
  await deleteMedia(ctx, (query) => query.where('id', '=', url.split('/').at(-1)));
}
