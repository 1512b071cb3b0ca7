import { Refusal } from '../common/errors.ts';

const MAX_PIXELS = 100_000_000;
/** The smaller of the two channels' limits, so that one stored file serves both. */
const MAX_SENT_BYTES = 5_000_000;
const LONGEST_SIDES = [4096, 2560, 1600, 1024];
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);

/**
 * Judges an upload by its content, and re-encodes it upright, within the channels' limits and with no
 * metadata.
 */
export async function preparePhoto(upload: Buffer): Promise<{ bytes: Buffer; mime: string }> {
  // Loaded on first use: it is the server's slowest import.
  const { default: sharp } = await import('sharp');
  const notAPhoto = (): never => {
    throw new Refusal('not_a_photo');
  };
  if (upload.length === 0) notAPhoto();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(notAPhoto);
  if (!FORMATS.has(format)) notAPhoto();
  if (width * height > MAX_PIXELS) throw new Refusal('photo_too_many_pixels');

  for (const [attempt, side] of LONGEST_SIDES.entries()) {
    const upright = sharp(upload, { failOn: 'error' })
      .rotate()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb');
    // A PNG is usually a screenshot, which JPEG would blur. If it is too large as PNG, it becomes a JPEG.
    const asPng = format === 'png' && attempt === 0;
    const encoded = asPng ? upright.png() : upright.flatten({ background: 'white' }).jpeg({ quality: 85 });
    const bytes = await encoded.toBuffer().catch(notAPhoto);
    if (bytes.length <= MAX_SENT_BYTES) return { bytes, mime: asPng ? 'image/png' : 'image/jpeg' };
  }
  throw new Refusal('photo_too_large');
}
