import { sql } from 'kysely';
import { allowedActions } from '../../../domain/chat/messages.js';
import { inTransaction } from '../../core/database/transaction.js';
import { checkAccess } from '../../core/identity.js';
import { badField, forbidden } from '../../core/refusal.js';
import { releaseMedia } from './chat-media.js';
import { changeMessage, withDetails } from './log.js';
import { lockConversation, memberIdsOf, requireUnblockedMember } from './members.js';
import { findMessage, presentMessage, requireVisibleMessage } from './message-rows.js';

const ERASED = { body: '', details: null, reactions: null, editedAt: null };

/** Runs `work(ctx, { row, member, may })` with the conversation locked, and gives the message as it then is. */
const withMessage = (ctx, user, id, work) =>
  inTransaction(ctx, async (ctx) => {
    const { row: seen } = await requireVisibleMessage(ctx, user.id, id);
    await lockConversation(ctx, seen.conversationId);
    const { row, member, message } = await requireVisibleMessage(ctx, user.id, id);
    const changed = await work(ctx, { row, member, may: allowedActions(message, member) });
    return changed ? presentMessage(changed, { viewerId: user.id, type: member.type }) : message;
  });

export const editMessage = (ctx, user, id, { body, mentionIds }) =>
  withMessage(ctx, user, id, async (ctx, { row, member, may }) => {
    if (!may.edit) throw forbidden('cannot_edit_message');
    if (member.isAnnounceOnly && !member.isAdmin) throw forbidden('announce_only');
    if (row.kind === 'text' && !body.trim()) throw badField('body', 'message_empty');
    await requireUnblockedMember(ctx, row.conversationId, user.id);
    if (body === row.body) return undefined;
    const memberIds = mentionIds && (await memberIdsOf(ctx, row.conversationId));
    const details = memberIds && withDetails({ mentionIds: memberIds.filter((each) => mentionIds.includes(each)) });
    return changeMessage(ctx, id, { body, details, editedAt: ctx.clock.now() });
  });

/** Each member has one reaction to a message. Null takes it back. */
export const setReaction = (ctx, user, id, emoji) =>
  withMessage(ctx, user, id, async (ctx, { row, may }) => {
    if (!may.react) throw forbidden('cannot_react');
    await requireUnblockedMember(ctx, row.conversationId, user.id);
    const { [user.id]: before = null, ...others } = row.reactions ?? {};
    if (before === emoji) return undefined;
    const reactions = emoji ? { ...others, [user.id]: emoji } : others;
    return changeMessage(ctx, id, { reactions: Object.keys(reactions).length > 0 ? reactions : null });
  });

export async function listReactions(ctx, user, id) {
  const { row } = await requireVisibleMessage(ctx, user.id, id);
  const reactions = (!row.removal && row.reactions) || {};
  const people = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'photoUrl'])
    .where('id', '=', sql`ANY (${Object.keys(reactions)})`)
    .orderBy('name')
    .execute();
  return people.map((person) => ({ ...person, emoji: reactions[person.id] }));
}

/** `removal` is `deleted` when a member did it, and `removed` when a moderator did. */
export async function eraseMessage(ctx, id, removal) {
  const { details } = await findMessage(ctx, id);
  const row = await changeMessage(ctx, id, { ...ERASED, removal });
  if (details?.mediaUrl) await releaseMedia(ctx, details.mediaUrl);
  return row;
}

export const deleteMessage = (ctx, user, id) =>
  withMessage(ctx, user, id, (ctx, { row, may }) => {
    if (row.removal && row.removal !== 'hidden') return undefined;
    const isOwnAndHidden = row.removal && row.senderId === user.id;
    if (!may.delete && !isOwnAndHidden) throw forbidden('cannot_delete_message');
    if (row.senderId !== user.id) checkAccess('active', user);
    return eraseMessage(ctx, id, 'deleted');
  });
