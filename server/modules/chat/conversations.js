import { sql } from 'kysely';
import { countryPack } from '../../../domain/countries.js';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { badRequest, conflict, forbidden } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { whoBlocks } from '../accounts/people.js';
import { CHANGED, requireMember, requireUsers } from './members.js';

/** A stranger is someone who shares no conversation with the user. One request counts once, however many it names. */
export async function limitStrangers(ctx, user, userIds) {
  const { known } = await ctx.db
    .selectFrom('conversationMembers as theirs')
    .innerJoin('conversationMembers as mine', 'mine.conversationId', 'theirs.conversationId')
    .select(sql`count(DISTINCT theirs.user_id)`.as('known'))
    .where('mine.userId', '=', user.id)
    .where((eb) => eb('theirs.userId', '=', eb.fn.any(eb.val(userIds))))
    .where(sql`NOT mine.has_left AND NOT theirs.has_left`)
    .executeTakeFirst();
  if (known < userIds.length) await ctx.limit(CHAT_LIMITS.strangerChats, user.id);
}

export function insertConversation(ctx, creator, { timeZone, ...fields }) {
  const now = ctx.clock.now();
  return ctx.db
    .insertInto('conversations')
    .values({
      ...fields,
      creatorId: creator.id,
      timeZone: timeZone ?? (creator.country ? countryPack(creator.country).timeZone : 'UTC'),
      createdAt: now,
      lastMessageAt: now,
    })
    .execute();
}

async function checkMayApproach(ctx, user, peerId) {
  await requireUsers(ctx, [peerId]);
  if ((await whoBlocks(ctx, user.id, [peerId])).length > 0) throw forbidden('cannot_message_person');
  await limitStrangers(ctx, user, [peerId]);
}

/**
 * Resolves to the id of the one direct chat between `user` (`{ id, country }`) and `peerId`, making it if need be.
 * `isAutomatic` skips blocks and the limit on strangers, for a chat that an order or a booking needs.
 * `firstAlert`, a `{ module, kind }`, takes the alert of its first message out of Chat.
 */
export function openDirectChat(ctx, user, peerId, { id, timeZone, firstAlert, isAutomatic = false } = {}) {
  if (peerId === user.id) throw badRequest('cannot_message_self');
  const pairKey = [user.id, peerId].sort().join(' ');

  return inTransaction(ctx, async (ctx) => {
    const find = () =>
      ctx.db.selectFrom('conversations').select(['id', 'lastSeq']).where('pairKey', '=', pairKey).executeTakeFirst();
    // Only making the chat needs the lock.
    const existing = (await find()) ?? (await lockKey(ctx, pairKey).then(find));
    if (existing?.lastSeq === 0 && firstAlert) {
      await ctx.db.updateTable('conversations').set({ firstAlert }).where('id', '=', existing.id).execute();
    }
    if (existing) return existing.id;

    if (!isAutomatic) await checkMayApproach(ctx, user, peerId);
    return createOnce(ctx, { table: 'conversations', id, by: { pairKey } }, async (ctx, conversationId) => {
      await insertConversation(ctx, user, { id: conversationId, type: 'direct', pairKey, timeZone, firstAlert });
      await ctx.db
        .insertInto('conversationMembers')
        .values([
          { conversationId, userId: user.id, peerId, joinedOrder: 0 },
          { conversationId, userId: peerId, peerId: user.id, joinedOrder: 1 },
        ])
        .execute();
      await announceChange(ctx, [user.id], 'chat', conversationId);
    });
  });
}

export const setPinned = (ctx, userId, conversationId, isPinned) =>
  inTransaction(ctx, async (ctx) => {
    await requireMember(ctx, conversationId, userId);
    await lockKey(ctx, `pins ${userId}`);
    const pins = await ctx.db
      .selectFrom('conversationMembers')
      .select('conversationId')
      .where('userId', '=', userId)
      .where('pinnedAt', 'is not', null)
      .execute();
    if (pins.some((pin) => pin.conversationId === conversationId) === isPinned) return;
    if (isPinned && pins.length >= CHAT_LIMITS.pinnedChats) {
      throw conflict('too_many_pins', { limit: CHAT_LIMITS.pinnedChats });
    }
    await ctx.db
      .updateTable('conversationMembers')
      .set({ pinnedAt: isPinned ? ctx.clock.now() : null, ...CHANGED })
      .where((eb) => eb.and({ conversationId, userId }))
      .execute();
    await announceChange(ctx, [userId], 'chat', conversationId);
  });
