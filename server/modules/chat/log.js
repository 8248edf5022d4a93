import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterCommit, inTransaction } from '../../core/database/transaction.js';
import { deliverNew, deliverRevised } from './deliver.js';
import { CHANGED, refusalOf } from './members.js';
import { findMessage, showsSender } from './message-rows.js';
import { rosterOf } from './rosters.js';

const NAMES_IN_A_LINE = 3;

/** Stores rows in one statement. Each outcome is `{ refusal, isRepeat, seq, rev, membersRev, alertAs, sentAt }`. */
export async function appendMessages(ctx, rows, { isFromUsers }) {
  const column = (name) => rows.map((row) => row[name] ?? null);
  const sentAt = ctx.clock.now().toISOString();
  const { rows: outcomes } = await sql`SELECT * FROM append_messages(
    ${column('id')}, ${column('conversationId')}, ${column('senderId')}, ${column('kind')}, ${column('body')},
    ${column('details')}, ${sentAt}, ${isFromUsers})`.execute(ctx.db);
  for (const outcome of outcomes) outcome.sentAt = sentAt;
  return outcomes;
}

async function deliverPosted(ctx, row, membersRev) {
  if (row.details.userIds || showsSender(row, await rosterOf(ctx, row.conversationId, membersRev))) {
    const { senderName, userNames } = await findMessage(ctx, row.id);
    Object.assign(row, { senderName, userNames });
  }
  await deliverNew(ctx, [{ row, membersRev }]);
}

/**
 * Adds a message that the server makes, in the caller's transaction, and resolves to its id. The same `id` again adds
 * nothing. `senderId` is who it is shown as coming from, and who is spared its unread count. Give one of:
 *
 * - `system: { code, params }`, worded by `systemLines.<code>`, where `{{actor}}` is the sender and `{{names}}` are
 *   those of `userIds`;
 * - `card: { type, data }`, drawn by the app's component for that type;
 * - `call: { … }`.
 *
 * It alerts only if `alert` is a registered `{ module, kind }`. `isQuiet` keeps it out of unread counts.
 */
export function postMessage(ctx, conversationId, { id = randomUUID(), senderId, body = '', alert, ...content }) {
  const { system, card, call, userIds, mentionIds, isQuiet = Boolean(system) } = content;
  const kind = (system && 'system') || (call && 'call') || 'card';
  const details = {
    ...{ system, card, call, mentionIds },
    ...(userIds && { userIds: userIds.slice(0, NAMES_IN_A_LINE), userCount: userIds.length }),
    ...(alert ? { alertAs: alert } : { isSilent: true }),
    ...(isQuiet && { isQuiet }),
  };
  return inTransaction(ctx, async (ctx) => {
    const row = { id, conversationId, senderId: senderId ?? null, kind, body, details };
    const [{ refusal, isRepeat, seq, rev, sentAt, membersRev }] = await appendMessages(ctx, [row], {
      isFromUsers: false,
    });
    if (refusal) throw refusalOf(refusal);
    if (isRepeat) return id;
    Object.assign(row, { seq, rev, sentAt });
    await afterCommit(ctx, (ctx) => deliverPosted(ctx, row, membersRev));
    return id;
  });
}

/** Sets columns of a message and gives it its conversation's next `rev`. Resolves to the row, if there is one. */
export const changeMessage = (ctx, id, columns) =>
  inTransaction(ctx, async (ctx) => {
    const chat = await ctx.db
      .updateTable('conversations')
      .set((eb) => ({ rev: eb('rev', '+', 1), ...CHANGED }))
      .where('id', '=', (eb) => eb.selectFrom('messages').select('conversationId').where('messages.id', '=', id))
      .returning(['rev', 'membersRev'])
      .executeTakeFirst();
    if (!chat) return undefined;
    await ctx.db
      .updateTable('messages')
      .set({ ...columns, rev: chat.rev })
      .where('id', '=', id)
      .execute();
    const row = await findMessage(ctx, id);
    await afterCommit(ctx, (ctx) => deliverRevised(ctx, row, chat));
    return row;
  });

export const withDetails = (details) => sql`coalesce(details, '{}') || ${JSON.stringify(details)}::jsonb`;

/** Replaces the `card`, `call` or `system` of a posted message. Every device gets it, offline ones when they return. */
export async function reviseMessage(ctx, id, { card, call, system }) {
  await changeMessage(ctx, id, { details: withDetails({ card, call, system }) });
}
