import { sql } from 'kysely';
import { badField } from './refusal.js';
import { dateTime, id, integer } from './schema.js';
import { compileForJson } from './validation.js';

/** Returns a reader of cursors whose values match `schemas`, in order. It gives nothing for no cursor. */
export function cursorReader(...schemas) {
  const { length } = schemas;
  const isValid = compileForJson({ type: 'array', items: schemas, minItems: length, maxItems: length });
  return (cursor) => {
    if (!cursor) return undefined;
    try {
      const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
      if (isValid(values)) return values;
    } catch {
      // Refused below, like any other cursor that we did not make.
    }
    throw badField('cursor', 'bad_cursor');
  };
}

/** Makes `{ items, next }` of rows that were fetched with `limit + 1`. */
export function toPage(rows, limit, cursorValuesOf) {
  const items = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  const next = hasMore ? Buffer.from(JSON.stringify(cursorValuesOf(items.at(-1)))).toString('base64url') : null;
  return { items, next };
}

const readTimeCursor = cursorReader(dateTime, id);

/** Pages a query by `table`'s time column and id, both of which it must select. */
export async function pageByTime(query, { cursor, limit }, { table, column = 'createdAt', order = 'desc' }) {
  const [time, key] = [sql.ref(`${table}.${column}`), sql.ref(`${table}.id`)];
  const last = readTimeCursor(cursor);
  const beyond = sql.raw(order === 'desc' ? '<' : '>');
  const rows = await query
    .$if(Boolean(last), (rest) => rest.where(sql`(${time}, ${key}) ${beyond} (${last[0]}, ${last[1]})`))
    .orderBy(time, order)
    .orderBy(key, order)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row[column], row.id]);
}

const readOffset = cursorReader(integer(0, 1_000_000));

/** Pages by position, since a distance makes a poor key. `fetch` gets the `{offset, limit}` of the rows wanted. */
export async function pageByOffset({ cursor, limit }, fetch) {
  const [offset] = readOffset(cursor) ?? [0];
  return toPage(await fetch({ offset, limit: limit + 1 }), limit, () => [offset + limit]);
}
