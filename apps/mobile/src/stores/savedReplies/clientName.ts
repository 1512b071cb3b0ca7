import type { Contact } from '@sales-chat/core';

/** Null for a client known only by a number, a username or the server's "Client 1234". */
export function nameToGreet({ name, username, externalId }: Contact): string | null {
  const isStandIn = name === `@${username}` || name === `Client ${externalId.slice(-4)}`;
  return isStandIn || !/\p{L}/u.test(name) ? null : name;
}

/** With no name to use, the slot goes with its comma: "Thanks, {name}!" becomes "Thanks!". */
export function fillInName(text: string, contact: Contact): string {
  const name = nameToGreet(contact);
  if (name) return text.replace(/\{name\}/gi, () => name);
  return text
    .replace(
      /(^|[.!?] +)([¡¿]?)\{name\}[,:!.]? *([¡¿]?.?)/gim,
      (_slot, before: string, _opening, next: string) => before + next.toUpperCase(),
    )
    .replace(/,? ?\{name\}/gi, '');
}
