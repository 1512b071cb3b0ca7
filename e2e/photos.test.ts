import { MAX_PHOTO_BYTES } from '@sales-chat/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { type Chat, chatOf } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const picture = () => sharp({ create: { width: 300, height: 200, channels: 3, background: '#3a7' } }).jpeg();

async function pick(phone: Chat, buffer: Buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.button('Add photo').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType, buffer });
}

async function openConversation() {
  const client = await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  const photosAtChannel = async () =>
    (await stage.company.standIn.received(client.channel, 'Carla')).flatMap(({ photoId }) => photoId ?? []);
  return { phone, photosAtChannel };
}

const widthShown = (frame: ReturnType<Chat['button']>) => () =>
  frame
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('a picked photo is previewed, and reaches the channel upright and without its location', async () => {
  const { phone, photosAtChannel } = await openConversation();
  const sideways = picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });

  await pick(phone, await sideways.toBuffer());
  await phone.button('Remove photo').waitFor();
  await phone.send('The oak table');

  await expect.poll(photosAtChannel).toHaveLength(1);
  const { width, height, exif } = await sharp(
    await stage.company.standIn.file((await photosAtChannel())[0]),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
  await phone
    .bubble('The oak table')
    .getByText(/^(Sent|Delivered)$/)
    .waitFor();
  await expect.poll(widthShown(phone.button('View photo'))).toBe(200);
});

test('a photo over 10 MB, or a file that is no photo, is refused before any upload', async () => {
  const { phone } = await openConversation();
  const uploads: string[] = [];
  phone.page.on(
    'request',
    (request) => request.url().endsWith('/attachments') && uploads.push(request.url()),
  );

  await pick(phone, Buffer.concat([await picture().toBuffer()], MAX_PHOTO_BYTES + 1));
  await phone.text('A photo can be at most 10 MB.').waitFor();
  await pick(phone, Buffer.from('Not a picture'));
  await phone.text('That file is not a photo').waitFor();

  expect(await phone.button('Send').isDisabled()).toBe(true);
  expect(uploads).toEqual([]);
});

test('a photo queued offline survives a restart', async () => {
  const { phone, photosAtChannel } = await openConversation();
  await phone.keptForOffline();
  await phone.setOffline(true);
  await pick(phone, await picture().toBuffer());
  await phone.button('Send').click();
  await phone.text('Pending').waitFor();

  await phone.page.reload();
  await phone.setOffline(false);

  await expect.poll(photosAtChannel).toHaveLength(1);
});

test.each(['messenger', 'socialDm'] as const)(
  'a client’s photo on %s shows in its bubble, and at full size',
  async (type) => {
    const phone = await chatOf(stage, stage.company.head);
    const photo = { mime: 'image/jpeg', bytes: await picture().toBuffer() };

    await stage.company.standIn.write(stage.company[type], 'Carla', '', { photo });

    await expect.poll(() => phone.rowText('Carla')).toMatch(/Photo\s+Unanswered/);
    await phone.open('Carla');
    await expect.poll(widthShown(phone.button('View photo'))).toBe(300);
    await phone.button('View photo').click();
    await expect.poll(widthShown(phone.dialog('Photo'))).toBe(300);
  },
);
