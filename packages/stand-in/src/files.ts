import { badRequest } from './outcomes.ts';
import type { StoredFile } from './simulation.ts';

export const MEGABYTE = 1_000_000;

/** Both channels take only JPEG and PNG, judged by content. */
export async function acceptedPhoto(bytes: Buffer, maxBytes: number): Promise<StoredFile> {
  if (bytes.length > maxBytes) throw badRequest(`The photo is over ${maxBytes / MEGABYTE} MB.`);
  const { default: sharp } = await import('sharp');
  try {
    const { format, depth, space } = await sharp(bytes).metadata();
    const isEightBitColour = depth === 'uchar' && space === 'srgb';
    if (isEightBitColour && (format === 'jpeg' || format === 'png'))
      return { mime: `image/${format}`, bytes };
  } catch {
    // It is no image at all.
  }
  throw badRequest('The photo must be an 8-bit RGB JPEG or PNG.');
}

export function acceptedPdf(bytes: Buffer): StoredFile {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) throw badRequest('The document must be a PDF.');
  return { mime: 'application/pdf', bytes };
}

export async function fetchFile(url: string, serverUrl: string): Promise<Buffer> {
  if (new URL(url).origin !== new URL(serverUrl).origin) {
    throw badRequest('The stand-in fetches files only from its own server.');
  }
  const response = await fetch(url, { redirect: 'error' });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw badRequest(`The file could not be fetched: HTTP ${response.status}.`);
  return bytes;
}

/** A client may send any file, but only a picture or a recording is served as what it claims to be. */
export function safeContentType(mime: string): string {
  return /^(image\/(jpeg|png|webp|gif)|audio\/\w+)$/.test(mime) ? mime : 'application/octet-stream';
}
