import pg from 'pg';
import { pino } from 'pino';
import { withoutTimeLimits } from '../database/migrate.ts';
import { type DatabaseSource, openDatabase } from '../database/open.ts';

export interface Table {
  name: string;
  /** Generated columns are left out. */
  columns: { name: string; type: string }[];
}

const BATCH_ROWS = 2000;

export const quoted = pg.escapeIdentifier;

const SCHEMA = '(select oid from pg_namespace where nspname = current_schema())';

/** Text forms that mean the same on every server, whatever its own settings. */
const PORTABLE_SESSION = `
  set local datestyle = 'ISO, YMD';
  set local intervalstyle = postgres;
  set local timezone = 'UTC';
  set local extra_float_digits = 3;
  set local row_security = off`;

/** Opens the database for one transaction with no time limits. */
export async function inPortableTransaction<T>(
  source: DatabaseSource,
  mode: Parameters<typeof withoutTimeLimits>[1],
  work: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(source, pino({ level: 'fatal' }));
  return withoutTimeLimits(database.pool, mode, async (client) => {
    await client.query(PORTABLE_SESSION);
    return work(client);
  }).finally(() => database.close());
}

/** Every table of ours has row-level security, which tells it from one that someone else added. */
export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${SCHEMA} and relkind = 'r' and relrowsecurity
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

export async function listSequences(
  client: pg.ClientBase,
  tables: Table[],
): Promise<{ name: string; value: string }[]> {
  const { rows } = await client.query<{ name: string; value: string }>(
    `
    select sequencename as name, last_value::text as value
    from pg_sequences join pg_depend on objid = format('%I.%I', schemaname, sequencename)::regclass
    where classid = 'pg_class'::regclass and refobjid = any ($1::regclass[]) and last_value is not null order by 1`,
    [tables.map(({ name }) => quoted(name))],
  );
  return rows;
}

/** Rows load in any order while these are off. Returns the function that puts them back, checking every row. */
export async function suspendKeysAndTriggers(
  client: pg.ClientBase,
  tables: Table[],
): Promise<() => Promise<void>> {
  const { rows: keys } = await client.query<{ off: string; on: string }>(
    `
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as on
    from pg_constraint where contype = 'f' and conrelid = any ($1::regclass[])`,
    [tables.map(({ name }) => quoted(name))],
  );
  const triggers = tables.map(({ name }) => ({
    off: `alter table ${quoted(name)} disable trigger user`,
    on: `alter table ${quoted(name)} enable trigger user`,
  }));
  const switches = [...keys, ...triggers];
  await client.query(switches.map(({ off }) => off).join(';'));
  return async () => void (await client.query(switches.map(({ on }) => on).join(';')));
}

/** Drops our tables and their trigger functions, with the record of migrations. */
export async function dropEverything(client: pg.ClientBase): Promise<void> {
  const tables = (await listTables(client)).map(({ name }) => quoted(name));
  const { rows: functions } = await client.query<{ name: string }>(
    `select distinct tgfoid::regprocedure::text as name from pg_trigger
     where not tgisinternal and tgrelid = any ($1::regclass[])`,
    [tables],
  );
  await client.query(`drop table ${[...tables, 'kysely_migration', 'kysely_migration_lock'].join()} cascade`);
  for (const { name } of functions) await client.query(`drop function ${name}`);
}

export async function countRows(client: pg.ClientBase, table: Table): Promise<number> {
  const { rows } = await client.query<{ count: string }>(`select count(*) from ${quoted(table.name)}`);
  return Number(rows[0]?.count);
}

/** Values stay text from end to end, so that no number, time or JSON value is rounded on the way. */
export async function* readBatches(client: pg.ClientBase, table: Table): AsyncGenerator<unknown[][]> {
  const columns = table.columns.map(({ name }) => `${quoted(name)}::text`);
  await client.query(
    `declare backup_rows no scroll cursor for select ${columns.join()} from ${quoted(table.name)}`,
  );
  for (;;) {
    const { rows } = await client.query({ text: `fetch ${BATCH_ROWS} from backup_rows`, rowMode: 'array' });
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('close backup_rows');
}

/** `batch` is the JSON of rows from `readBatches`, with values in the order of `names`. Returns how many. */
export async function insertBatch(
  client: pg.ClientBase,
  table: Table,
  names: string[],
  batch: string,
): Promise<number> {
  const values = names.map((name, index) => {
    const column = table.columns.find((known) => known.name === name);
    if (!column) throw new Error(`the column ${table.name}.${name} is unknown`);
    return `(item ->> ${index})::${column.type}`;
  });
  const { rowCount } = await client.query(
    `insert into ${quoted(table.name)} (${names.map(quoted).join()}) overriding system value
     select ${values.join()} from jsonb_array_elements($1::jsonb) as item`,
    [batch],
  );
  return rowCount ?? 0;
}
