import { z } from 'zod';
import { countCharacters } from '../limits.ts';
import { singleLine, visibleText } from './fields.ts';

export const template = z.object({
  name: z.string(),
  language: z.string(),
  category: z.string(),
  text: z.string().describe('With {{key}} where each value goes.'),
  parameters: z.array(z.object({ key: z.string() })),
  sections: z
    .array(z.object({ text: z.string(), maxCharacters: z.int() }))
    .describe('The parts of the text, and how long each may be with its values in.'),
});
export type Template = z.infer<typeof template>;

export const templateList = z.object({ items: z.array(template) });

export const templateChoice = z.object({
  name: z.string().max(512),
  language: z.string().max(32),
  values: z.record(z.string().max(128), z.string().max(4096)).default({}).describe('By key.'),
});
export type TemplateChoice = z.infer<typeof templateChoice>;

/** As it is sent. Empty if it is missing. */
export function templateValue(values: Record<string, string>, key: string): string {
  return Object.hasOwn(values, key) ? visibleText(singleLine(values[key] ?? '')) : '';
}

/** The text as the client will read it. A value that is still missing keeps its {{key}}, or gets `blank`'s words. */
export function fillTemplate(
  text: string,
  values: Record<string, string>,
  blank = (key: string): string => `{{${key}}}`,
): string {
  return text.replace(/\{\{([\w.]+)\}\}/g, (_slot, key: string) => templateValue(values, key) || blank(key));
}

/** Why the channel would refuse this value, if it would. */
export function templateValueProblem(
  { sections }: Pick<Template, 'sections'>,
  values: Record<string, string>,
  key: string,
): 'template_value_missing' | 'template_too_long' | undefined {
  if (!templateValue(values, key)) return 'template_value_missing';
  const isTooLong = sections.some(
    ({ text, maxCharacters }) =>
      text.includes(`{{${key}}}`) && countCharacters(fillTemplate(text, values)) > maxCharacters,
  );
  return isTooLong ? 'template_too_long' : undefined;
}
