/** The ids and numbers by which a channel's clients are looked up. */
import type { ClientIdentity, IdentityChange, MessageEvent } from '../adapters/shared/events.ts';
import { phoneKey } from '../adapters/shared/phone.ts';

export type ClientEvent = MessageEvent | IdentityChange;

export const userIdKey = (userId: string): string => `id:${userId}`;
export const numberKey = (phone: string): string => `phone:${phoneKey(phone)}`;
/** Marks a change of id or number as done, and lets Erase find the notice's own id. */
export const noticeKey = (externalId: string): string => `notice:${externalId}`;
export const isNumberKey = (key: string): boolean => key.startsWith('phone:');

/** The channel's id comes first, as it is surer than a number, which can pass to someone else. */
export function keysOf({ userId, phone }: ClientIdentity): string[] {
  return [userId && userIdKey(userId), phone && numberKey(phone)].filter((key) => typeof key === 'string');
}

export function keysNamedBy(event: ClientEvent): string[] {
  if (event.type !== 'identity') return keysOf(event.client);
  const { previous, current, externalId } = event;
  return [...keysOf(previous), ...keysOf(current), ...(externalId ? [noticeKey(externalId)] : [])];
}

/** A key or a message id is unique only within its channel. */
export const inChannel = (channelId: string, ref: string): string => `${channelId} ${ref}`;
