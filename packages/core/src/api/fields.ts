import { z } from 'zod';
import { countCharacters } from '../limits.ts';
import type { ErrorCode } from '../text/errors.ts';

/** Each validation message is an error code, which the server and the app's forms turn into text. */
export const failsWith = (error: ErrorCode): { error: ErrorCode } => ({ error });

export const timestamp = z.iso.datetime();

/** PostgreSQL stores neither U+0000 nor half of a surrogate pair. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (unit) =>
      unit.length === 2 ? unit : '\uFFFD',
    );
}

/** Pasting brings in spaces, line breaks and invisible marks. */
export const withoutBlanks = (text: string): string => text.replace(/[\s\p{Cf}]/gu, '');

/** Anything but spaces, controls, joiners, fillers and the blank Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Trimmed, and empty if its reader would see nothing. */
export const visibleText = (text: string): string => (VISIBLE_CHARACTER.test(text) ? text.trim() : '');

export function singleLine(text: string): string {
  return storableText(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function nameField(min: number, max: number, error: ErrorCode): z.ZodString {
  return z
    .string(failsWith(error))
    .overwrite(singleLine)
    .refine((name) => countCharacters(name) >= min && countCharacters(name) <= max, failsWith(error))
    .describe(`${min} to ${max} characters`);
}

/** Made by the app for each action, so that sending it again is safe. */
export const clientId = z.string().overwrite(storableText).min(1).max(200);

/** A `seq` or `version` that an action's author had on screen. */
export const seenPosition = z.int().nonnegative().nullish();

export const emailField = z
  .string(failsWith('invalid_email'))
  .overwrite((email) =>
    email
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .max(254, { ...failsWith('invalid_email'), abort: true })
  .regex(z.regexes.html5Email, failsWith('invalid_email'))
  .regex(/@.+\./, failsWith('invalid_email'));

/** In a query string, an empty value means unset. */
export function queryField<T extends z.ZodType>(schema: T): z.ZodPreprocess<z.ZodOptional<T>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional());
}

export const errorResponse = z.object({
  error: z.object({ code: z.string(), message: z.string(), detail: z.string().optional() }),
});
export type ErrorResponse = z.infer<typeof errorResponse>;
