import type { MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { FetchRequests } from '../media/fetcher.ts';
import type { ClientEvent } from './contact-keys.ts';
import { ContactMatcher } from './contact-matcher.ts';
import { EarlyEchoes } from './early-echoes.ts';
import { messageIdsIn, readKnown } from './known.ts';
import { MessageWriter } from './message-writer.ts';
import type { Routed } from './routing.ts';

/** How a transaction meets locks that others hold. */
export interface Patience {
  /** Otherwise it leaves out the events of a locked conversation. */
  waitsForConversations: boolean;
  /** For any lock. Null is the connection's own limit. */
  lockTimeout: string | null;
}

interface Outcome {
  /** The messages that parked updates may have been waiting for. */
  messageIds: (readonly [channelId: string, externalId: string])[];
  /** Events that were left out, by their locked conversation. */
  leftOut: Map<string, Routed<ClientEvent>[]>;
}

/** Stores client messages, echoes and changes of identity, in the order given. */
export async function storeClientEvents(
  changes: ChangeSet,
  events: Routed<ClientEvent>[],
  patience: Patience,
): Promise<Outcome> {
  const contacts = await ContactMatcher.open(changes, events, patience.waitsForConversations);
  const known = await readKnown(changes, events, patience.lockTimeout);
  const fetches = new FetchRequests(changes);
  const writer = new MessageWriter(changes, known.copies, fetches);
  const earlyEchoes = new EarlyEchoes(changes, known.echoes);
  const { messageIds, leftOut }: Outcome = { messageIds: [], leftOut: new Map() };
  const timeOf = ({ at }: MessageEvent): Date => cappedAt(changes.now, at);

  function noteIds(channelId: string, event: MessageEvent): void {
    for (const id of messageIdsIn(event)) messageIds.push([channelId, id]);
  }

  async function storeMessage({ channel, event }: Routed<MessageEvent>): Promise<void> {
    noteIds(channel.id, event);
    if (writer.isRepeat(channel.id, event)) return;
    const isEcho = event.type === 'echo';
    const conversation = isEcho
      ? contacts.find(channel, event.client, timeOf(event))
      : contacts.identify(channel, event.client, timeOf(event));
    if (!conversation || (isEcho && conversation.record.last_seq === 0))
      return earlyEchoes.keep(channel, event);

    const echoes = earlyEchoes.take(
      channel.id,
      (echo) => contacts.find(channel, echo.client, timeOf(echo)) === conversation,
    );
    for (const next of [...echoes, event].sort((a, b) => +timeOf(a) - +timeOf(b))) {
      if (next !== event) noteIds(channel.id, next);
      await writer.write(conversation, next);
    }
    if (fetches.refreshProfile(conversation)) contacts.markChanged(conversation.contact);
  }

  for (const routed of events) {
    if (known.erased.has(routed)) continue;
    const { channel, event } = routed;
    const lockedId = contacts.lockedByOthers(routed);
    if (lockedId) leftOut.set(lockedId, [...(leftOut.get(lockedId) ?? []), routed]);
    else if (event.type === 'identity') contacts.changeIdentity({ channel, event });
    else await storeMessage({ channel, event });
  }
  contacts.save();
  fetches.save();
  earlyEchoes.save();
  return { messageIds, leftOut };
}
