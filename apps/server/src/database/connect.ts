import { Kysely, PostgresDialect, type PostgresPoolClient, type RawBuilder } from 'kysely';
import pg from 'pg';
import { Connection } from './connection.ts';
import type { Schema } from './schema.ts';

export type Database = Kysely<Schema>;

interface Queryable {
  query(text: string, values: unknown[]): Promise<pg.QueryResult>;
}

const { prepareValue } = (pg as unknown as { utils: { prepareValue(value: unknown): unknown } }).utils;

const pools = new WeakMap<Database, pg.Pool>();
/** Each open transaction's connection, and the answers to all of its statements. */
const transactions = new WeakMap<Database, { connection: Connection; answers: Promise<unknown>[] }>();

function databaseOver(take: () => Promise<Queryable & { release(): void }>): Database {
  // Whoever opened the pool closes it.
  const pool = {
    connect: take as unknown as () => Promise<PostgresPoolClient>,
    end: () => Promise.resolve(),
  };
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}

export function connect(pool: pg.Pool): Database {
  const db = databaseOver(() => Connection.from(pool));
  pools.set(db, pool);
  return db;
}

/** Runs queries on one connection, inside whatever transaction it has open. */
export function databaseOn(client: Queryable): Database {
  const borrowed = { query: client.query.bind(client), release: (): void => undefined };
  return databaseOver(() => Promise.resolve(borrowed));
}

/**
 * A transaction that saves round trips: `sendAhead` works in it, and queries asked together (`Promise.all`)
 * travel together. So does the commit, which the database turns into a rollback after any failure.
 */
export async function inTransaction<T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> {
  const pool = pools.get(db);
  if (!pool) throw new Error('Transactions do not nest');
  const connection = await Connection.from(pool);
  const answers: Promise<unknown>[] = [];
  const tx = databaseOn({ query: (text, values) => ask(tx, text, values) });
  transactions.set(tx, { connection, answers });
  let isBroken = false;
  try {
    void ask(tx, 'begin');
    const result = await work(tx);
    void ask(tx, 'commit');
    await Promise.all(answers);
    return result;
  } catch (error) {
    transactions.delete(tx);
    await connection.query('rollback').catch(() => (isBroken = true));
    // After one statement has failed, the others only say so.
    await Promise.all(answers);
    throw error;
  } finally {
    transactions.delete(tx);
    connection.release(isBroken);
  }
}

function ask(tx: Database, text: string, values?: readonly unknown[]): Promise<pg.QueryResult> {
  const open = transactions.get(tx);
  if (!open) throw new Error('No transaction is open');
  const answer = open.connection.query(text, values);
  // Its failure is the transaction's, whether or not anyone waits for it.
  answer.catch(() => undefined);
  open.answers.push(answer);
  return answer;
}

/** Sends a statement of an `inTransaction` at once, ahead of whatever is asked next. Nobody need wait for it. */
export function sendAhead<Row>(tx: Database, statement: RawBuilder<Row>): Promise<{ rows: Row[] }> {
  const { sql, parameters } = statement.compile(tx);
  // A value that cannot be sent must throw here. Left to pg, the commit would go out without the statement.
  return ask(
    tx,
    sql,
    parameters.map((value) => prepareValue(value)),
  );
}
