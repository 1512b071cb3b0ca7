import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import { databaseFolder } from '../../common/disk.ts';
import { StartupError } from '../../common/errors.ts';

/**
 * Only one process may open the embedded database. So that a backup can run beside the server, the command
 * asks for a copy by leaving a file in the data folder, and reads the copy while the server goes on.
 */

const POLL_MS = 250;
const PICK_UP_LIMIT_MS = 60_000;

const requestFile = (dataDir: string): string => path.join(dataDir, 'snapshot-wanted');
/** It is laid out as a data folder. */
const snapshotDir = (dataDir: string): string => path.join(dataDir, 'snapshot');
const draftDir = (dataDir: string): string => `${snapshotDir(dataDir)}.partial`;
const remove = (target: string): Promise<void> => fs.rm(target, { recursive: true, force: true });

/** Nothing writes while the only connection is held. Requests wait for the copying alone. */
async function copyDatabase(pool: pg.Pool, dataDir: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('checkpoint');
    const copy = databaseFolder(draftDir(dataDir));
    await fs.cp(databaseFolder(dataDir), copy, { recursive: true, mode: fs.constants.COPYFILE_FICLONE });
  } finally {
    client.release();
  }
  await fs.rename(draftDir(dataDir), snapshotDir(dataDir));
}

/** For the process that has the database open. Returns the function that stops it. */
export function offerSnapshots(pool: pg.Pool, dataDir: string, log: Logger): () => Promise<void> {
  let copying: Promise<void> | null = null;
  const timer = setInterval(() => {
    if (copying || !existsSync(requestFile(dataDir))) return;
    copying = copyDatabase(pool, dataDir)
      .catch((err: unknown) => log.error({ err }, 'The database could not be copied for a backup'))
      .then(() => Promise.all([draftDir(dataDir), requestFile(dataDir)].map(remove)))
      .catch((err: unknown) => log.error({ err }, 'A backup’s request could not be removed'))
      .then(() => void (copying = null));
  }, POLL_MS).unref();
  return async () => {
    clearInterval(timer);
    await copying;
  };
}

/** Gets a copy from the running server, and removes it once `read` is done. One caller at a time. */
export async function withSnapshot<T>(dataDir: string, read: (copy: string) => Promise<T>): Promise<T> {
  const leftovers = [requestFile(dataDir), draftDir(dataDir), snapshotDir(dataDir)];
  await Promise.all(leftovers.map(remove));
  try {
    await fs.writeFile(requestFile(dataDir), '');
    for (let waited = 0; existsSync(requestFile(dataDir)); waited += POLL_MS) {
      if (waited > PICK_UP_LIMIT_MS * (existsSync(draftDir(dataDir)) ? 10 : 1)) break;
      await sleep(POLL_MS);
    }
    if (existsSync(snapshotDir(dataDir))) return await read(snapshotDir(dataDir));
    throw new StartupError(
      'The running server gave no copy of its database. See its log, or stop it and try again.',
    );
  } finally {
    await Promise.all(leftovers.map(remove));
  }
}
