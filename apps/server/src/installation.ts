import { DISCONNECTED } from './channels/connections.ts';
import { StartupError } from './common/errors.ts';
import { type Database, inTransaction } from './database/connect.ts';
import type { Settings } from './settings/settings.ts';

/**
 * The database records that it has been live, so that missing settings cannot open it to local mode's 000000
 * code.
 */
export function enterMode(db: Database, mode: Settings['mode']): Promise<void> {
  return inTransaction(db, async (tx) => {
    await tx
      .insertInto('installation')
      .values({ has_been_live: false })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const stored = await tx
      .selectFrom('installation')
      .select('has_been_live')
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (stored.has_been_live && mode !== 'live') {
      throw new StartupError(
        'This data has been live, and local mode would let anyone sign in to it. Set PUBLIC_URL and the other live settings, or use another DATA_DIR or DATABASE_URL.',
      );
    }
    if (stored.has_been_live || mode !== 'live') return;

    // Until now anyone could sign in as anyone.
    await tx.deleteFrom('sessions').execute();
    await tx.deleteFrom('sign_in_codes').execute();
    await tx.updateTable('channels').set(DISCONNECTED).where('is_stand_in', 'is', true).execute();
    await tx.updateTable('installation').set({ has_been_live: true }).execute();
  });
}

/** Call it after `enterMode`, which makes the record. */
export async function readDataEpoch(db: Database): Promise<string> {
  return (await db.selectFrom('installation').select('data_epoch').executeTakeFirstOrThrow()).data_epoch;
}
