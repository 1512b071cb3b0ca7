import type { ReplyPart } from './adapter.ts';

interface TextLimit {
  max: number;
  measure(text: string): number;
}

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
/** Breakable spaces, and the punctuation of scripts that are written without any. */
const WORD_END = /[^\S\u00A0\u202F\uFEFF]$|[。、，！？]$/;

/** A grapheme is taken apart only if it could never fit. */
function* smallestPieces(text: string, limit: TextLimit): Generator<string> {
  for (const { segment } of graphemes.segment(text)) {
    if (limit.measure(segment) <= limit.max) yield segment;
    else yield* segment;
  }
}

/** The parts join up to the text again, less any that would be blank, which the channels refuse. */
export function splitText(text: string, limit: TextLimit): string[] {
  const parts: string[] = [];
  let words = '';
  let lastWord = '';
  let size = 0;

  for (const piece of limit.measure(text) <= limit.max ? [text] : smallestPieces(text, limit)) {
    size += limit.measure(piece);
    if (size > limit.max && words !== '') {
      parts.push(words);
      size -= limit.measure(words);
      words = '';
    }
    if (size > limit.max) {
      parts.push(lastWord);
      size = limit.measure(piece);
      lastWord = '';
    }
    lastWord += piece;
    if (WORD_END.test(piece)) {
      words += lastWord;
      lastWord = '';
    }
  }
  return [...parts, words + lastWord].filter((part) => part.trim() !== '');
}

/** Photos go first. Text that fits a caption goes with the last one; other text follows in its own calls. */
export function replyParts(
  text: string,
  photoCount: number,
  limits: { text: TextLimit; caption?: TextLimit },
): ReplyPart[] {
  const { caption } = limits;
  const isCaption = photoCount > 0 && caption !== undefined && caption.measure(text) <= caption.max;
  const photos = Array.from({ length: photoCount }, (_, photoIndex) => ({
    text: isCaption && photoIndex === photoCount - 1 ? text : '',
    photoIndex,
  }));
  if (isCaption) return photos;
  return [...photos, ...splitText(text, limits.text).map((part) => ({ text: part, photoIndex: null }))];
}
