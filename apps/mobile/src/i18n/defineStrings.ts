import type { Translated } from '@sales-chat/core';

/** English gives the table its shape, so a string that another language lacks fails the type check. */
export function defineStrings<Table>(tables: { en: Table } & Translated<NoInfer<Table>>): Translated<Table> {
  return tables;
}

/** English and Spanish both have one form for 1 and another for the rest. */
export function plural(count: number, one: string, other: string): string {
  return `${count} ${count === 1 ? one : other}`;
}
