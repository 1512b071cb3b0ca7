import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ANSWER_LIMIT_MS } from './pool.ts';
import type { Schema } from './schema.ts';

export type Database = Kysely<Schema>;

/** A connection that has prepared more statements than this is replaced, which frees them. */
const MOST_PREPARED_STATEMENTS = 500;
const CAN_BE_PREPARED = /^\s*(select|with|insert|update|delete)\b/;

/** For each connection, the names of its prepared statements by their text. */
const preparedOn = new WeakMap<pg.PoolClient, Map<string, string>>();

/** Planning a query under row-level security costs more than running it, so a connection plans each once. */
function preparingStatements(client: pg.PoolClient): PostgresPoolClient {
  const names = preparedOn.get(client) ?? new Map<string, string>();
  preparedOn.set(client, names);
  let isInDoubt = false;

  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (!names.has(text) && CAN_BE_PREPARED.test(text)) names.set(text, `s${names.size}`);
    const config = { name: names.get(text), text, values, query_timeout: ANSWER_LIMIT_MS };
    try {
      return await client.query(config);
    } catch (error) {
      // After a failure that is not the database's own answer, the connection's state is unknown.
      if (!(error instanceof pg.DatabaseError)) isInDoubt = true;
      throw error;
    }
  }
  return {
    // Kysely's type also asks for cursors, which we do not use.
    query: query as unknown as PostgresPoolClient['query'],
    release: (isBroken?: boolean) =>
      client.release(isBroken || isInDoubt || names.size > MOST_PREPARED_STATEMENTS),
  };
}

function databaseOver(connect: () => Promise<PostgresPoolClient>): Database {
  // Whoever opened the pool closes it.
  const pool = { connect, end: () => Promise.resolve() };
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}

export function connect(pool: pg.Pool): Database {
  return databaseOver(async () => preparingStatements(await pool.connect()));
}

/** Runs queries on one connection, inside whatever transaction it has open. */
export function databaseOn(client: pg.ClientBase): Database {
  const borrowed = { query: client.query.bind(client), release: (): void => undefined };
  return databaseOver(() => Promise.resolve(borrowed));
}

/** Commits only if `work` and all of its statements succeed. Transactions do not nest. */
export function inTransaction<T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> {
  return db.transaction().execute(work);
}
