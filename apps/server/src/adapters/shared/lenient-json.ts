/** Readers for JSON in which any field may be missing, null or of another type. None throws. */
import { createHash } from 'node:crypto';
import { singleLine, storableText } from '@sales-chat/core';

export type Fields = Readonly<Record<string, unknown>>;

const NO_FIELDS: Fields = {};
const MAX_ID_BYTES = 1000;
const MAX_LABEL_LENGTH = 200;
const MAX_EMOJI_LENGTH = 32;
const MAX_URL_LENGTH = 8000;
const EARLIEST_TIME = Date.UTC(2010, 0);
const LATEST_TIME = Date.UTC(2100, 0);

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function fieldsOf(value: unknown): Fields {
  return isFields(value) ? value : NO_FIELDS;
}

/** A lone object counts as a list of one. */
export function itemsOf(value: unknown): Fields[] {
  return (Array.isArray(value) ? value : [value]).filter(isFields);
}

export function textOf(value: unknown): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? storableText(value).trim() : '';
}

export function labelOf(value: unknown, maxLength = MAX_LABEL_LENGTH): string | null {
  const line = singleLine(textOf(value));
  if (line.length <= maxLength) return line || null;
  return `${line.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function emojiOf(value: unknown): string | null {
  return labelOf(value, MAX_EMOJI_LENGTH);
}

export function joinLines(lines: unknown[], separator = '\n'): string {
  return [...new Set(lines.map(textOf))].filter(Boolean).join(separator);
}

export function hashedId(content: unknown): string {
  return `sha256:${createHash('sha256').update(JSON.stringify(content)).digest('hex')}`;
}

export function idOf(value: unknown): string | null {
  if (typeof value === 'number') return Number.isInteger(value) ? BigInt(value).toString() : null;
  if (typeof value !== 'string' || value.trim() === '') return null;
  return Buffer.byteLength(value) <= MAX_ID_BYTES && storableText(value) === value ? value : hashedId(value);
}

export function numberOf(value: unknown): number | null {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function isTrue(value: unknown): boolean {
  return value === true || value === 'true';
}

/** Epoch milliseconds, from either seconds or milliseconds. */
export function timeOf(value: unknown): number | null {
  const number = numberOf(value) ?? 0;
  const time = Math.floor(number < EARLIEST_TIME ? number * 1000 : number);
  return time >= EARLIEST_TIME && time < LATEST_TIME ? time : null;
}

export function webUrlOf(value: unknown): string | null {
  if (typeof value !== 'string' || value.length > MAX_URL_LENGTH || !URL.canParse(value)) return null;
  const url = new URL(value);
  return url.protocol === 'https:' || url.protocol === 'http:' ? url.href : null;
}

/** Whatever words a payload of an unknown kind seems to hold. */
export function wordsIn(payload: unknown): string {
  if (!isFields(payload)) return typeof payload === 'string' ? textOf(payload) : '';
  const { title, question, caption, text, body } = payload;
  return joinLines([title, question, caption, text, fieldsOf(text).body, body, fieldsOf(body).text]);
}

const WORD_KEYS =
  /^(title|subtitle|name|question|caption|text|body|description|emoji|response|options?|selected_options?)$/;
const MAX_DEPTH = 4;

/** For a kind that is not listed: the words and choices anywhere in its payload, in the order given. */
export function wordsWithin(payload: unknown): string {
  const collect = (value: unknown, isWords: boolean, depth: number): unknown[] => {
    if (typeof value !== 'object' || value === null) return isWords ? [value] : [];
    if (depth > MAX_DEPTH) return [];
    return Object.entries(value).flatMap(([key, child]) =>
      collect(child, Array.isArray(value) ? isWords : WORD_KEYS.test(key), depth + 1),
    );
  };
  return joinLines(collect(payload, typeof payload === 'string', 0));
}
