import { sql } from 'kysely';
import { DAY, MINUTE, plus } from './common/time.ts';
import type { Context } from './context.ts';
import { applyUpdatesOfRecordedCalls } from './delivery/message-updates.ts';
import { removeMediaFiles } from './media/files.ts';
import { startLoop, type Stoppable } from './work/loop.ts';

/** As long as a channel goes on retrying the webhook of the message that the news is about. */
const PARKED_UPDATE_LIFE_MS = 7 * DAY;
const UNSENT_UPLOAD_LIFE_MS = 30 * DAY;

export function startHousekeeping(context: Context): Stoppable {
  const { db, now, log } = context;
  return startLoop({ name: 'Housekeeping', everyMs: MINUTE, log }, async () => {
    await applyUpdatesOfRecordedCalls(context);
    await db
      .deleteFrom('parked_news')
      .where('received_at', '<', plus(now(), -PARKED_UPDATE_LIFE_MS))
      .execute();
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now()).execute();
    await db.deleteFrom('throttles').where('ends_at', '<', now()).execute();
    const unsent = await db
      .deleteFrom('media')
      .where(sql<boolean>`conversation_ids = '{}'`)
      .where('created_at', '<', plus(now(), -UNSENT_UPLOAD_LIFE_MS))
      .returning('id')
      .execute();
    await removeMediaFiles(
      context,
      unsent.map(({ id }) => id),
    );
  });
}
