import { createCipheriv } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@sales-chat/core';
import { parse as parseDisposition } from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { signedMediaPath } from '../../src/media/files.ts';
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

  test.each([
    ['a progressive JPEG of 9,999 by 9,999', [0xff, 0xc2], 9999, 9999],
    ['a JPEG that is 60,000 wide', [0xff, 0xc0], 60_000, 100],
  ])(
    'that would take too much memory is refused by its header alone: %s',
    async (_, marker, width, height) => {
      const jpeg = await picture()
        .jpeg({ progressive: marker[1] === 0xc2 })
        .toBuffer();
      const frameHeader = jpeg.indexOf(Buffer.from(marker));
      jpeg.writeUInt16BE(height, frameHeader + 5);
      jpeg.writeUInt16BE(width, frameHeader + 7);
      expect((await world.company.head.upload(jpeg)).body.error.code).toBe('photo_too_many_pixels');
    },
  );

  test('that is an interlaced 16-bit PNG of 9,999 by 9,999 is refused likewise', async () => {
    const png = await picture().toColourspace('rgb16').png({ progressive: true }).toBuffer();
    for (const offset of [16, 20]) png.writeUInt32BE(9999, offset);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect((await world.company.head.upload(png)).body.error.code).toBe('photo_too_many_pixels');
  });

  test('from a 50-megapixel camera is taken, even if progressive', async () => {
    const { metadata } = await stored(await picture(8160, 6144).jpeg({ progressive: true }).toBuffer());
    expect(metadata.width).toBe(4096);
  });

  test('that is transparent is put on white', async () => {
    const clear = sharp({ create: { width: 9, height: 9, channels: 4, background: '#0000' } });
    const { bytes, metadata } = await stored(await clear.png().toBuffer());
    expect(metadata).toMatchObject({ format: 'png', hasAlpha: false });
    expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
  });

  test.each(['png', 'jpeg'] as const)('that is a long %s screenshot keeps its width', async (format) => {
    const { metadata } = await stored(await picture(1080, 9000).toFormat(format).toBuffer());
    expect(metadata).toMatchObject({ width: 1080, height: 9000 });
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

describe('a PDF', () => {
  const pdf = Buffer.from('%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

  test.each([
    ['Presupuesto nº 7.PDF', 'Presupuesto nº 7.pdf'],
    ['..\\..\\a/b/"quote"\r\n\u202e7.exe', 'quote 7.exe.pdf'],
    ['.pdf', 'document.pdf'],
    ['ñ'.repeat(300), `${'ñ'.repeat(80)}.pdf`],
  ])('named %j is kept as it is, under a safe name', async (given, name) => {
    const { company, server } = world;
    const form = new FormData();
    form.set('file', new Blob([pdf], { type: 'image/png' }), 'other.png');
    const upload = await company.head.post(`/attachments?name=${encodeURIComponent(given)}`, form);
    expect(upload).toMatchObject({ mime: 'application/pdf', size: pdf.length, name });

    const response = await fetch(
      server.url + signedMediaPath(server.context, path.basename(upload.url), name),
    );
    expect(response.headers.get('content-type')).toBe('application/pdf');
    const disposition = response.headers.get('content-disposition')!;
    expect(disposition).toMatch(/^[ -~]+$/);
    expect(parseDisposition(disposition)).toEqual({ type: 'attachment', parameters: { filename: name } });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(pdf);
  });

  test('is judged by its content and its size, and a refused one leaves no file', async () => {
    const upload = (bytes: Buffer) => world.company.head.upload(bytes, 'Año.pdf', 'application/pdf');
    expect((await upload(paddedTo(pdf, MAX_PHOTO_BYTES))).body.name).toBe('Año.pdf');
    expect((await upload(paddedTo(pdf, MAX_PHOTO_BYTES + 1))).status).toBe(413);
    expect((await upload(Buffer.from('<html>'))).status).toBe(400);
    expect(fs.readdirSync(path.join(world.server.dataDir, 'partial'))).toEqual([]);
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
