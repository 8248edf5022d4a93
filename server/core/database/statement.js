import { CamelCasePlugin } from 'kysely';
import pg from 'pg';
import utils from 'pg/lib/utils.js';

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
 * One round trip, as a "submittable" of `pg`. Unlike the driver's own, it asks for the columns of a prepared statement
 * only once, and can carry a BEGIN with it. `prepared` is `{ name, isParsed?, readRow? }`, which it fills in.
 */
export class Statement {
  #result = { rows: [] };
  #error;

  constructor({ text, values, prepared, begins, namesToClose }, callback) {
    Object.assign(this, { text, prepared, begins, namesToClose, callback });
    this.values = values.map((value) => utils.prepareValue(value));
  }

  submit(connection) {
    const { text, values, prepared, begins } = this;
    // Only the simple protocol takes several statements at once, as a migration needs.
    if (values.length === 0) return void connection.query(begins ? `begin; ${text}` : text);

    connection.stream.cork();
    for (const name of this.namesToClose.splice(0)) connection.close({ type: 'S', name });
    if (begins) {
      connection.parse({ text: 'begin' });
      connection.bind();
      connection.execute();
    }
    if (!prepared.isParsed) connection.parse({ name: prepared.name, text });
    connection.bind({ statement: prepared.name, values });
    if (!prepared.isParsed) connection.describe({ type: 'P' });
    connection.execute();
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }) {
    this.prepared.readRow = rowReader(fields);
  }

  handleDataRow({ fields }) {
    try {
      this.#result.rows.push(this.prepared.readRow(fields));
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
    this.prepared.isParsed = true;
    this.callback(this.#error, this.#result);
  }
}
