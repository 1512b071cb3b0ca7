import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { ClientIdentity, IdentityChange } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { emptyConversation, type LockedConversation } from '../conversations/locked-conversation.ts';
import { toSettings } from '../conversations/queries.ts';
import { anyOf, channelRefs, insertAll, updateAll } from '../database/queries.ts';
import type { ContactKeyRecord, ContactRecord } from '../database/schema.ts';
import {
  type ClientEvent,
  inChannel,
  isNumberKey,
  keysNamedBy,
  keysOf,
  noticeKey,
  numberKey,
  userIdKey,
} from './contact-keys.ts';
import type { Routed, RoutedChannel } from './routing.ts';

/**
 * Matches one batch's clients to contacts. One person is one contact, whichever of their ids an event
 * carries.
 */
export class ContactMatcher {
  private readonly newContacts = new Set<ContactRecord>();
  private readonly changedContacts = new Set<ContactRecord>();
  private readonly newKeys = new Set<ContactKeyRecord>();
  private readonly changedKeys = new Set<ContactKeyRecord>();

  private constructor(
    private readonly changes: ChangeSet,
    private readonly keys: Map<string, ContactKeyRecord>,
    private readonly conversations: Map<string, LockedConversation>,
    private readonly skippedIds: Set<string>,
  ) {}

  /**
   * Locks the conversation of every client that the events name, in id order, or each that is free.
   */
  static async open(
    changes: ChangeSet,
    events: Routed<ClientEvent>[],
    waits: boolean,
  ): Promise<ContactMatcher> {
    const wanted = events.flatMap(({ channel, event }) =>
      keysNamedBy(event).map((key) => [channel.id, key] as const),
    );
    const known = sql`${channelRefs(wanted)} cross join lateral (
      select * from contact_keys where channel_id = wanted.channel_id and key = wanted.ref limit 1) k`;
    const named = await sql<{ contact_id: string }>`select distinct contact_id from ${known}`.execute(
      changes.tx,
    );
    const namedIds = named.rows.map(({ contact_id }) => contact_id);
    const held = await (waits
      ? changes.lockAll(namedIds)
      : changes.lockFree(sql`where id = ${anyOf(namedIds)}`));
    const conversations = new Map(held.map((locked) => [locked.record.id, locked]));
    const { rows } = await sql<ContactKeyRecord & { conversation_id: string | null }>`
      select k.*, (select id from conversations where id = k.contact_id) as conversation_id from ${known}`.execute(
      changes.tx,
    );
    const keys = rows.map(({ conversation_id, ...key }) => key);
    const skippedIds = new Set(
      rows.flatMap(({ conversation_id: id }) => (id && !conversations.has(id) ? id : [])),
    );
    const ids = [...new Set(keys.map(({ contact_id }) => contact_id))];

    // Contacts with no conversation yet: a change of number came before their first message.
    const idsWithoutMessages = ids.filter((id) => !conversations.has(id) && !skippedIds.has(id));
    if (idsWithoutMessages.length > 0) {
      const contacts = await changes.tx
        .selectFrom('contacts')
        .selectAll()
        .where('id', '=', anyOf(idsWithoutMessages))
        .execute();
      for (const contact of contacts) {
        const channel = events.find(({ channel }) => channel.id === contact.channel_id)?.channel;
        if (channel) conversations.set(contact.id, startConversation(changes, contact, channel));
      }
    }
    return new ContactMatcher(
      changes,
      new Map(keys.map((key) => [inChannel(key.channel_id, key.key), key])),
      conversations,
      skippedIds,
    );
  }

  /** The id of a conversation that this event needs, and that another transaction holds. */
  lockedByOthers({ channel, event }: Routed<ClientEvent>): string | undefined {
    if (this.skippedIds.size === 0) return undefined;
    const contactIds = keysNamedBy(event).map((key) => this.keys.get(inChannel(channel.id, key))?.contact_id);
    return contactIds.find((id) => id && this.skippedIds.has(id));
  }

  find(channel: RoutedChannel, client: ClientIdentity, at: Date): LockedConversation | undefined {
    for (const key of keysOf(client)) {
      const stored = this.keys.get(inChannel(channel.id, key));
      const conversation = stored && this.conversations.get(stored.contact_id);
      if (!conversation) continue;
      if (!isNumberKey(key) || !client.userId) return conversation;
      // A number that was given up is its old owner's only until then. Any other needs the ids to agree.
      if (stored.retired_at ? at <= stored.retired_at : !areOthers(client, conversation.contact))
        return conversation;
    }
    return undefined;
  }

  /** Finds or makes the client's conversation, and stores the details that the event gives. */
  identify(channel: RoutedChannel, client: ClientIdentity, at: Date): LockedConversation {
    const conversation = this.find(channel, client, at) ?? this.addContact(channel, at);
    this.updateContact(conversation, client, at);
    return conversation;
  }

  changeIdentity({ channel, event }: Routed<IdentityChange>): void {
    const { previous, current, externalId } = event;
    if (externalId && this.keys.has(inChannel(channel.id, noticeKey(externalId)))) return;
    const at = cappedAt(this.changes.now, event.at);
    const conversation = this.find(channel, previous, at) ?? this.identify(channel, current, at);
    if (externalId) this.assignKey(noticeKey(externalId), conversation.contact, at, null);
    // A delayed notice may name a number that has passed to someone else since.
    const successor = this.find(channel, current, at) ?? conversation;
    if (successor !== conversation && conversation.contact.identified_at > at) return;

    for (const key of keysOf(previous).filter((key) => !keysOf(current).includes(key))) {
      const holderId = this.keys.get(inChannel(channel.id, key))?.contact_id ?? conversation.contact.id;
      if (holderId === conversation.contact.id) this.assignKey(key, conversation.contact, at, at);
    }
    this.updateContact(conversation, current, at);

    // With no new number given, replies go by the user id: the old number may be someone else's by now.
    const { contact } = conversation;
    if (contact.phone && this.keys.get(inChannel(channel.id, numberKey(contact.phone)))?.retired_at) {
      this.changeContact(conversation, { phone: null });
    }
  }

