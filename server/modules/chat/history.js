import { cursorReader, toPage } from '../../core/paging.js';
import { refusalOf } from './members.js';
import { selectMessages } from './message-rows.js';
import { position } from './schemas.js';
import { conversationsOf, OTHERS_CURSORS, presentWithStatus } from './summaries.js';

const readCursor = cursorReader(position);

function readingOf({ since, after, before }) {
  if (since !== undefined) return { column: 'rev', from: since, isForwards: true };
  if (after !== undefined) return { column: 'seq', from: after, isForwards: true };
  return { column: 'seq', from: before, isForwards: false };
}

/**
 * A page of messages, oldest first: those revised `since` a rev, those `after` or `before` a seq, or else the latest.
 * `rev` is the conversation's from just before they were read, so a client that has every page is current up to it.
 */
export async function listMessages(ctx, userId, conversationId, query) {
  const chat = await conversationsOf(ctx, userId)
    .select(['type', 'rev', 'member.joinedSeq', ...OTHERS_CURSORS])
    .where('chat.id', '=', conversationId)
    .where('member.hasLeft', '=', false)
    .executeTakeFirst();
  if (!chat) throw refusalOf('not_a_member');

  const { column, from, isForwards } = readingOf(query);
  const [start = from] = readCursor(query.cursor) ?? [];
  const rows = await selectMessages(ctx)
    .where('conversationId', '=', conversationId)
    .where('seq', '>', chat.joinedSeq)
    .$if(start !== undefined, (rest) => rest.where(column, isForwards ? '>' : '<', start))
    .orderBy(column, isForwards ? 'asc' : 'desc')
    .limit(query.limit + 1)
    .execute();

  const { items, next } = toPage(rows, query.limit, (row) => [row[column]]);
  items.sort((a, b) => a.seq - b.seq);
  return { items: items.map((row) => presentWithStatus(row, userId, chat)), next, rev: chat.rev };
}
