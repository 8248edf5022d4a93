import { sql } from 'kysely';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { cursorReader, toPage } from '../../core/paging.js';
import * as s from '../../core/schema.js';
import { selectSummaries, withLastMessages } from './summaries.js';

// A cursor is a PostgreSQL snapshot, and each row holds the transaction that last changed it. One that was still open
// when the cursor was made is not in that snapshot, so a late commit is never skipped, and no counter is shared.
const CURSOR = /^(\w+)\.(\d{1,15}):(\d{1,15}):((?:\d{1,15},)*\d{1,15})?$/;

const readPageCursor = cursorReader(s.id);

// Transaction ids mean nothing in another database, such as one restored from a backup.
async function takeCursor(ctx) {
  const { rows } = await sql`
    SELECT left(md5(system_identifier::text || database.oid::text), 8) AS origin, pg_current_snapshot()::text AS snapshot
    FROM pg_control_system(), pg_database database WHERE datname = current_database()`.execute(ctx.db);
  return `${rows[0].origin}.${rows[0].snapshot}`;
}

/** The snapshot in `since`, or nothing unless this database could have made it before it made `now`. */
function snapshotOf(since, now) {
  const [, origin, min, max, open = ''] = CURSOR.exec(since) ?? [];
  const [, currentOrigin, , currentMax] = CURSOR.exec(now);
  if (origin !== currentOrigin) return undefined;
  const openIds = open.split(',').filter(Boolean);
  const ascending = [1, min, ...openIds, max, currentMax].map(Number);
  const isSound = ascending.every((id, at) => at === 0 || id >= ascending[at - 1]) && !(+openIds.at(-1) >= +max);
  return isSound ? `${min}:${max}:${open}` : undefined;
}

// A restored row can bear an id from the future, which must not count as a change at every sync.
const changedSince = (snapshot) => (table) => {
  const changedBy = sql.ref(`${table}.changedBy`);
  return sql`(NOT pg_visible_in_snapshot(${changedBy}, ${snapshot}::pg_snapshot)
    AND ${changedBy} < pg_snapshot_xmax(pg_current_snapshot()))`;
};

/** The conversations that changed for this user since a cursor; or all of them, with `isFull`, without a usable one. */
export async function syncConversations(ctx, userId, { since = '', cursor: page }) {
  const cursor = await takeCursor(ctx);
  const snapshot = snapshotOf(since, cursor);
  const [lastId] = readPageCursor(page) ?? [];
  const rows = await selectSummaries(ctx, userId)
    .where((eb) => {
      const isMember = eb('member.hasLeft', '=', false);
      if (!snapshot) return isMember;
      const [member, chat, peer] = ['member', 'chat', 'peer'].map(changedSince(snapshot));
      return eb.or([member, eb.and([isMember, eb.or([chat, peer])])]);
    })
    .$if(Boolean(lastId), (query) => query.where('chat.id', '>', lastId))
    .orderBy('chat.id')
    .limit(CHAT_LIMITS.chatsPerSync + 1)
    .execute();

  const { items, next } = toPage(rows, CHAT_LIMITS.chatsPerSync, ({ id }) => [id]);
  const current = items.filter(({ hasLeft }) => !hasLeft);
  return {
    items: await withLastMessages(ctx, userId, current),
    removedIds: items.filter(({ hasLeft }) => hasLeft).map(({ id }) => id),
    isFull: !snapshot,
    cursor,
    next,
  };
}
