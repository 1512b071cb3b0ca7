import { sql } from 'kysely';
import type { MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf } from '../database/queries.ts';
import { erasedMessageHash } from '../erasure/erase.ts';
import { FetchRequests } from '../media/fetcher.ts';
import { type ClientEvent, ContactMatcher, keysNamedBy } from './contact-matcher.ts';
import { EarlyEchoes, echoKeys } from './early-echoes.ts';
import { MessageWriter, type StoredCopy } from './message-writer.ts';
import type { RoutedChannel } from './routing.ts';

interface Outcome {
  /** The messages that parked updates may have been waiting for. */
  messageIds: (readonly [channelId: string, externalId: string])[];
  /** The events that were left out, each with the conversation that another transaction has locked. */
  locked: Map<ClientEvent, string>;
}

/** Stores one channel's client messages, echoes and changes of identity, in the order given. */
export async function storeClientEvents(
  changes: ChangeSet,
  channel: RoutedChannel,
  events: ClientEvent[],
): Promise<Outcome> {
  const contacts = await ContactMatcher.lock(changes, channel, events);
  const known = await readKnown(contacts, events);
  const fetches = new FetchRequests(changes);
  const writer = new MessageWriter(changes, known.copies, fetches);
  const earlyEchoes = new EarlyEchoes(changes, channel, known.echoes);
  const { messageIds, locked }: Outcome = { messageIds: [], locked: new Map() };
  const timeOf = ({ at }: MessageEvent): Date => cappedAt(changes.now, at);

  function noteIds(event: MessageEvent): void {
    for (const id of messageIdsIn(event)) messageIds.push([channel.id, id]);
  }

  async function storeMessage(event: MessageEvent): Promise<void> {
    noteIds(event);
    if (writer.isRepeat(event)) return;
    const isEcho = event.type === 'echo';
    const conversation = isEcho
      ? contacts.find(event.client, timeOf(event))
      : contacts.identify(event.client, timeOf(event));
    if (!conversation || (isEcho && conversation.record.last_seq === 0)) return earlyEchoes.keep(event);

    const echoes = earlyEchoes.take((echo) => contacts.find(echo.client, timeOf(echo)) === conversation);
    echoes.forEach(noteIds);
    for (const next of [...echoes, event].sort((a, b) => +timeOf(a) - +timeOf(b)))
      await writer.write(conversation, next);
    if (fetches.refreshProfile(conversation)) contacts.markChanged(conversation.contact);
  }

  for (const event of events) {
    if (known.erased.has(event)) continue;
    const lockedId = contacts.lockedByOthers(event);
    if (lockedId) locked.set(event, lockedId);
    else if (event.type === 'identity') contacts.changeIdentity(event);
    else await storeMessage(event);
  }
  contacts.save();
  fetches.save();
  earlyEchoes.save();
  return { messageIds, locked };
}

/** The event's own id, and that of the message which it corrects. */
function messageIdsIn(event: ClientEvent): string[] {
  return [event.externalId, event.type === 'identity' ? null : event.corrects].filter((id) => id !== null);
}

interface Known {
  /** By the channel's id for the message. */
  copies: Map<string, StoredCopy>;
  echoes: MessageEvent[];
  /** Events that an erased client's webhook brings again. */
  erased: Set<ClientEvent>;
}

/**
 * What is stored already of these events. It takes the matcher because that holds the conversations' locks, and
 * only under those is a copy that arrived at another process sure to be seen.
 */
async function readKnown({ changes, channel }: ContactMatcher, events: ClientEvent[]): Promise<Known> {
  const ids = events.flatMap(({ externalId }) => externalId ?? []);
  const hashes = events.map((event) =>
    messageIdsIn(event).map((id) => erasedMessageHash(changes.context.vault, channel.id, id)),
  );
  const clientKeys = echoKeys(channel, events.flatMap(keysNamedBy));
  const { rows } = await sql<{
    copies: Record<string, StoredCopy> | null;
    echoes: MessageEvent[] | null;
    erased: string[];
  }>`
    select
      (select json_object_agg(wanted, stored) from unnest(${ids}::text[]) wanted cross join lateral (
        select id, conversation_id, kind, text <> '' as "hasText", attachments <> '[]' as "hasFiles" from messages
        where channel_id = ${channel.id} and external_id = wanted and sent_by is null limit 1
      ) stored) as copies,
      (select json_agg(event) from early_echoes where client_keys && ${clientKeys}::text[]) as echoes,
      array(select hash from erased_messages where hash = ${anyOf(hashes.flat())}) as erased`.execute(
    changes.tx,
  );
  const erased = new Set(rows[0]?.erased);
  return {
    copies: new Map(Object.entries(rows[0]?.copies ?? {})),
    echoes: rows[0]?.echoes ?? [],
    erased: new Set(events.filter((_, index) => hashes[index]?.some((hash) => erased.has(hash)))),
  };
}
