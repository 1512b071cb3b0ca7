import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { readForChange } from '../../src/conversations/queries.ts';
import { useWorld } from '../support/suite.ts';

const SCHEMA_FILE = fileURLToPath(new URL('../../src/database/schema.ts', import.meta.url));
const LIBRARIES_TABLES = ['kysely_migration', 'kysely_migration_lock', 'socket_io_attachments'];

/** What the driver gives for each PostgreSQL type. A name with a leading underscore is an array. */
const DRIVER_TYPES = {
  bool: 'boolean',
  int4: 'number',
  float8: 'number',
  int8: 'string',
  text: 'string',
  tsvector: 'string',
  uuid: 'string',
  timestamptz: 'Date',
  jsonb: 'object',
  _int4: 'object',
  _text: 'object',
  _uuid: 'object',
};

const world = useWorld();

async function migratedColumns() {
  const { rows } = await sql<Record<string, string>>`
    select table_name, column_name, udt_name, is_nullable
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE'`.execute(world.server.db);
  const columns: Record<string, Record<string, string>> = {};
  for (const { table_name, column_name, udt_name, is_nullable } of rows) {
    if (LIBRARIES_TABLES.includes(table_name)) continue;
    const type = DRIVER_TYPES[udt_name] ?? udt_name;
    (columns[table_name] ??= {})[column_name] = is_nullable === 'YES' ? `${type} | null` : type;
  }
  return columns;
}

/** The columns of `Schema` as a query returns them, read by the compiler. */
function declaredColumns() {
  const program = ts.createProgram([SCHEMA_FILE], {
    strict: true,
    module: ts.ModuleKind.NodeNext,
    lib: ['lib.es2022.d.ts'],
    types: [],
  });
  const checker = program.getTypeChecker();
  const file = checker.getSymbolAtLocation(program.getSourceFile(SCHEMA_FILE));
  const schema = checker.getDeclaredTypeOfSymbol(checker.tryGetMemberInModuleExports('Schema', file));

  const mapProperties = (type: ts.Type, map: (property: ts.Type) => unknown) =>
    Object.fromEntries(type.getProperties().map((each) => [each.name, map(checker.getTypeOfSymbol(each))]));

  function nameOf(type: ts.Type) {
    if (type.flags & ts.TypeFlags.Object) return type.symbol?.name === 'Date' ? 'Date' : 'object';
    return type.isIntersection() ? 'object' : checker.typeToString(checker.getBaseTypeOfLiteralType(type));
  }

  function describeColumn(column: ts.Type) {
    // Kysely's `Generated<T>` and its like keep the selected type under this key.
    const selected = column.getProperty('__select__');
    const type = selected ? checker.getTypeOfSymbol(selected) : column;
    const names = new Set((type.isUnion() ? type.types : [type]).map(nameOf));
    return [...names].sort((a, b) => Number(a === 'null') - Number(b === 'null')).join(' | ');
  }

  return mapProperties(schema, (table) => mapProperties(table, describeColumn));
}

test('schema.ts has every migrated table and column, with its type and whether it can be null', async () => {
  expect(declaredColumns()).toEqual(await migratedColumns());
}, 60_000);

test('a conversation is read with all of its own and its contact’s columns, each from its own table', async () => {
  const { id } = await world.company.client('Zoë');
  const { db } = world.server;
  const stored = (table: 'conversations' | 'contacts') =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { holder, sort_key, ...record } = await stored('conversations');
  const contact = await stored('contacts');

  const [read] = await readForChange(db, [id]);
  expect([read.record, read.contact]).toEqual([record, contact]);
  // The two are read as one row, where a column of one would hide the other's of the same name.
  expect(Object.keys(contact).filter((column) => column in record)).toEqual([
    'id',
    'company_id',
    'channel_id',
  ]);
});
