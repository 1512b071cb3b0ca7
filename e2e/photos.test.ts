import { MAX_PHOTO_BYTES } from '@sales-chat/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { type Chat, chatOf } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const picture = () => sharp({ create: { width: 300, height: 200, channels: 3, background: '#3a7' } }).jpeg();

async function choose(phone: Chat, button: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.button(button).click()]);
  await chooser.setFiles(file);
}

const pick = (phone: Chat, buffer: Buffer, mimeType = 'image/jpeg') =>
  choose(phone, 'Add photo', { name: 'photo.jpg', mimeType, buffer });

const pickPdf = (phone: Chat, buffer: Buffer) =>
  choose(phone, 'Attach PDF', { name: 'Catálogo 2027.pdf', mimeType: 'application/pdf', buffer });

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

/** How many photos and PDFs the browser holds unsent. */
const filesKept = (phone: Chat) => () =>
  phone.page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = await result(indexedDB.open('sales-chat-photos-v1'));
    return result(files.transaction('unsent').objectStore('unsent').count());
  });

async function openConversation() {
  const client = await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.keptForOffline();
  const photosAtChannel = async () =>
    (await stage.company.standIn.received(client.channel, 'Carla')).flatMap(({ photoId }) => photoId ?? []);
  return { client, phone, photosAtChannel };
}

const widthShown = (frame: ReturnType<Chat['button']>) => () =>
  frame
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('Cancel sending can join 12 photos in a draft, which says so and goes once two are removed', async () => {
  const { phone, photosAtChannel } = await openConversation();
  const buffer = await picture().toBuffer();
  async function pickSix() {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.button('Add photo').click(),
    ]);
    await chooser.setFiles(Array(6).fill({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
    await expect.poll(() => phone.button('Remove photo').count()).toBe(6);
  }
  await phone.setOffline(true);
  await pickSix();
  await phone.button('Send').click();
  await pickSix();

  await phone.button('Cancel sending').click();

  await phone.text('A message can have at most 10 photos.').waitFor();
  expect(await phone.button('Send').isDisabled()).toBe(true);
  await phone.button('Remove photo').first().click();
  await phone.button('Remove photo').first().click();
  await phone.button('Send').click();
  await phone.setOffline(false);
  await expect.poll(photosAtChannel).toHaveLength(10);
});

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

test('a photo or PDF over 10 MB, or a file that is neither, is refused before any upload', async () => {
  const { phone } = await openConversation();
  const uploads: string[] = [];
  phone.page.on(
    'request',
    (request) => request.url().endsWith('/attachments') && uploads.push(request.url()),
  );

  await pick(phone, Buffer.concat([await picture().toBuffer()], MAX_PHOTO_BYTES + 1));
  await phone.text('can be at most 10 MB.').waitFor();
  await pick(phone, Buffer.from('Not a picture'));
  await phone.text('That file cannot be sent.').waitFor();
  await pickPdf(phone, Buffer.concat([PDF], MAX_PHOTO_BYTES + 1));
  await phone.text('can be at most 10 MB.').waitFor();
  await pickPdf(phone, Buffer.from('Not a PDF'));
  await phone.text('That file cannot be sent.').waitFor();

  expect(await phone.button('Send').isDisabled()).toBe(true);
  expect(uploads).toEqual([]);
});

test('a transparent PNG arrives on white, and a long screenshot at its full width', async () => {
  const { phone, photosAtChannel } = await openConversation();
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const logo = sharp({ create: { width: 300, height: 200, channels: 4, background: clear } }).png();
  const screenshot = sharp({ create: { width: 1080, height: 9000, channels: 3, background: '#eee' } }).png();

  await pick(phone, await logo.toBuffer(), 'image/png');
  await pick(phone, await screenshot.toBuffer(), 'image/png');
  await phone.button('Remove photo').nth(1).waitFor();
  await phone.button('Send').click();

  await expect.poll(photosAtChannel).toHaveLength(2);
  const [first, second] = await Promise.all((await photosAtChannel()).map(stage.company.standIn.file));
  expect((await sharp(first).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  expect((await sharp(second).metadata()).width).toBeGreaterThan(800);
});

test('a text waits behind a photo whose upload fails, and follows it after Retry', async () => {
  const { client, phone } = await openConversation();
  await phone.page.route('**/attachments*', (route) => route.abort(), { times: 3 });
  await phone.setOffline(true);
  await pick(phone, await picture().toBuffer());
  await phone.button('Send').click();
  await phone.send('This is the one');

  await phone.setOffline(false);

  await phone.bubble('This is the one').getByText('Waits for the earlier reply.').waitFor();
  expect(await stage.company.head.row(client.id)).toMatchObject({ state: 'unanswered', lastSeq: 1 });
  await phone.button('Discard').click();
  await phone.text('The replies that wait behind it will then be sent without it.').waitFor();
  await phone.button('Cancel').click();
  await phone.button('Retry').click();
  await expect.poll(client.received).toEqual(['', 'This is the one']);
});

test('erasing a client takes their draft, queued reply and files from the phone', async () => {
  const { client, phone } = await openConversation();
  await stage.company.head.dismiss(client.id);
  await phone.setOffline(true);
  await pick(phone, await picture().toBuffer());
  await phone.button('Remove photo').waitFor();
  await phone.send('Queued words');
  await pickPdf(phone, PDF);
  await phone.field('Message').fill('Drafted words');
  await expect.poll(filesKept(phone)).toBe(2);
  await stage.company.head.delete(`/conversations/${client.id}`);

  await phone.setOffline(false);

  await expect.poll(filesKept(phone)).toBe(0);
  await expect.poll(phone.stored).not.toMatch(/Queued words|Drafted words/);
});

test('a photo and a PDF queued offline survive a restart, and the PDF keeps its name', async () => {
  const { client, phone, photosAtChannel } = await openConversation();
  await phone.setOffline(true);
  await pick(phone, await picture().toBuffer());
  await pickPdf(phone, PDF);
  await phone.button('Remove Catálogo 2027.pdf').waitFor();
  await phone.button('Send').click();
  await phone.bubble('Catálogo 2027.pdf').getByText('Pending').waitFor();

  await phone.page.reload();
  await phone.setOffline(false);

  await expect.poll(photosAtChannel).toHaveLength(1);
  await expect
    .poll(() => stage.company.standIn.received(client.channel, 'Carla'))
    .toMatchObject([{}, { document: { name: 'Catálogo 2027.pdf' } }]);
  await expect.poll(filesKept(phone)).toBe(0);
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
