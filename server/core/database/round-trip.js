import { CamelCasePlugin } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;

// Money and counts stay below 2^53, and a plain date must not pass through a time zone.
export const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

/** Only its two word mappers are used: as a plugin, it would copy every query and every row. */
export const casing = new CamelCasePlugin();

function rowReader(fields) {
  const names = fields.map(({ name }) => casing.camelCase(name));
  const parsers = fields.map(({ dataTypeID }) => types.getTypeParser(dataTypeID, 'text'));
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return (values) => {
    const row = { ...blank };
    for (let at = 0; at < values.length; at++) row[names[at]] = values[at] === null ? null : parsers[at](values[at]);
    return row;
  };
}

/**
 * One round trip, as a "submittable" of `pg`: several statements, of which only the last may give rows. Each is
 * `{ text, values, prepared }`, and `prepared` is `{ name, isParsed?, readRow? }`, which this fills in. Unlike the
 * driver's own query, it asks for the columns of a prepared statement only once.
 */
export class RoundTrip {
  #result = { rows: [] };
  #error;

  constructor(statements, namesToClose, callback) {
    Object.assign(this, { statements, namesToClose, callback, last: statements.at(-1).prepared });
  }

  submit(connection) {
    const [first, second] = this.statements;
    // Only the simple protocol takes a text of several statements, such as a migration.
    if (!second && first.values.length === 0) return void connection.query(first.text);

    connection.stream.cork();
    for (const name of this.namesToClose.splice(0)) connection.close({ type: 'S', name });
    for (const { text, values, prepared } of this.statements) {
      if (!prepared.isParsed) connection.parse({ name: prepared.name, text });
      connection.bind({ statement: prepared.name, values });
      if (!prepared.isParsed && prepared === this.last) connection.describe({ type: 'P' });
      connection.execute();
      prepared.isParsed = true;
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }) {
    this.last.readRow = rowReader(fields);
  }

  handleDataRow({ fields }) {
    try {
      this.#result.rows.push(this.last.readRow(fields));
    } catch (error) {
      this.#error = error;
    }
  }

  /** The tag is such as `INSERT 0 3`, `UPDATE 3` or `COMMIT`. */
  handleCommandComplete({ text }) {
    const words = text.split(' ');
    this.#result.command = words[0];
    this.#result.rowCount = Number(words.at(-1));
  }

  handleEmptyQuery() {}

  handleError(error) {
    this.callback(error);
  }

  handleReadyForQuery() {
    this.callback(this.#error, this.#result);
  }
}
