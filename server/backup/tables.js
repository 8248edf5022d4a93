import pg from 'pg';

const { escapeIdentifier: quoted } = pg;

/** Our tables and the columns that hold data. Jobs are left out: their rows are the truth, and sweeps queue them again. */
export async function describeTables(client) {
  const { rows } = await client.query(`
    SELECT relname AS name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relname NOT LIKE 'kysely%'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`);
  return rows;
}

export const columnList = ({ columns }) => columns.map(({ name }) => quoted(name)).join(', ');

/** Runs `work(client)` in a transaction that begins with `begin`. */
export async function withTransaction(pool, begin, work) {
  const client = await pool.connect();
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    client.release(error);
    throw error;
  }
}
