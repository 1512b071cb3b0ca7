import type { ClientIdentity } from '../shared/events.ts';
import { fieldsOf, idOf, itemsOf, labelOf } from '../shared/lenient-json.ts';
import { phoneKey } from '../shared/phone.ts';

/** An address that is no phone number is taken for a user id, as it still tells one client from another. */
export function identityOf(address: unknown, userId: unknown): ClientIdentity | null {
  const given = idOf(address);
  const digits = given?.replace(/[\s+()-]/g, '') ?? '';
  const phone = /^\d{5,20}$/.test(digits) ? digits : null;
  const id = idOf(userId) ?? (phone ? null : given);
  return phone || id ? { userId: id, phone, name: null, username: null } : null;
}

export type FindClient = (address: unknown, userId: unknown) => ClientIdentity | null;

/** Completes the ids that a message carries from the `contacts[]` beside it. */
export function clientFinder(contacts: unknown): FindClient {
  const listed = itemsOf(contacts).flatMap((contact): ClientIdentity[] => {
    const identity = identityOf(contact.wa_id, contact.user_id);
    const { name, username } = fieldsOf(contact.profile);
    return identity ? [{ ...identity, name: labelOf(name), username: labelOf(username) }] : [];
  });
  const byUserId = new Map(listed.map((client) => [client.userId, client]));
  const byPhone = new Map(listed.map((client) => [client.phone && phoneKey(client.phone), client]));

  return (address, userId) => {
    const named = identityOf(address, userId);
    if (!named) return listed.length === 1 ? (listed[0] ?? null) : null;
    const match =
      (named.userId && byUserId.get(named.userId)) || (named.phone && byPhone.get(phoneKey(named.phone)));
    return match
      ? { ...match, userId: named.userId ?? match.userId, phone: named.phone ?? match.phone }
      : named;
  };
}
