import { cursorReader, toPage } from '../../core/paging.js';
import { refusalOf } from './members.js';
import { selectMessages } from './message-rows.js';
import { position } from './schemas.js';
import { conversationsOf, OTHERS_CURSORS, presentWithStatus } from './summaries.js';

const readCursor = cursorReader(position);

/** Seqs have no gaps, so a page is a known range of them, however long the chat and whatever plan is chosen. */
function rangeOf({ joinedSeq, lastSeq }, { after, before, limit }, cursor) {
  if (after !== undefined) {
    const first = Math.min(lastSeq, Math.max(joinedSeq, cursor ?? after)) + 1;
    return { first, last: first + limit, order: 'asc' };
  }
  const last = Math.min(lastSeq, (cursor ?? before ?? Infinity) - 1);
  return { first: Math.max(joinedSeq + 1, last - limit), last, order: 'desc' };
}

function narrow(messages, chat, query) {
  const [cursor] = readCursor(query.cursor) ?? [];
  if (query.since !== undefined) {
    return messages
      .where('seq', '>', chat.joinedSeq)
      .where('rev', '>', cursor ?? query.since)
      .orderBy('rev');
  }
  const { first, last, order } = rangeOf(chat, query, cursor);
  return messages.where('seq', '>=', first).where('seq', '<=', last).orderBy('seq', order);
}

/**
 * A page of messages, oldest first: those revised `since` a rev, those `after` or `before` a seq, or else the latest.
 * `rev` is the conversation's from just before they were read, so a client that has every page is current up to it.
 */
export async function listMessages(ctx, userId, conversationId, query) {
  const chat = await conversationsOf(ctx, userId)
    .select(['type', 'rev', 'lastSeq', 'member.joinedSeq', ...OTHERS_CURSORS])
    .where('chat.id', '=', conversationId)
    .where('member.hasLeft', '=', false)
    .executeTakeFirst();
  if (!chat) throw refusalOf('not_a_member');

  const rows = await narrow(selectMessages(ctx).where('conversationId', '=', conversationId), chat, query)
    .limit(query.limit + 1)
    .execute();

  const { items, next } = toPage(rows, query.limit, (row) => [query.since === undefined ? row.seq : row.rev]);
  items.sort((a, b) => a.seq - b.seq);
  return { items: items.map((row) => presentWithStatus(row, userId, chat)), next, rev: chat.rev };
}
