import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { ClientIdentity, IdentityChange, MessageEvent } from '../adapters/shared/adapter.ts';
import { phoneKey } from '../adapters/shared/phone.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { emptyConversation, type LockedConversation } from '../conversations/locked-conversation.ts';
import { anyOf, channelRefs, insertAll, updateAll } from '../database/queries.ts';
import type { ChannelRecord, ContactKeyRecord, ContactRecord } from '../database/schema.ts';
import type { Routed } from './routing.ts';

export type ClientEvent = MessageEvent | IdentityChange;

const userIdKey = (userId: string): string => `id:${userId}`;
const numberKey = (phone: string): string => `phone:${phoneKey(phone)}`;

/** The channel's id comes first, as it is surer than a number, which can pass to someone else. */
function keysOf({ userId, phone }: ClientIdentity): string[] {
  return [userId && userIdKey(userId), phone && numberKey(phone)].filter((key) => typeof key === 'string');
}

const identitiesOf = (event: ClientEvent): ClientIdentity[] =>
  event.type === 'identity' ? [event.previous, event.current] : [event.client];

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
  ) {}

  /** Locks the conversation of every client that the events name, in id order. */
  static async open(changes: ChangeSet, events: Routed<ClientEvent>[]): Promise<ContactMatcher> {
    const wanted = events.flatMap(({ channel, event }) =>
      identitiesOf(event)
        .flatMap(keysOf)
        .map((key) => [channel.id, key] as const),
    );
    const { rows } = await sql<ContactKeyRecord & { locked_id: string | null }>`
      select known.*, locked.id as locked_id from (
        select k.* from ${channelRefs(wanted)} cross join lateral (
          select * from contact_keys where channel_id = wanted.channel_id and key = wanted.ref limit 1
        ) k order by contact_id
      ) known
      left join lateral (select id from conversations where id = known.contact_id for no key update) locked on true`.execute(
      changes.tx,
    );
    const keys = rows.map(({ locked_id, ...key }) => key);
    const lockedIds = rows.flatMap(({ locked_id }) => locked_id ?? []);
    const ids = [...new Set(keys.map(({ contact_id }) => contact_id))];
    const conversations = new Map(
      (await changes.readLocked(lockedIds)).map((locked) => [locked.record.id, locked]),
    );

    // Contacts with no conversation yet: a change of number came before their first message.
    const idsWithoutMessages = ids.filter((id) => !conversations.has(id));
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
      new Map(keys.map((key) => [`${key.channel_id} ${key.key}`, key])),
      conversations,
    );
  }

  find(channel: ChannelRecord, client: ClientIdentity, at: Date): LockedConversation | undefined {
    const known = keysOf(client).flatMap((key) => this.keys.get(`${channel.id} ${key}`) ?? []);
    // After a number was given up, someone who writes from it under an id of their own is a new person.
    const match = known.find(
      ({ key, retired_at }) => !(key.startsWith('phone:') && client.userId && retired_at && at > retired_at),
    );
    return match && this.conversations.get(match.contact_id);
  }

  /** Finds or makes the client's conversation, and stores the details that the event gives. */
  identify(channel: ChannelRecord, client: ClientIdentity, at: Date): LockedConversation {
    const conversation = this.find(channel, client, at) ?? this.addContact(channel, at);
    this.updateContact(conversation, client, at);
    return conversation;
  }

  changeIdentity({ channel, event: { previous, current, at: channelTime } }: Routed<IdentityChange>): void {
    const at = cappedAt(this.changes.now, channelTime);
    const conversation = this.find(channel, previous, at) ?? this.identify(channel, current, at);
    // A repeated notice may name a number that has passed to someone else since.
    const successor = this.find(channel, current, at) ?? conversation;
    if (successor !== conversation && conversation.contact.identified_at > at) return;

    for (const key of keysOf(previous).filter((key) => !keysOf(current).includes(key))) {
      this.assignKey(key, conversation.contact, at, at);
    }
    this.updateContact(conversation, current, at);

    // With no new number given, replies go by the user id: the old number may be someone else's by now.
    const { contact } = conversation;
    if (contact.phone && this.isRetired(contact, numberKey(contact.phone))) {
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
        sql`on conflict (channel_id, key) do update set contact_id = excluded.contact_id, retired_at = excluded.retired_at`,
      ),
    );
  }

  private updateContact(conversation: LockedConversation, client: ClientIdentity, at: Date): void {
    const { contact } = conversation;
    // A delayed event may fill a gap, but not bring back an old name or number.
    const isCurrent = at >= contact.identified_at;
    for (const key of keysOf(client)) {
      if (isCurrent || !this.keys.has(`${contact.channel_id} ${key}`)) this.assignKey(key, contact, at, null);
    }

    const given = {
      channel_user_id:
        client.userId && this.isRetired(contact, userIdKey(client.userId)) ? null : client.userId,
      phone: client.phone && this.isRetired(contact, numberKey(client.phone)) ? null : client.phone,
      name: client.name,
      username: client.username,
    };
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

  private isRetired({ channel_id }: ContactRecord, key: string): boolean {
    return Boolean(this.keys.get(`${channel_id} ${key}`)?.retired_at);
  }

  private assignKey(key: string, contact: ContactRecord, at: Date, retiredAt: Date | null): void {
    const { id: contact_id, channel_id, company_id } = contact;
    const stored = this.keys.get(`${channel_id} ${key}`);
    if (!stored) {
      const added = { channel_id, company_id, key, contact_id, retired_at: retiredAt };
      this.keys.set(`${channel_id} ${key}`, added);
      this.newKeys.add(added);
      return;
    }
    const isSettled = stored.contact_id === contact_id && !stored.retired_at && !retiredAt;
    if (isSettled || (stored.retired_at && at <= stored.retired_at)) return;
    Object.assign(stored, { contact_id, retired_at: retiredAt });
    if (!this.newKeys.has(stored)) this.changedKeys.add(stored);
  }

  private addContact(channel: ChannelRecord, at: Date): LockedConversation {
    const unknown = { channel_user_id: null, phone: null, name: null, username: null, avatar_url: null };
    const owner = { id: newId(), company_id: channel.company_id, channel_id: channel.id };
    const contact: ContactRecord = { ...owner, ...unknown, identified_at: at, looked_up_at: null };
    const conversation = startConversation(this.changes, contact, channel);
    this.newContacts.add(contact);
    this.conversations.set(contact.id, conversation);
    return conversation;
  }
}

function startConversation(
  changes: ChangeSet,
  contact: ContactRecord,
  channel: ChannelRecord,
): LockedConversation {
  const conversation = emptyConversation(contact, channel.type);
  changes.hold(conversation);
  return conversation;
}
