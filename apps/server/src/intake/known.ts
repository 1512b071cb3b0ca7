import { sql } from 'kysely';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf, channelRefs } from '../database/queries.ts';
import type { EarlyEchoRecord, MessageRecord } from '../database/schema.ts';
import { erasedMessageHash } from '../erasure/erase.ts';
import { type ClientEvent, inChannel, keysNamedBy } from './contact-keys.ts';
import type { Routed } from './routing.ts';

/** How much of a message is stored. */
export interface StoredCopy extends Pick<MessageRecord, 'id' | 'conversation_id' | 'kind'> {
  hasText: boolean;
  hasFiles: boolean;
}

export type KeptEcho = Pick<EarlyEchoRecord, 'channel_id' | 'event'>;

interface Known {
  /** By `inChannel` of the channel's id for the message. */
  copies: Map<string, StoredCopy>;
  echoes: KeptEcho[];
  /** Events that an erased client's webhook brings again. */
  erased: Set<Routed<ClientEvent>>;
}

/** The event's own id, and that of the message which it corrects. */
export function messageIdsIn(event: ClientEvent): string[] {
  return [event.externalId, event.type === 'identity' ? null : event.corrects].filter((id) => id !== null);
}

/**
 * What is stored already of these events and their clients, in one round trip. Call it under the
 * conversations' locks, so that a copy arriving at another process is seen. `lockTimeout` shortens the rest of
 * the transaction's waits.
 */
export async function readKnown(
  { tx, context }: ChangeSet,
  events: Routed<ClientEvent>[],
  lockTimeout: string | null,
): Promise<Known> {
  const ids = events.flatMap(({ channel, event }) =>
    event.externalId ? [[channel.id, event.externalId] as const] : [],
  );
  const hashes = events.map(({ channel, event }) =>
    messageIdsIn(event).map((id) => erasedMessageHash(context.vault, channel.id, id)),
  );
  const clientKeys = events.flatMap(({ channel, event }) =>
    keysNamedBy(event).map((key) => inChannel(channel.id, key)),
  );
  const { rows } = await sql<{
    copies: (StoredCopy & { channel_id: string; ref: string })[] | null;
    echoes: KeptEcho[] | null;
    erased: string[];
  }>`select
    (select json_agg(copy) from (
      select wanted.*, stored.* from ${channelRefs(ids)} cross join lateral (
        select id, conversation_id, kind, text <> '' as "hasText", attachments <> '[]' as "hasFiles" from messages
        where channel_id = wanted.channel_id and external_id = wanted.ref and sent_by is null limit 1
      ) stored
    ) copy) as copies,
    (select json_agg(echo) from (
      select channel_id, event from early_echoes where client_keys && ${clientKeys}::text[]
    ) echo) as echoes,
    array(select hash from erased_messages where hash = ${anyOf(hashes.flat())}) as erased,
    set_config('lock_timeout', coalesce(${lockTimeout}, current_setting('lock_timeout')), true)`.execute(tx);
  const erased = new Set(rows[0]?.erased);
  return {
    erased: new Set(events.filter((_, index) => hashes[index]?.some((hash) => erased.has(hash)))),
    copies: new Map(rows[0]?.copies?.map((copy) => [inChannel(copy.channel_id, copy.ref), copy])),
    echoes: rows[0]?.echoes ?? [],
  };
}

export function copyOf({ id, conversation_id, kind, text, attachments }: MessageRecord): StoredCopy {
  return { id, conversation_id, kind, hasText: text !== '', hasFiles: attachments.length > 0 };
}
