import type pg from 'pg';
import { quoted, type Table } from './catalog.ts';

const BATCH_ROWS = 2000;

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
