import { sql } from 'kysely';
import type { MessageEvent } from '../adapters/shared/adapter.ts';
import { cappedAt, MINUTE, plus } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { findCall, TrackedReply } from '../delivery/tracked-reply.ts';

const CLOCK_SKEW_MS = 5 * MINUTE;

/**
 * Whether an echo is of our own send, and so adds no bubble. One that comes before the send's response, or
 * follows a send with no response, is known by its text, and proves that the send went out.
 */
export async function claimOwnEcho(
  changes: ChangeSet,
  { record }: LockedConversation,
  { externalId, content, at: channelTime }: MessageEvent,
): Promise<boolean> {
  if (await findCall(changes.tx, record.channel_id, { externalId, callId: null })) return true;
  if (!changes.context.channels.get(record.channel_type)?.adapter.echoesOwnSends) return false;

  const at = cappedAt(changes.now, channelTime);
  const open = await changes.tx
    .selectFrom('send_calls as call')
    .innerJoin('messages', 'messages.id', 'call.message_id')
    .select([
      'call.id',
      'call.conversation_id',
      'call.message_id',
      'call.outcome',
      'call.part_index',
      'parts',
    ])
    .where('call.conversation_id', '=', record.id)
    .where(sql<boolean>`call.outcome in ('sending', 'unconfirmed')`)
    .where('call.started_at', '<=', plus(at, CLOCK_SKEW_MS))
    // An echo follows its send closely, so of two with the same text it is the later one's.
    .orderBy('call.id', 'desc')
    .execute();
  const partOf = (call: (typeof open)[number]): NonNullable<typeof call.parts>[number] | undefined =>
    call.parts?.[call.part_index];

  if (content.attachments.length > 0) {
    // Nothing shows that it is the same photo, so it is no proof.
    return open.some((call) => call.outcome === 'sending' && typeof partOf(call)?.photoIndex === 'number');
  }
  const call = open.find(
    (call) => partOf(call)?.photoIndex === null && partOf(call)?.text.trim() === content.text.trim(),
  );
  if (!call) return false;
  const reply = await TrackedReply.load(changes, call);
  await reply.observe(call.id, { outcome: 'sent', at, externalId });
  await reply.settle();
  return true;
}
