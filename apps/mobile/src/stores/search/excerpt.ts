export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Enough to make sense of the match, and few enough that it stays on the first line. */
const CHARACTERS_BEFORE_MATCH = 24;
const MAX_PARTS = 80;
const BETWEEN_WORDS = /([^\p{L}\p{M}\p{N}]+)/u;

const folded = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** A message from just before the first word that was searched for, with each such word marked. */
export function excerptOf(text: string, search: string): ExcerptPart[] {
  const wanted = folded(search).match(/[\p{L}\p{N}]+/gu) ?? [];
  const parts = text
    .replace(/\s+/g, ' ')
    .split(BETWEEN_WORDS)
    .map((part) => {
      const word = folded(part);
      const isMatch = wanted.some((one, index) =>
        index === wanted.length - 1 ? word.startsWith(one) : word === one,
      );
      return { text: part, isMatch };
    });
  let start = Math.max(
    0,
    parts.findIndex(({ isMatch }) => isMatch),
  );
  // Words and the gaps between them alternate.
  for (let room = CHARACTERS_BEFORE_MATCH; start > 0; start -= 2) {
    room -= (parts[start - 1]?.text.length ?? 0) + (parts[start - 2]?.text.length ?? 0);
    if (room < 0) break;
  }
  return [...(start > 0 ? [{ text: '…', isMatch: false }] : []), ...parts.slice(start, start + MAX_PARTS)];
}
