import path from 'node:path';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { restore } from '../../src/backup/restore.ts';
import { MIGRATIONS } from '../../src/database/migrate.ts';
import { openDatabase } from '../../src/database/open.ts';
import { createPostgresDatabase, hasPostgres } from '../support/postgres.ts';
import { tempDir } from '../support/temp-dir.ts';

it("a later release restores this one's backup by migrating its rows", async () => {
  const change = `alter table companies rename name to title; update companies set title = upper(title)`;
  MIGRATIONS['9999-later'] = () => ({ up: async (db) => void (await sql.raw(change).execute(db)) });
  onTestFinished(() => void delete MIGRATIONS['9999-later']);
  const dataDir = tempDir();
  const databaseUrl = hasPostgres ? (await createPostgresDatabase()).url : null;
  const file = path.join(import.meta.dirname, 'fixtures/backup-0.1.0.tar.gz');

  await restore(
    { dataDir, databaseUrl, secretKey: null },
    { file, replace: false, progress: () => undefined },
  );

  const { pool, close } = await openDatabase(
    databaseUrl ? { url: databaseUrl } : { dataDir },
    pino({ level: 'silent' }),
  );
  onTestFinished(close);
  expect((await pool.query('select title from companies')).rows).toEqual([{ title: 'SHOP' }]);
});