  markChanged(contact: ContactRecord): void {
    if (!this.newContacts.has(contact)) this.changedContacts.add(contact);
  }

  save(): void {
    this.changes.statements.push(
      insertAll('contacts', [...this.newContacts]),
      updateAll('contacts', [...this.changedContacts]),
      // If another process adds the same key first, this insert fails, and the transaction runs again.
      insertAll('contact_keys', [...this.newKeys]),
      insertAll(
        'contact_keys',
        [...this.changedKeys],
        sql`on conflict (channel_id, key) do update set contact_id = excluded.contact_id,
          retired_at = excluded.retired_at, claimed_at = excluded.claimed_at`,
      ),
    );
  }

  private updateContact(conversation: LockedConversation, client: ClientIdentity, at: Date): void {
    const { contact } = conversation;
    // A delayed event may fill a gap, but not bring back an old name or number.
    const isCurrent = at >= contact.identified_at;
    for (const key of keysOf(client)) {
      if (isNumberKey(key)) this.claimNumber(key, contact, client, at);
      else if (isCurrent || !this.keys.has(inChannel(contact.channel_id, key)))
        this.assignKey(key, contact, at, null);
    }

    const userId = client.userId && this.holds(contact, userIdKey(client.userId)) ? client.userId : null;
    const phone = client.phone && this.holds(contact, numberKey(client.phone)) ? client.phone : null;
    // An id changes with its number. So under another id, neither counts if one of them is old, and the stored
    // number is left behind if the event has none.
    const hasOtherId = areOthers(client, contact);
    const hasOldIds = hasOtherId && (!isCurrent || !userId || phone !== client.phone);
    if (hasOtherId && !hasOldIds && !phone) this.changeContact(conversation, { phone: null });

    const ids = hasOldIds ? { channel_user_id: null, phone: null } : { channel_user_id: userId, phone };
    const given = { ...ids, name: client.name, username: client.username };
    const changed = Object.entries(given).filter(([column, value]) => {
      const stored = contact[column as keyof typeof given];
      return value !== null && value !== stored && (isCurrent || stored === null);
    });
    if (changed.length === 0) return;
    this.changeContact(conversation, {
      ...Object.fromEntries(changed),
      ...(isCurrent && { identified_at: at }),
    });
  }

  private changeContact(conversation: LockedConversation, columns: Partial<ContactRecord>): void {
    this.markChanged(Object.assign(conversation.contact, columns));
    if (!conversation.isNew) conversation.bumpVersion();
  }

  /** A number belongs to whoever used it last. Its earlier owner is then answered by their user id. */
  private claimNumber(key: string, contact: ContactRecord, client: ClientIdentity, at: Date): void {
    const stored = this.keys.get(inChannel(contact.channel_id, key));
    if (stored && at < (stored.claimed_at ?? contact.identified_at)) return;
    const earlier =
      stored?.contact_id === contact.id ? undefined : stored && this.conversations.get(stored.contact_id);
    this.assignKey(key, contact, at, null);
    const phone = earlier?.contact.phone;
    if (phone && numberKey(phone) === key && areOthers(client, earlier.contact)) {
      this.changeContact(earlier, { phone: null });
    }
  }

  private holds({ id, channel_id }: ContactRecord, key: string): boolean {
    const stored = this.keys.get(inChannel(channel_id, key));
    return stored?.contact_id === id && !stored.retired_at;
  }

  private assignKey(key: string, contact: ContactRecord, at: Date, retiredAt: Date | null): void {
    const { id: contact_id, channel_id, company_id } = contact;
    const stored = this.keys.get(inChannel(channel_id, key));
    if (!stored) {
      const added = { channel_id, company_id, key, contact_id, retired_at: retiredAt, claimed_at: at };
      this.keys.set(inChannel(channel_id, key), added);
      this.newKeys.add(added);
      return;
    }
    const isSettled = stored.contact_id === contact_id && !stored.retired_at && !retiredAt;
    if (isSettled || (stored.retired_at && at <= stored.retired_at)) return;
    Object.assign(stored, { contact_id, retired_at: retiredAt, claimed_at: at });
    if (!this.newKeys.has(stored)) this.changedKeys.add(stored);
  }

  private addContact(channel: RoutedChannel, at: Date): LockedConversation {
    const unknown = { channel_user_id: null, phone: null, name: null, username: null, avatar_url: null };
    const owner = { id: newId(), company_id: channel.company_id, channel_id: channel.id };
    const contact: ContactRecord = { ...owner, ...unknown, identified_at: at, looked_up_at: null };
    const conversation = startConversation(this.changes, contact, channel);
    this.newContacts.add(contact);
    this.conversations.set(contact.id, conversation);
    return conversation;
  }
}

/** Different user ids are different people, whatever number they share. */
function areOthers({ userId }: ClientIdentity, { channel_user_id }: ContactRecord): boolean {
  return userId !== null && channel_user_id !== null && userId !== channel_user_id;
}

function startConversation(
  changes: ChangeSet,
  contact: ContactRecord,
  channel: RoutedChannel,
): LockedConversation {
  const conversation = emptyConversation(contact, channel.type, toSettings(channel.company));
  changes.hold(conversation);
  return conversation;
}
