import { singleLine } from '../api/fields.ts';

/** The text as the client will read it. A value that is still missing keeps its {{key}}. */
export function fillTemplate(text: string, values: Record<string, string>): string {
  return text.replace(
    /\{\{([\w.]+)\}\}/g,
    (slot, key: string) => (Object.hasOwn(values, key) && singleLine(values[key] ?? '')) || slot,
  );
}
