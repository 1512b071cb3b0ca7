/**
 * Re-encodes a photo in a process of its own, one at a time. In a process that lives on, the allocator keeps
 * what each large photo took, and a dozen of them add up to a gigabyte.
 */
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { MINUTE } from '@sales-chat/core';
import pLimit from 'p-limit';
import { hasErrorCode, Refusal } from '../common/errors.ts';

/** An exit code that Node does not use itself. */
const UNREADABLE = 65;

/** A string, so that it needs no file beside the bundled server. */
const PROGRAM = `
const [sharpPath, file, format, side, maxBytes] = process.argv.slice(1);
const sharp = require(sharpPath);
sharp.cache(false);
sharp(file, { failOn: 'error', autoOrient: true })
  .resize(Number(side), Number(side), { fit: 'inside', withoutEnlargement: true })
  .flatten({ background: 'white' })
  .toColourspace('srgb')
  .toFormat(format, format === 'jpeg' ? { quality: 85 } : {})
  .toBuffer()
  .then(
    (bytes) => process.stdout.write(bytes.length > Number(maxBytes) ? '' : bytes),
    () => process.exit(${UNREADABLE}),
  );`;

const oneAtATime = pLimit(1);

/** Upright, on white, and with no metadata. Null if that takes more than `maxBytes`. */
export async function encodePhoto(
  file: string,
  { format, longestSide, maxBytes }: { format: 'png' | 'jpeg'; longestSide: number; maxBytes: number },
): Promise<Buffer | null> {
  const sharpPath = createRequire(import.meta.url).resolve('sharp');
  const args = ['-e', PROGRAM, sharpPath, file, format, `${longestSide}`, `${maxBytes}`];
  const options = { encoding: 'buffer', maxBuffer: maxBytes, timeout: MINUTE } as const;
  try {
    const { stdout } = await oneAtATime(() => promisify(execFile)(process.execPath, args, options));
    return stdout.length > 0 ? stdout : null;
  } catch (error) {
    throw hasErrorCode(error, `${UNREADABLE}`) ? new Refusal('not_a_photo') : error;
  }
}
