import type { FastifyReply } from 'fastify';
import { badRequest } from './outcomes.ts';

export interface StoredFile {
  mime: string;
  bytes: Buffer;
}

/** Both channels take only JPEG and PNG, judged by content. */
export async function acceptedPhoto(bytes: Buffer, maxMegabytes: number): Promise<StoredFile> {
  if (bytes.length > maxMegabytes * 1_000_000) throw badRequest(`The photo is over ${maxMegabytes} MB.`);
  const { default: sharp } = await import('sharp');
  try {
    const { format, depth, space } = await sharp(bytes).metadata();
    const isEightBitColour = depth === 'uchar' && space === 'srgb';
    if (isEightBitColour && ['jpeg', 'png'].includes(format)) return { mime: `image/${format}`, bytes };
  } catch {
    // It is no image at all.
  }
  throw badRequest('The photo must be an 8-bit RGB JPEG or PNG.');
}

export function acceptedPdf(bytes: Buffer): StoredFile {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) throw badRequest('The document must be a PDF.');
  return { mime: 'application/pdf', bytes };
}

/** A client may send any file, but only a picture or a recording is served as what it claims to be. */
export function serveFile(reply: FastifyReply, file: StoredFile | undefined): FastifyReply {
  if (!file) return reply.code(404).send();
  const isInert = /^(image\/(jpeg|png|webp|gif)|audio\/\w+)$/.test(file.mime);
  return reply.type(isInert ? file.mime : 'application/octet-stream').send(file.bytes);
}
