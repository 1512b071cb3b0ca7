import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { ClientIdentity, IdentityChange, MessageEvent } from '../adapters/shared/events.ts';
import { phoneKey } from '../adapters/shared/phone.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { emptyConversation, type LockedConversation } from '../conversations/locked-conversation.ts';
import { toSettings } from '../conversations/queries.ts';
import { insertAll, updateAll } from '../database/queries.ts';
import type { ContactKeyRecord, ContactRecord } from '../database/schema.ts';
import type { RoutedChannel } from './routing.ts';

export type ClientEvent = MessageEvent | IdentityChange;

// A channel's clients are looked up by these keys.
const userIdKey = (userId: string): string => `id:${userId}`;
const numberKey = (phone: string): string => `phone:${phoneKey(phone)}`;
/** Marks a change of id or number as done, and lets Erase find the notice's own id. */
const noticeKey = (externalId: string): string => `notice:${externalId}`;
const isNumberKey = (key: string): boolean => key.startsWith('phone:');

/** The channel's id comes first, as it is surer than a number, which can pass to someone else. */
export function keysOf({ userId, phone }: ClientIdentity): string[] {
  return [userId && userIdKey(userId), phone && numberKey(phone)].filter((key) => typeof key === 'string');
}

export function keysNamedBy(event: ClientEvent): string[] {
  if (event.type !== 'identity') return keysOf(event.client);
  const { previous, current, externalId } = event;
  return [...keysOf(previous), ...keysOf(current), ...(externalId ? [noticeKey(externalId)] : [])];
}

/** Matches one batch's clients to contacts. One person is one contact, whichever of their ids an event carries. */
export class ContactMatcher {
  private readonly newContacts = new Set<ContactRecord>();
  private readonly changedContacts = new Set<ContactRecord>();
  private readonly newKeys = new Set<ContactKeyRecord>();
  private readonly changedKeys = new Set<ContactKeyRecord>();
  private readonly keys = new Map<string, ContactKeyRecord>();
  private readonly conversations = new Map<string, LockedConversation>();
  private readonly idsLockedByOthers = new Set<string | undefined>();

  private constructor(
    readonly changes: ChangeSet,
    readonly channel: RoutedChannel,
  ) {}

  /** Locks the conversations of the clients that the events name. It passes over those that others have locked. */
  static async lock(
    changes: ChangeSet,
    channel: RoutedChannel,
    events: ClientEvent[],
  ): Promise<ContactMatcher> {
    // One look-up for each key. With `= any`, PostgreSQL may read all of the channel's keys.
    const named = sql`unnest(${events.flatMap(keysNamedBy)}::text[]) wanted cross join lateral (
      select * from contact_keys where channel_id = ${channel.id} and key = wanted limit 1) k`;
    const matcher = new ContactMatcher(changes, channel);
    for (const conversation of await changes.lockFree(
      sql`where id = any (array(select contact_id from ${named}))`,
    ))
      matcher.conversations.set(conversation.record.id, conversation);

    const { rows } = await sql<ContactKeyRecord & { has_conversation: true | null }>`
      select k.*, (select true from conversations where id = k.contact_id) as has_conversation
      from ${named}`.execute(changes.tx);
    for (const { has_conversation, ...key } of rows) {
      matcher.keys.set(key.key, key);
      if (matcher.conversations.has(key.contact_id)) continue;
      if (has_conversation) matcher.idsLockedByOthers.add(key.contact_id);
      else await matcher.readContactWithoutMessages(key.contact_id);
    }
    return matcher;
  }

  /** The id of a conversation that this event needs, and that another transaction holds. */
  lockedByOthers(event: ClientEvent): string | undefined {
    const contactIds = keysNamedBy(event).map((key) => this.keys.get(key)?.contact_id);
    return contactIds.find((id) => this.idsLockedByOthers.has(id));
  }

