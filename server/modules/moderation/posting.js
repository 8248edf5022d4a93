import { createHash, randomUUID } from 'node:crypto';
import { earlier, HOUR, MINUTE } from '../../../domain/durations.js';
import { MODERATION_LIMITS } from '../../../domain/limits/moderation.js';
import { characterCount, foldForSpam } from '../../../domain/text.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { conflict, forbidden, tooMany } from '../../core/refusal.js';

const TOO_MANY = { post: 'too_many_posts', reply: 'too_many_replies' };

async function checkPace(ctx, authorId, kind) {
  const hourAgo = earlier(ctx.clock.now(), HOUR);
  const firstToLapse = await ctx.db
    .selectFrom('postings')
    .select('createdAt')
    .where((eb) => eb.and({ authorId, kind }))
    .where('createdAt', '>', hourAgo)
    .orderBy('createdAt', 'desc')
    .offset(MODERATION_LIMITS.postingsPerHour[kind] - 1)
    .limit(1)
    .executeTakeFirst();
  if (firstToLapse) throw tooMany(TOO_MANY[kind], firstToLapse.createdAt - hourAgo);
}

async function checkRepeat(ctx, authorId, textHash, isLong) {
  if (isLong) await lockKey(ctx, `posted text ${textHash}`);
  const since = earlier(ctx.clock.now(), MODERATION_LIMITS.repeatMinutes * MINUTE);
  const twin = await ctx.db
    .selectFrom('postings')
    .select('createdAt')
    .where('textHash', '=', textHash)
    .where('createdAt', '>', since)
    .$if(!isLong, (query) => query.where('authorId', '=', authorId))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  // Not a 429, which clients retry by themselves and would so post the repeat after all.
  if (twin) throw conflict('spam', { count: Math.ceil((twin.createdAt - since) / MINUTE) });
}

/**
 * The anti-bot rules: a verified phone, the hourly limit of `kind` (`post` or `reply`) and no repeated text.
 * Call it first inside the `createOnce` that stores the thing, so that neither a retry nor a refused try counts.
 */
export const admitPosting = (ctx, user, { kind = 'post', text = '' }) =>
  inTransaction(ctx, async (ctx) => {
    if (!user.phone) throw forbidden('phone_needed');
    await lockKey(ctx, `postings ${user.id}`);
    await checkPace(ctx, user.id, kind);

    const folded = foldForSpam(text);
    const textHash = folded ? createHash('sha256').update(folded).digest('base64url') : null;
    if (textHash)
      await checkRepeat(ctx, user.id, textHash, characterCount(folded) >= MODERATION_LIMITS.copiedTextLength);
    await ctx.db
      .insertInto('postings')
      .values({ id: randomUUID(), authorId: user.id, kind, textHash, createdAt: ctx.clock.now() })
      .execute();
  });

export const forgetOldPostings = (ctx) =>
  ctx.db.deleteFrom('postings').where('createdAt', '<', earlier(ctx.clock.now(), HOUR)).execute();
