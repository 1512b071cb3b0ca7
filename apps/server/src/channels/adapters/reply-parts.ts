import type { ReplyPart } from './adapter.ts';
import { splitText, type TextLimit } from './split.ts';

/** Photos go first. Text that fits a caption rides on the last one; other text follows in its own calls. */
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
