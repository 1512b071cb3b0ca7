/** What a file is, by its content. The libraries are loaded on first use, to keep the start quick. */
import type { Attachment } from '@sales-chat/core';

export const PDF = 'application/pdf';
export const UNKNOWN_TYPE = 'application/octet-stream';

/** The kinds that are shown, played or opened by their type. Any other keeps the type that it came with. */
const SHOWN_TYPE = /^(image|audio|video)\/|^application\/pdf$/;
/** Names that players know better than those that the detection gives. */
const USUAL_NAMES: Record<string, string> = { 'audio/x-m4a': 'audio/mp4', 'image/apng': 'image/png' };

export async function detectType(file: string): Promise<string | null> {
  const { fileTypeFromFile } = await import('file-type');
  const mime = (await fileTypeFromFile(file).catch(() => undefined))?.mime.replace(/;.*/, '');
  return mime ? (USUAL_NAMES[mime] ?? mime) : null;
}

/** The type of a file that a channel called `claimed`, and its length if it is a recording. */
export async function describeDownload(
  file: string,
  claimed: string,
): Promise<Pick<Attachment, 'mime' | 'seconds'>> {
  const detected = await detectType(file);
  if (!detected || !SHOWN_TYPE.test(detected)) return { mime: claimed === PDF ? UNKNOWN_TYPE : claimed };
  if (!/^(audio|video)\//.test(detected)) return { mime: detected };

  const { parseFile } = await import('music-metadata');
  const format = await parseFile(file, { duration: true, skipCovers: true }).then(
    (metadata) => metadata.format,
    () => undefined,
  );
  // MP4 and WebM begin alike with and without a picture.
  const isSound = claimed.startsWith('audio/') && !format?.hasVideo;
  const seconds = Math.round((format?.duration ?? 0) * 10) / 10;
  return {
    mime: isSound ? detected.replace('video/', 'audio/') : detected,
    ...(seconds > 0 && Number.isFinite(seconds) && { seconds }),
  };
}
