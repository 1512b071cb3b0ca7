import { z } from 'zod';
import { singleLine } from './fields.ts';

export const template = z.object({
  name: z.string(),
  language: z.string(),
  category: z.string(),
  text: z.string().describe('With {{key}} where each value goes.'),
  parameters: z.array(z.object({ key: z.string() })),
});
export type Template = z.infer<typeof template>;

export const templateList = z.object({ items: z.array(template) });

export const templateChoice = z.object({
  name: z.string().max(512),
  language: z.string().max(32),
  values: z.record(z.string().max(128), z.string().max(4096)).default({}).describe('By key.'),
});
export type TemplateChoice = z.infer<typeof templateChoice>;

/** The text as the client will read it. A value that is still missing keeps its {{key}}. */
export function fillTemplate(text: string, values: Record<string, string>): string {
  return text.replace(
    /\{\{([\w.]+)\}\}/g,
    (slot, key: string) => (Object.hasOwn(values, key) && singleLine(values[key] ?? '')) || slot,
  );
}
