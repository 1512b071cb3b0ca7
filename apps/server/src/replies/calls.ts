import type { Database } from '../database/connect.ts';
import type { SendCallRecord } from '../database/schema.ts';
import { isId } from '../http/api.ts';

/** Our own id finds a call whose response never came, and the channel's finds any other. */
export async function findCall(
  db: Database,
  channelId: string,
  { callId, externalId }: { callId: string | null; externalId: string },
): Promise<SendCallRecord | undefined> {
  const calls = db.selectFrom('send_calls').selectAll().where('channel_id', '=', channelId);
  const byOwnId = isId(callId) ? await calls.where('id', '=', callId).executeTakeFirst() : undefined;
  return byOwnId ?? calls.where('external_id', '=', externalId).executeTakeFirst();
}
