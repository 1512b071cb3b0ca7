import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { Refusal } from './common/errors.ts';
import type { Context } from './context.ts';
import { inTransaction } from './database/connect.ts';
import { addRoute, type Api, done, DONE } from './http/api.ts';

/** Anyone may ask, so a good result is reused for this long. */
const FRESH_FOR_MS = SECOND;

/** Makes a table, which fails on a full disk. Updating a row could still succeed there. */
function writeToDatabase({ db }: Context): Promise<void> {
  return inTransaction(db, async (tx) => {
    await sql`lock table conversations, messages in row exclusive mode`.execute(tx);
    await sql`create temporary table health_check on commit drop as select 1 as written`.execute(tx);
  });
}

async function writeToDataDir({ settings }: Context): Promise<void> {
  const file = path.join(settings.dataDir, `health-check-${randomUUID()}`);
  await fs.writeFile(file, Buffer.alloc(4096), { flush: true }).finally(() => fs.rm(file, { force: true }));
}

export function healthRoute(app: Api, context: Context): void {
  let check: Promise<void> | null = null;

  async function tryWriting(): Promise<void> {
    try {
      await Promise.all([writeToDatabase(context), writeToDataDir(context)]);
      setTimeout(() => (check = null), FRESH_FOR_MS).unref();
    } catch (error) {
      check = null;
      context.log.error({ reason: (error as Error).message }, 'The server cannot store messages');
      throw new Refusal('cannot_store');
    }
  }

  addRoute(app, 'GET', '/health', {
    summary: 'Check that the server can store messages',
    security: [],
    response: done,
    async handler() {
      await (check ??= tryWriting());
      return DONE;
    },
  });
}
