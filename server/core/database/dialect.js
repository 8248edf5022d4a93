import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import utils from 'pg/lib/utils.js';
import { casing, RoundTrip } from './round-trip.js';

const PREPARED_A_CONNECTION = 250;
// Past this it is a bulk write, whose text is unlikely to come again.
const MOST_PREPARED_VALUES = 64;

/** A migration, perhaps by another node, has changed the columns that a prepared statement gives. */
export const isStalePlan = (error) => error.code === '0A000' && error.routine === 'RevalidateCachedQuery';

/** Starts a statement that waits to be sent with the next one of its transaction. */
export const WITH_NEXT = '/* with next */ ';

/** What Kysely takes for a client. It prepares each statement once, and sends BEGIN with the statement after it. */
class Session {
  #client;
  #waiting = [];
  #namesToClose = [];
  #prepared = new LRUCache({ max: PREPARED_A_CONNECTION, dispose: ({ name }) => this.#namesToClose.push(name) });
  #namesMade = 0;
  #isInTransaction = false;

  constructor(client) {
    this.#client = client;
  }

  async query(text, parameters) {
    if (text === 'begin') this.#isInTransaction = true;
    if (text === 'rollback') this.#waiting = [];
    const statement = { text, values: parameters.map((value) => utils.prepareValue(value)) };
    if (text === 'begin' || text.startsWith(WITH_NEXT)) {
      this.#waiting.push(statement);
      return {};
    }
    // A text without values may hold several statements, and so cannot share a round trip.
    if (parameters.length === 0 && text.includes(';') && this.#waiting.length > 0) await this.#send();
    try {
      return await this.#send(statement);
    } catch (error) {
      if (!isStalePlan(error)) throw error;
      this.#prepared.clear();
      if (this.#isInTransaction) throw error;
      return await this.#send(statement);
    }
  }

  release() {
    this.#isInTransaction = false;
    this.#client.release();
  }

  #prepare({ text, values: { length } }) {
    if (length === 0 || length > MOST_PREPARED_VALUES) return { name: '' };
    if (!this.#prepared.has(text)) this.#prepared.set(text, { name: `s${++this.#namesMade}` });
    return this.#prepared.get(text);
  }

  #send(...last) {
    const statements = [...this.#waiting.splice(0), ...last];
    for (const statement of statements) statement.prepared = this.#prepare(statement);
    return new Promise((resolve, reject) => {
      const done = (error, result) => {
        if (!error) return resolve(result);
        // Which of them were parsed before the failure is not known.
        for (const { text } of statements) this.#prepared.delete(text);
        reject(error);
      };
      this.#client.query(new RoundTrip(statements, this.#namesToClose, done));
    });
  }
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    const snakeCase = casing.snakeCase(name);
    return snakeCase.includes('"') ? super.sanitizeIdentifier(snakeCase) : snakeCase;
  }
}

/** PostgreSQL with prepared statements, and with names in camelCase here and in snake_case there. */
export class Dialect extends PostgresDialect {
  constructor(pool) {
    const sessions = new WeakMap();
    async function connect() {
      const client = await pool.connect();
      return sessions.get(client) ?? sessions.set(client, new Session(client)).get(client);
    }
    super({ pool: { connect, end: () => pool.end() } });
  }

  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
