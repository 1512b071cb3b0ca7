import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { MINUTE } from '@sales-chat/core';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import { hasErrorCode, Refusal } from '../common/errors.ts';

const MAX_PIXELS = 100_000_000;
/** A decoder holds whole rows, so a very wide picture takes much memory whatever its height. */
const MAX_WIDTH = 16_384;
const MAX_HEIGHT = 65_500;
/** Enough for a progressive JPEG from a 50-megapixel camera. */
const MAX_DECODED_BYTES = 160_000_000;
/** The smaller of the two channels' limits, so that one stored file serves both. */
const MAX_SENT_BYTES = 5_000_000;
const LONGEST_SIDES = [4096, 2560, 1600, 1024] as const;
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);

/** An exit code that Node does not use itself. */
const UNREADABLE = 65;

type Format = 'png' | 'jpeg';

function notAPhoto(): never {
  throw new Refusal('not_a_photo');
}

/** What must be in memory at once. A plain JPEG or PNG is read in strips, and so needs next to nothing. */
function decodedBytes({ format, width, height, channels, depth, ...image }: Metadata): number {
  const pixels = width * height;
  if (format === 'webp' || format === 'gif') return pixels * 8;
  if (!image.isProgressive) return 0;
  if (format === 'png') return pixels * channels * (depth === 'ushort' ? 2 : 1);
  return pixels * 2 * (image.chromaSubsampling === '4:2:0' && channels === 3 ? 1.5 : channels);
}

/** A long screenshot may run past `side`, so that its text stays readable, but gets no more pixels in all. */
function longestSideFor({ width, height }: Metadata, side: number): number {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const readable = Math.min(side / 3 / short, side / Math.sqrt(width * height));
  return Math.max(side, Math.round(long * readable));
}

/** Judges an upload by its content, and re-encodes it within the channels' limits. */
export async function preparePhoto(file: string): Promise<{ bytes: Buffer; mime: string }> {
  // Loaded on first use: it is the server's slowest import.
  const { default: sharp } = await import('sharp');
  // Its cache would keep the file open.
  sharp.cache(false);
  const image = await sharp(file, { limitInputPixels: false }).metadata().catch(notAPhoto);
  const { format, width, height } = image;
  if (!FORMATS.has(format)) notAPhoto();
  const isTooLarge = width * height > MAX_PIXELS || width > MAX_WIDTH || height > MAX_HEIGHT;
  if (isTooLarge || decodedBytes(image) > MAX_DECODED_BYTES) throw new Refusal('photo_too_many_pixels');

  // A PNG is usually a screenshot, which JPEG would blur. If it is too large as PNG, it becomes a JPEG.
  const attempts = LONGEST_SIDES.map((side): [Format, number] => ['jpeg', side]);
  if (format === 'png') attempts.unshift(['png', LONGEST_SIDES[0]]);
  for (const [as, side] of attempts) {
    const bytes = await encodePhoto(file, as, longestSideFor(image, side));
    if (bytes) return { bytes, mime: `image/${as}` };
  }
  throw new Refusal('photo_too_large');
}

/**
 * Each photo is re-encoded in a process of its own. In a process that lives on, the allocator keeps what each
 * large photo took, and a dozen add up to a gigabyte. It is a string, so that it survives bundling.
 */
const PROGRAM = `
const [sharpPath, file, format, side] = process.argv.slice(1);
const sharp = require(sharpPath);
sharp.cache(false);
sharp(file, { failOn: 'error', autoOrient: true })
  .resize(Number(side), Number(side), { fit: 'inside', withoutEnlargement: true })
  .flatten({ background: 'white' })
  .toColourspace('srgb')
  .toFormat(format, format === 'jpeg' ? { quality: 85 } : {})
  .toBuffer()
  .then(
    (bytes) => process.stdout.write(bytes.length > ${MAX_SENT_BYTES} ? '' : bytes),
    () => process.exit(${UNREADABLE}),
  );`;

const oneAtATime = pLimit(1);

/** Upright, on white, and with no metadata. Null if it is too large to send. */
async function encodePhoto(file: string, format: Format, longestSide: number): Promise<Buffer | null> {
  const sharpPath = createRequire(import.meta.url).resolve('sharp');
  const args = ['-e', PROGRAM, sharpPath, file, format, `${longestSide}`];
  const options = { encoding: 'buffer', maxBuffer: MAX_SENT_BYTES, timeout: MINUTE } as const;
  try {
    const { stdout } = await oneAtATime(() => promisify(execFile)(process.execPath, args, options));
    return stdout.length > 0 ? stdout : null;
  } catch (error) {
    throw hasErrorCode(error, `${UNREADABLE}`) ? new Refusal('not_a_photo') : error;
  }
}