  find(client: ClientIdentity, at: Date): LockedConversation | undefined {
    for (const key of keysOf(client)) {
      const stored = this.keys.get(key);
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
  identify(client: ClientIdentity, at: Date): LockedConversation {
    const conversation = this.find(client, at) ?? this.addContact(at);
    this.updateContact(conversation, client, at);
    return conversation;
  }

  changeIdentity({ previous, current, externalId, at: channelTime }: IdentityChange): void {
    if (externalId && this.keys.has(noticeKey(externalId))) return;
    const at = cappedAt(this.changes.now, channelTime);
    const conversation = this.find(previous, at) ?? this.identify(current, at);
    if (externalId) this.assignKey(noticeKey(externalId), conversation.contact, at, null);
    // A delayed notice may name a number that has passed to someone else since.
    const successor = this.find(current, at) ?? conversation;
    if (successor !== conversation && conversation.contact.identified_at > at) return;

    for (const key of keysOf(previous).filter((key) => !keysOf(current).includes(key))) {
      const holderId = this.keys.get(key)?.contact_id ?? conversation.contact.id;
      if (holderId === conversation.contact.id) this.assignKey(key, conversation.contact, at, at);
    }
    this.updateContact(conversation, current, at);

    // With no new number given, replies go by the user id: the old number may be someone else's by now.
    const { contact } = conversation;
    if (contact.phone && this.keys.get(numberKey(contact.phone))?.retired_at) {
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
      else if (isCurrent || !this.keys.has(key)) this.assignKey(key, contact, at, null);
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
    const stored = this.keys.get(key);
    if (stored && at < (stored.claimed_at ?? contact.identified_at)) return;
    const earlier =
      stored?.contact_id === contact.id ? undefined : stored && this.conversations.get(stored.contact_id);
    this.assignKey(key, contact, at, null);
    const phone = earlier?.contact.phone;
    if (phone && numberKey(phone) === key && areOthers(client, earlier.contact)) {
      this.changeContact(earlier, { phone: null });
    }
  }

  private holds({ id }: ContactRecord, key: string): boolean {
    const stored = this.keys.get(key);
    return stored?.contact_id === id && !stored.retired_at;
  }

  private assignKey(key: string, contact: ContactRecord, at: Date, retiredAt: Date | null): void {
    const { id: contact_id, channel_id, company_id } = contact;
    const stored = this.keys.get(key);
    if (!stored) {
      const added = { channel_id, company_id, key, contact_id, retired_at: retiredAt, claimed_at: at };
      this.keys.set(key, added);
      this.newKeys.add(added);
      return;
    }
    const isSettled = stored.contact_id === contact_id && !stored.retired_at && !retiredAt;
    if (isSettled || (stored.retired_at && at <= stored.retired_at)) return;
    Object.assign(stored, { contact_id, retired_at: retiredAt, claimed_at: at });
    if (!this.newKeys.has(stored)) this.changedKeys.add(stored);
  }

  private addContact(at: Date): LockedConversation {
    const unknown = { channel_user_id: null, phone: null, name: null, username: null, avatar_url: null };
    const owner = { id: newId(), company_id: this.channel.company_id, channel_id: this.channel.id };
    const contact: ContactRecord = { ...owner, ...unknown, identified_at: at, looked_up_at: null };
    this.newContacts.add(contact);
    return this.startConversation(contact);
  }

  /** A contact has no conversation yet if a change of number came before their first message. */
  private async readContactWithoutMessages(id: string): Promise<void> {
    const contact = await this.changes.tx
      .selectFrom('contacts')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (contact) this.startConversation(contact);
  }

  private startConversation(contact: ContactRecord): LockedConversation {
    const conversation = emptyConversation(contact, this.channel.type, toSettings(this.channel.company));
    this.changes.hold(conversation);
    this.conversations.set(contact.id, conversation);
    return conversation;
  }
}

/** Different user ids are different people, whatever number they share. */
function areOthers({ userId }: ClientIdentity, { channel_user_id }: ContactRecord): boolean {
  return userId !== null && channel_user_id !== null && userId !== channel_user_id;
}
