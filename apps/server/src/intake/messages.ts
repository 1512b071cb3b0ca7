import { sql } from 'kysely';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { channelRefs } from '../database/queries.ts';
import type { MessageRecord } from '../database/schema.ts';
import { DELETED } from '../delivery/message-updates.ts';
import { FetchRequests } from '../media/fetch-requests.ts';
import { type ClientEvent, ContactMatcher } from './contact-matcher.ts';
import { claimOwnEcho } from './own-echoes.ts';
import type { Routed } from './routing.ts';

/** Stores client messages, echoes and changes of identity, in the order given. */
export async function storeClientEvents(changes: ChangeSet, events: Routed<ClientEvent>[]): Promise<void> {
  const contacts = await ContactMatcher.open(changes, events);
  // Read under the conversations' locks, so that a copy arriving at another process is seen.
  const stored = await findStoredIds(changes, events);
  const fetches = new FetchRequests(changes);

  for (const { channel, event } of events) {
    if (event.type === 'identity') {
      contacts.changeIdentity({ channel, event });
      continue;
    }
    const key = `${channel.id} ${event.externalId}`;
    if (stored.has(key)) continue;
    stored.add(key);

    const at = cappedAt(changes.now, event.at);
    const isEcho = event.type === 'echo';
    const conversation = isEcho
      ? contacts.find(channel, event.client, at)
      : contacts.identify(channel, event.client, at);
    if (!conversation || (isEcho && conversation.record.last_seq === 0)) continue;
    if (isEcho && (await claimOwnEcho(changes, conversation, event))) continue;
    const corrected = event.corrects ? await findCorrected(changes, conversation, event.corrects) : undefined;
    // An edit counts only if it brings new text, and a delayed one never shows what was deleted since.
    if (corrected?.text === event.content.text) continue;
    const content = corrected?.kind === 'deleted' ? DELETED : event.content;

    const message = conversation.append({
      direction: isEcho ? 'out' : 'in',
      kind: content.kind,
      text: content.text,
      attachments: [],
      external_id: event.externalId,
      corrects: event.corrects,
      created_at: at,
      status: isEcho ? 'sent' : 'delivered',
    });
    message.attachments = content.attachments.map((incoming) => fetches.attachment(message, incoming));
    if (fetches.refreshProfile(conversation)) contacts.markChanged(conversation.contact);
  }
  contacts.save();
  fetches.save();
}

async function findStoredIds({ tx }: ChangeSet, events: Routed<ClientEvent>[]): Promise<Set<string>> {
  const wanted = events.flatMap(({ channel, event }) =>
    event.type === 'identity' ? [] : [[channel.id, event.externalId] as const],
  );
  const { rows } = await sql<{ channel_id: string; ref: string }>`
    select wanted.* from ${channelRefs(wanted)}
    where (select true from messages
      where channel_id = wanted.channel_id and external_id = wanted.ref and sent_by is null)`.execute(tx);
  return new Set(rows.map(({ channel_id, ref }) => `${channel_id} ${ref}`));
}

/** The latest stored version of the message that an edit corrects. */
async function findCorrected(
  { tx }: ChangeSet,
  { record, addedMessages }: LockedConversation,
  corrects: string,
): Promise<Pick<MessageRecord, 'kind' | 'text'> | undefined> {
  return (
    addedMessages.findLast((added) => added.corrects === corrects || added.external_id === corrects) ??
    (await tx
      .selectFrom('messages')
      .select(['kind', 'text'])
      .where('channel_id', '=', record.channel_id)
      .where(sql<boolean>`(corrects = ${corrects} or (external_id = ${corrects} and sent_by is null))`)
      .orderBy(sql`corrects is null`)
      .orderBy('seq', 'desc')
      .executeTakeFirst())
  );
}
