import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { StartupError } from '../../src/common/errors.ts';
import { maintain } from '../../src/database/embedded.ts';
import { openDatabase } from '../../src/database/open.ts';
import { tempDir } from '../support/temp-dir.ts';

const log = pino({ level: 'silent' });

describe('the embedded database', () => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-test-'));
  let database;
  const value = async (statement, values?) =>
    Object.values((await database.pool.query(statement, values)).rows[0])[0];

  beforeAll(async () => {
    // What a first start leaves when it is killed while writing the folder.
    fs.mkdirSync(path.join(dataDir, 'database.new'));
    fs.writeFileSync(path.join(dataDir, 'database.new/PG_VERSION'), '19\n');
    database = await openDatabase({ dataDir }, log);
    await database.pool.query('create table notes (id int primary key, body text)');
  });
  afterAll(async () => {
    await database.close();
    fs.rmSync(dataDir, { recursive: true });
  });

  it('starts after a first start that was cut off', () => {
    expect(fs.readdirSync(dataDir).sort()).toEqual(['database', 'database.lock']);
  });

  it('syncs its log to disk before a commit returns', async () => {
    const synced: number[] = [];
    const fsync = fs.fsyncSync;
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
      synced.push(fs.fstatSync(fd).ino);
      fsync(fd);
    });
    onTestFinished(() => spy.mockRestore());
    await database.pool.query(`insert into notes values (1, 'kept')`);
    const segment = await value('select pg_walfile_name(pg_current_wal_lsn())');
    expect(synced).toContain(fs.statSync(path.join(dataDir, 'database/pg_wal', segment)).ino);
  });

  it('refuses a second opener, and names the folder', async () => {
    const second = openDatabase({ dataDir }, log);
    await expect(second).rejects.toThrow(StartupError);
    await expect(second).rejects.toThrow(`${dataDir} is already in use`);
  });

  it('gives each of many queries its own answer, with failures among them', async () => {
    const divisors = Array.from({ length: 60 }, (_, index) => index % 4);
    const answers = await Promise.all(
      divisors.map((n) => value('select 12 / $1::int', [n]).catch(({ code }) => code)),
    );
    expect(answers).toEqual(divisors.map((n) => (n === 0 ? '22012' : 12 / n)));
  });

  it('keeps answers in step on one client after errors in parsing, binding and running', async () => {
    const client = await database.pool.connect();
    onTestFinished(() => client.release());
    for (const [text, input] of [
      ['selec $1', 1],
      ['select $1::int', 'x'],
      ['insert into notes values ($1), ($1)', 9],
    ]) {
      const [failed, next] = await Promise.allSettled([
        client.query(text, [input]),
        client.query('select $1::int as n', [7]),
      ]);
      expect(failed.status).toBe('rejected');
      expect(next).toMatchObject({ value: { rows: [{ n: 7 }] } });
    }
  });

  it("does not hand a discarded client's transaction or role to the next", async () => {
    const client = await database.pool.connect();
    await client.query(`begin; insert into notes values (2, 'never committed'); set role pg_monitor`);
    client.release(true);
    expect(await value('select current_user')).toBe('postgres');
    expect(await value('select count(*)::int from notes where id = 2')).toBe(0);
  });

  it('stops a table growing under updates, and gathers statistics and checkpoints', async () => {
    await database.pool.query(
      `create table churn as select n, repeat('x', 200) as body from generate_series(1, 2000) n`,
    );
    const firstSize = await value(`select pg_relation_size('churn')::int`);
    const logPosition = await value('select pg_current_wal_lsn()');
    for (let round = 0; round < 10; round++) {
      await database.pool.query('update churn set n = n + 1');
      await maintain(database.pool);
    }
    expect(await value(`select pg_relation_size('churn')::int`)).toBeLessThan(firstSize * 3);
    expect(await value(`select count(*)::int from pg_stats where tablename = 'churn'`)).toBe(2);
    expect(await value('select redo_lsn > $1 from pg_control_checkpoint()', [logPosition])).toBe(true);
  });

  it('opens again after a close, with its rows', async () => {
    await database.pool.query(`insert into notes values (3, 'still here')`);
    await database.close();
    database = await openDatabase({ dataDir }, log);
    expect(await value('select body from notes where id = 3')).toBe('still here');
  });

  it('ends the process when its log cannot be synced', async () => {
    const exit = vi.spyOn(process, 'exit').mockImplementation(() => undefined as never);
    vi.spyOn(fs, 'fsyncSync').mockImplementationOnce(() => {
      throw new Error('The disk failed');
    });
    onTestFinished(() => void vi.restoreAllMocks());
    await expect(database.pool.query(`insert into notes values (4, 'unsynced')`)).rejects.toThrow('fsync');
    expect(exit).toHaveBeenCalledWith(1);
  });
});

it('refuses a folder of a newer PostgreSQL, and leaves it as it is', async () => {
  const dataDir = tempDir();
  fs.mkdirSync(path.join(dataDir, 'database'));
  fs.writeFileSync(path.join(dataDir, 'database/PG_VERSION'), '99\n');
  await expect(openDatabase({ dataDir }, log)).rejects.toThrow('written by a newer release');
  expect(fs.readdirSync(path.join(dataDir, 'database'))).toEqual(['PG_VERSION']);
});

it('names DATA_DIR when that is not a folder', async () => {
  const file = path.join(tempDir(), 'file');
  fs.writeFileSync(file, '');
  await expect(openDatabase({ dataDir: file }, log)).rejects.toThrow('DATA_DIR must be a folder');
});
