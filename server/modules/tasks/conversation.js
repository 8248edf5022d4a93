import { sql } from 'kysely';
import { mayPost } from '../../../domain/chat/messages.js';
import { forbidden, notFound } from '../../core/refusal.js';
import { postMessage, reviseMessage } from '../chat/log.js';
import { findMember, lockConversation, requireMember, requireUnblockedMember } from '../chat/members.js';
import { findVisibleMessage } from '../chat/message-rows.js';

const GONE = { tasks: 'task_gone', rounds: 'round_gone' };

/** Chat's member, with what the rules in domain/tasks/permissions.js ask of one. */
const asTaskMember = (member) => ({ ...member, id: member.userId, isDirect: member.type === 'direct' });

/** With `lock`, nobody joins, leaves or changes anything in the conversation until the transaction ends. */
export async function memberIn(ctx, conversationId, user, { lock } = {}) {
  if (lock) await lockConversation(ctx, conversationId);
  return asTaskMember(await requireMember(ctx, conversationId, user.id));
}

/** Tasks and shared notes must not be a way round a block. */
export async function checkMayWrite(ctx, user, { conversationId, isDirect }) {
  if (user.isBlocked) throw forbidden('account_blocked');
  if (isDirect) await requireUnblockedMember(ctx, conversationId, user.id);
}

export async function writerIn(ctx, conversationId, user) {
  const member = await memberIn(ctx, conversationId, user, { lock: true });
  await checkMayWrite(ctx, user, member);
  return member;
}

/** A task or a round that is about to change, read once its conversation is locked: `{row, member}`. */
export async function openRow(ctx, user, table, id) {
  const find = ctx.db.selectFrom(table).selectAll().where('id', '=', id);
  const found = await find.executeTakeFirst();
  if (!found) throw notFound(GONE[table]);
  const member = await writerIn(ctx, found.conversationId, user);
  return { row: await find.executeTakeFirstOrThrow(), member };
}

export const isMember = async (ctx, conversationId, userId) => Boolean(await findMember(ctx, conversationId, userId));

/** The columns that link a task to a message of its own conversation. */
export async function findSource(ctx, member, messageId) {
  const { row } = (await findVisibleMessage(ctx, member.id, messageId)) ?? {};
  if (row?.conversationId !== member.conversationId) throw notFound('message_not_found');
  return { messageId, messageSeq: row.seq };
}

/** Where only admins may write, other members' tasks leave nothing in the chat. */
export async function postLine(ctx, member, code, { userIds, ...params } = {}) {
  if (!mayPost(member)) return;
  await postMessage(ctx, member.conversationId, { senderId: member.id, userIds, system: { code, params } });
}

/** `member` is absent for a round that starts by itself. The app draws the card from its copy of the record. */
export async function postCard(ctx, member, type, { id, title, conversationId }) {
  if (member && !mayPost(member)) return;
  await postMessage(ctx, conversationId, { senderId: member?.id, card: { type, data: { id, title } } });
}

/** A deleted record's card gives up its title on every device, and an undo brings it back. */
export async function reviseCard(ctx, type, { id, title, conversationId }, isDeleted) {
  const message = await ctx.db
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', conversationId)
    .where(sql`details #>> '{card,type}' IN ('task', 'round')`)
    .where(sql`details #>> '{card,type}' = ${type} AND details #>> '{card,data,id}' = ${id}`)
    .executeTakeFirst();
  const data = isDeleted ? { id, goneCode: GONE[`${type}s`] } : { id, title };
  if (message) await reviseMessage(ctx, message.id, { card: { type, data } });
}
