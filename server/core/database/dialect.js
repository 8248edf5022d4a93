import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { casing, Statement } from './statement.js';

const PREPARED_A_CONNECTION = 250;
// Past this it is a bulk write, whose text is unlikely to come again.
const MOST_PREPARED_VALUES = 64;

/** A migration, perhaps by another node, has changed the columns that a prepared statement gives. */
export const isStalePlan = (error) => error.code === '0A000' && error.routine === 'RevalidateCachedQuery';

/** What Kysely takes for a client. It prepares each statement once, and sends BEGIN with the statement after it. */
class Session {
  #client;
  #namesToClose = [];
  #prepared = new LRUCache({ max: PREPARED_A_CONNECTION, dispose: ({ name }) => this.#namesToClose.push(name) });
  #namesMade = 0;
  #isInTransaction = false;
  #owesBegin = false;

  constructor(client) {
    this.#client = client;
  }

  async query(text, values) {
    if (text === 'begin') {
      this.#isInTransaction = this.#owesBegin = true;
      return {};
    }
    if (text === 'commit' || text === 'rollback') this.#isInTransaction = false;
    try {
      return await this.#send(text, values);
    } catch (error) {
      // Whether it was parsed before it failed is not known.
      this.#prepared.delete(text);
      if (!isStalePlan(error)) throw error;
      this.#prepared.clear();
      if (this.#isInTransaction) throw error;
      return this.#send(text, values);
    }
  }

  release() {
    this.#client.release();
  }

  #prepare(text, { length }) {
    if (length === 0 || length > MOST_PREPARED_VALUES) return { name: '' };
    if (!this.#prepared.has(text)) this.#prepared.set(text, { name: `s${++this.#namesMade}` });
    return this.#prepared.get(text);
  }

  #send(text, values) {
    return new Promise((resolve, reject) => {
      const prepared = this.#prepare(text, values);
      const parts = { text, values, prepared, begins: this.#owesBegin, namesToClose: this.#namesToClose };
      this.#client.query(new Statement(parts, (error, result) => (error ? reject(error) : resolve(result))));
      this.#owesBegin = false;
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
