import { MINUTE } from '@sales-chat/core';
import { sql } from 'kysely';
import type { MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt, plus } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { findCall, TrackedReply } from '../delivery/tracked-reply.ts';
import { PDF } from '../media/file-types.ts';

const CLOCK_SKEW_MS = 5 * MINUTE;
/** Short, as nothing else tells our file from one that staff sent from the vendor's app. */
const FILE_ECHO_WITHIN_MS = MINUTE;

/**
 * Whether an echo is of our own send, and so adds no bubble. One that comes before the send's response, or
 * follows a send with no response, is known by its text, or a file by its kind and time, and proves that the
 * send went out.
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
      'call.started_at',
      'parts',
      'attachments',
    ])
    .where('call.conversation_id', '=', record.id)
    .where(sql<boolean>`call.outcome in ('sending', 'unconfirmed')`)
    .where('call.started_at', '<=', plus(at, CLOCK_SKEW_MS))
    // An echo follows its send closely, so of two with the same text it is the later one's.
    .orderBy('call.id', 'desc')
    .execute();
  const call = open.find((call) => {
    const part = call.parts?.[call.part_index];
    if (!part) return false;
    if (part.photoIndex === null)
      return content.attachments.length === 0 && part.text.trim() === content.text.trim();
    const kind = call.attachments[part.photoIndex]?.mime === PDF ? 'file' : 'photo';
    const isAtTheTime = Math.abs(+at - +call.started_at) <= FILE_ECHO_WITHIN_MS;
    return content.kind === kind && content.attachments.length === 1 && isAtTheTime;
  });
  if (!call) return false;
  const reply = await TrackedReply.load(changes, call);
  await reply.observe(call.id, { outcome: 'sent', at, externalId });
  await reply.settle();
  return true;
}
