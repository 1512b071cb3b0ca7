import { createCipheriv } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@sales-chat/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../support/suite.ts';
import { channelOf, picture } from './helpers.ts';

const world = useWorld();

async function stored(upload: Buffer) {
  const { status, body } = await world.company.head.upload(upload);
  expect(status).toBe(200);
  const bytes: Buffer = await world.company.head.get(body.url);
  expect(bytes).toHaveLength(body.size);
  return { attachment: body, bytes, metadata: await sharp(bytes).metadata() };
}

/** The same noise on every run. It does not compress. */
function noisyPng(side: number) {
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(side * side * 3),
  );
  return sharp(pixels, { raw: { width: side, height: side, channels: 3 } })
    .png()
    .toBuffer();
}

const paddedTo = (photo: Buffer, size: number) => Buffer.concat([photo], size);

describe('an upload', () => {
  test('is turned upright and loses its location', async () => {
    const upload = await picture(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: 'At my home' },
      })
      .jpeg()
      .toBuffer();
    expect(upload.includes('At my home')).toBe(true);
    const { bytes, metadata } = await stored(upload);
    expect(metadata).toMatchObject({ width: 20, height: 40 });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([undefined, undefined, undefined]);
    expect(bytes.includes('At my home')).toBe(false);
  });

  test.each([
    ['WebP', picture().webp(), 'jpeg'],
    ['GIF', picture().gif(), 'jpeg'],
    ['CMYK JPEG', picture().toColourspace('cmyk').jpeg(), 'jpeg'],
    ['grey JPEG', picture().toColourspace('b-w').jpeg(), 'jpeg'],
    ['16-bit PNG', picture().toColourspace('rgb16').png(), 'png'],
  ])(
    'that is a %s, whatever its name says, becomes 8-bit RGB that the channels take',
    async (_, image, format) => {
      const { attachment, metadata } = await stored(await image.toBuffer());
      expect(metadata).toMatchObject({ format, depth: 'uchar', space: 'srgb' });
      expect(attachment.mime).toBe(`image/${format}`);
    },
  );

  test.each([
    ['nothing', async () => Buffer.alloc(0)],
    ['a page', async () => Buffer.from('<html><script>alert(1)</script>')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['half a PNG', async () => (await noisyPng(100)).subarray(0, 15_000)],
    [
      'half a JPEG',
      async () =>
        (
          await sharp(await noisyPng(200))
            .jpeg()
            .toBuffer()
        ).subarray(0, 9000),
    ],
  ])('that holds %s is no photo', async (_, content) => {
    const refusal = { status: 400, body: { error: { code: 'not_a_photo' } } };
    expect(await world.company.head.upload(await content())).toMatchObject(refusal);
  });

  test('with too many pixels is refused by its header alone', async () => {
    const jpeg = await picture().jpeg().toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(20_000, frameHeader + 5);
    jpeg.writeUInt16BE(20_000, frameHeader + 7);
    expect((await world.company.head.upload(jpeg)).body.error.code).toBe('photo_too_many_pixels');
  });

  test('may have exactly 10 MB, and not one byte more', async () => {
    const jpeg = await picture().jpeg().toBuffer();
    await stored(paddedTo(jpeg, MAX_PHOTO_BYTES));
    for (const size of [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES]) {
      expect((await world.company.head.upload(paddedTo(jpeg, size))).status).toBe(413);
    }
  });

  test('needs a token and a multipart file', async () => {
    expect((await world.server.anonymous.upload(await picture().jpeg().toBuffer())).status).toBe(401);
    for (const body of [{ file: 'x' }, new FormData()]) {
      expect((await world.company.head.call('POST', '/attachments', body)).status).toBe(400);
    }
  });
});

test.each(['messenger', 'social_dm'] as const)(
  'a photo of nearly 10 MB reaches a %s client',
  async (type) => {
    const { head, standIn, client } = world.company;
    const channel = channelOf(world.company, type);
    const ana = await client('Ana', { channel });
    const upload = await noisyPng(1850);
    expect(upload.length).toBeGreaterThan(10_000_000);
    const { attachment, bytes } = await stored(upload);

    await head.reply(ana.id, 'In oak', { attachments: [attachment] });
    await expect.poll(async () => (await head.row(ana.id)).state).toBe('answered');
    const received = await standIn.received(channel);
    expect(received.map(({ text }) => text)).toEqual(type === 'messenger' ? ['In oak'] : ['', 'In oak']);
    expect((await standIn.file(received[0]!.photoId!)).equals(bytes)).toBe(true);
  },
);
