import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports.ts';

const DEBIAN_HOME = '/usr/lib/postgresql';

export function findPostgresBinaries() {
  const versions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME).sort((a, b) => +b - +a) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
  ];
  return folders.find((folder) =>
    ['initdb', 'postgres'].every((name) => fs.existsSync(path.join(folder, name))),
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function queryOnce(url: string, statement: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new database whose owner has CREATEROLE and is no superuser, as on a hosted PostgreSQL. */
export async function createDatabaseIn(adminUrl: string) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await queryOnce(adminUrl, `create database ${name} owner inbox_owner`);
  const url = Object.assign(new URL(adminUrl), { username: 'inbox_owner', pathname: name }).href;
  const drop = async () => void (await queryOnce(adminUrl, `drop database if exists ${name} with (force)`));
  return { url, drop };
}

/** A throwaway server. `durable` leaves syncing on, which only a benchmark can tell. */
export async function startPostgresCluster({ durable = false } = {}) {
  const binaries = findPostgresBinaries();
  if (!binaries) throw new Error('No PostgreSQL binaries (initdb, postgres) were found.');
  const user = unprivilegedUser();
  const home = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-postgres-'));
  if (user) fs.chownSync(home, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(binaries, program), ['-D', 'data', ...args], { ...user, cwd: home });

  const port = await freePort();
  const password = randomBytes(12).toString('hex');
  fs.writeFileSync(path.join(home, 'password'), password, { mode: 0o644 });
  await run(
    'initdb',
    '-U',
    'admin',
    '--pwfile=password',
    '--auth=password',
    '-E',
    'UTF8',
    '--locale=C',
    '--no-sync',
  );
  fs.appendFileSync(
    path.join(home, 'data/postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\nfsync = ${durable}\n`,
  );

  const start = () => run('pg_ctl', '--wait', '--log', 'log', 'start');
  /** `immediate` is a crash: the next start recovers from the log. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', '--wait', '--mode', mode, 'stop');
  await start();
  const adminUrl = `postgres://admin:${password}@127.0.0.1:${port}/postgres`;
  await queryOnce(adminUrl, `create role inbox_owner login createrole password '${password}'`);

  return {
    adminUrl,
    start,
    stop,
    createDatabase: () => createDatabaseIn(adminUrl),
    async destroy() {
      if (fs.existsSync(path.join(home, 'data/postmaster.pid'))) await stop('immediate');
      fs.rmSync(home, { recursive: true, force: true });
    },
  };
}
