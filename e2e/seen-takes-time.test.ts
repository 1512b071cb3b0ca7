import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { newMessageId } from '@sales-chat/stand-in/webhooks';
import type { TestClient } from '../apps/server/test/support/company.ts';
import { type Chat, chatOf } from './support/chat.ts';
import { PHOTO, VOICE, writeLines, writePhoto, writeRaw } from './support/messages.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const noReply = (phone: Chat) => phone.button('No reply needed');
const jumpButton = (phone: Chat) => phone.button(/^\d+ new messages?$/);
const headsPhone = (prepare?: (page: Page) => Promise<unknown>) =>
  chatOf(stage, stage.company.head, { prepare: (page) => page.clock.install().then(() => prepare?.(page)) });

/** From here on only `runFor` lets the app's time pass, however slow the machine is. */
async function stopTime({ page }: Chat) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

async function centreOfNoReply(phone: Chat): Promise<[number, number]> {
  const { x, y, width, height } = (await noReply(phone).boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** With `answered`, her history is longer than the screen and she is not waiting. */
async function openCarla({ answered = false, prepare = undefined } = {}) {
  const { head } = stage.company;
  const client = await stage.company.client('Carla');
  if (answered) {
    await writeLines(client, 1, 20);
    await head.reply(client.id, 'So far so good');
  }
  const phone = await headsPhone(prepare);
  await phone.open('Carla');
  if (!answered) await phone.read();
  return { client, phone, row: () => head.row(client.id) };
}

/** Gives the function that lets them through. */
async function holdRequests(phone: Chat, address: RegExp) {
  let letThrough = () => {};
  const isLetThrough = new Promise<void>((resolve) => (letThrough = resolve));
  await phone.context.route(address, (route) => isLetThrough.then(() => route.continue()));
  return letThrough;
}

async function expectQuestion(phone: Chat, title: string | RegExp) {
  await phone.dismiss();
  await phone.dialog(title).waitFor();
}

async function complain(client: TestClient) {
  await client.write('The table came broken');
  for (let count = 0; count < 3; count++) await writePhoto(stage.company, 'Carla');
}

async function expectComplaintInView(phone: Chat) {
  await expect.poll(() => phone.button('View photo').count()).toBe(3);
  await phone.bubble('thanks').waitFor();
  await jumpButton(phone).waitFor();
  expect((await phone.inView()).find(({ top }) => top >= 0)?.text).toBe('The table came broken');
  await expectQuestion(phone, /not been on screen$/);
}

test('case 54: a complaint, three photos and "thanks" arrive together, and the complaint stays in view', async () => {
  const { client, phone, row } = await openCarla({ answered: true });
  await stopTime(phone);
  await complain(client);
  await client.write('thanks');
  await phone.page.clock.resume();

  await expectComplaintInView(phone);
  expect(await row()).toMatchObject({ state: 'unanswered' });
});

test('case 54: after a stall the complaint comes into view, though "thanks" arrives ahead of it', async () => {
  // Going offline would not do: Chromium may hold the socket's events back, and deliver them after all.
  let isLosing = true;
  const isLost = (frame: string) => isLosing && frame.includes('["message:') && !frame.includes('thanks');
  const loseMessages = (page: Page) =>
    page.routeWebSocket(/socket\.io/, (app) => {
      app.connectToServer().onMessage((frame) => isLost(String(frame)) || app.send(frame));
    });
  const { client, phone } = await openCarla({ answered: true, prepare: loseMessages });
  const letThrough = await holdRequests(phone, /\/messages$/);
  await complain(client);
  await client.write('thanks');
  await phone.button('5 new messages').waitFor();

  isLosing = false;
  letThrough();

  await expectComplaintInView(phone);
});

test('a message that was seen is not carried away in its first 3 seconds, and is after them', async () => {
  const { client, phone } = await openCarla({ answered: true });
  const tall = (name: string) => `${name}${'\nand more'.repeat(28)}`;
  await stopTime(phone);
  await client.write('The table came broken');
  await phone.bubble('The table came broken').waitFor();
  await phone.page.clock.runFor(2500);

  await client.write(tall('Photos follow'));
  await jumpButton(phone).waitFor();
  expect((await phone.inView()).find(({ top }) => top >= 0)?.text).toBe('The table came broken');

  await phone.page.clock.resume();
  await phone.read();
  await phone.scrollBy(5000);
  await phone.read();
  await phone.page.clock.fastForward(3000);
  await client.write('thanks');
  await expect.poll(phone.textsInView).toEqual(['Photos follow', 'thanks']);
});

test('case 55: a double tap on the lowest Inbox row, or on the last name in Reassign, leaves the client waiting', async () => {
  const { head } = stage.company;
  const ann = await stage.company.hire('Ann');
  for (let count = 1; count <= 10; count++) await stage.company.client(`Client ${count}`);
  const phone = await headsPhone();
  const { touchscreen, clock } = phone.page;
  await phone.open('Client 1');
  const spot = await centreOfNoReply(phone);
  await phone.back();
  await phone.heading('Inbox').waitFor();
  async function secondTap() {
    await clock.runFor(300);
    await noReply(phone).waitFor();
    await touchscreen.tap(...spot);
    await clock.resume();
    await phone.read();
  }

  await stopTime(phone);
  await touchscreen.tap(...spot);
  await secondTap();

  await phone.button('Reassign').click();
  await phone.radio(/^Ann/).click({ trial: true });
  await stopTime(phone);
  await phone.radio(/^Ann/).tap();
  await phone.text('Assigned to Ann').waitFor();
  await secondTap();

  expect((await ann.inbox()).items).toMatchObject([{ state: 'unanswered' }]);
  expect((await head.inbox('filter=unanswered')).items).toHaveLength(10);
});

test('case 56: a message that lands while the finger is down waits, however long the finger stays', async () => {
  const { client, phone, row } = await openCarla();
  await phone.page.mouse.move(...(await centreOfNoReply(phone)));
  await stopTime(phone);
  await phone.page.mouse.down();
  await phone.page.clock.runFor(100);

  await client.write('Wait, cancel my order');
  await phone.bubble('Wait, cancel my order').waitFor();
  await phone.page.clock.runFor(1000);
  await expect.poll(() => noReply(phone).isEnabled()).toBe(true);
  await phone.page.mouse.up();
  await phone.page.clock.resume();

  await expect.poll(row).toMatchObject({ state: 'unanswered', waitingFromSeq: 2 });
});

test('case 57: closing lines below the view are asked about, and "Show it" pages down to them', async () => {
  const text = `Thanks for the table${'\nand more'.repeat(70)}\nPS one leg is cracked`;
  const client = await stage.company.client('Carla', { text });
  const phone = await headsPhone();
  await phone.open('Carla');
  await phone.page.clock.runFor(1000);

  for (let page = 0; page < 2; page++) {
    await expectQuestion(phone, '1 waiting message has not been on screen');
    await phone.button('Show it').click();
  }

  await phone.dismiss();
  await expect.poll(() => stage.company.head.row(client.id)).toMatchObject({ state: 'dismissed' });
});

test('"No reply needed" keeps its look and focus while it waits, and takes a key or a screen reader’s tap', async () => {
  const { client, phone, row } = await openCarla();
  await noReply(phone).focus();
  const look = () =>
    noReply(phone).evaluate((one) => [one === document.activeElement, getComputedStyle(one).opacity]);
  await stopTime(phone);

  await client.write('One more thing');
  await phone.bubble('One more thing').waitFor();
  await phone.page.clock.runFor(400);
  expect([await noReply(phone).isDisabled(), await look()]).toEqual([true, [true, '1']]);
  await phone.page.keyboard.press('Enter');
  await phone.page.clock.resume();
  await phone.read();
  expect(await row()).toMatchObject({ state: 'unanswered', waitingFromSeq: 1 });

  await phone.page.keyboard.press('Enter');
  await expect.poll(row).toMatchObject({ state: 'dismissed' });

  await client.write('And another');
  await phone.bubble('And another').waitFor();
  await phone.read();
  await noReply(phone).dispatchEvent('click');
  await expect.poll(row).toMatchObject({ state: 'dismissed' });
});

test('Send covers what was in view when typing began, and stops short of a later message that is too new', async () => {
  const { client, phone, row } = await openCarla({ answered: true });
  await stopTime(phone);
  await client.write('How much is it?');
  await phone.bubble('How much is it?').waitFor();
  await phone.field('Message').fill('It is 90');
  await client.write('In oak, I mean');
  await phone.bubble('In oak, I mean').waitFor();

  await phone.button('Send').click();
  await phone.page.clock.resume();

  await expect.poll(client.received).toContain('It is 90');
  await expect.poll(row).toMatchObject({ state: 'unanswered', waitingFromSeq: 24 });
});

test('a placeholder that becomes a photo above the view is new', async () => {
  const { client, phone } = await openCarla();
  const id = newMessageId('messenger');
  await writeRaw(client, 'unsupported', {}, id);
  await phone.bubble('cannot be shown').waitFor();
  for (const from of [1, 11, 21]) {
    await phone.read();
    await phone.page.clock.fastForward(3000);
    await writeLines(client, from, from + 9);
    await phone.bubble(`Line ${from + 9}.`).waitFor();
  }
  await phone.read();
  expect(await jumpButton(phone).count()).toBe(0);

  const file = await stage.company.standIn.addFile(PHOTO);
  await writeRaw(client, 'image', { id: file.id, mime_type: PHOTO.mime }, id);

  await jumpButton(phone).waitFor();
  await expectQuestion(phone, '1 waiting message has not been on screen');
});

test('a photo is still arriving until the server has it and the phone has drawn it', async () => {
  const { standIn, messenger } = stage.company;
  const { phone, row } = await openCarla();
  await standIn.script(messenger, ['hold'], 'download');
  const letThrough = await holdRequests(phone, /\/media\//);
  await writePhoto(stage.company, 'Carla');
  await phone.bubble('Photo').waitFor();
  await expectQuestion(phone, '1 file is still arriving');
  await phone.button('Cancel').click();

  await standIn.release(messenger);
  await phone.button('View photo').waitFor();
  await expectQuestion(phone, '1 file is still arriving');
  letThrough();
  await phone.photosDrawn(1);
  await phone.button('Cancel').click();

  await phone.dismiss();
  await expect.poll(row).toMatchObject({ state: 'dismissed' });
});

test('a voice note is seen once it has been started, or opened as a file', async () => {
  const { client, phone, row } = await openCarla();
  for (const file of [VOICE, { mime: 'audio/amr', bytes: Buffer.from('#!AMR\n0000000000') }]) {
    const { id } = await stage.company.standIn.addFile(file);
    await writeRaw(client, 'audio', { id, mime_type: file.mime, voice: true });
  }
  await expect.poll(() => phone.button(/^Play/).count()).toBe(2);
  await expectQuestion(phone, '2 voice messages have not been played');
  await phone.button('Cancel').click();
  expect(await jumpButton(phone).count()).toBe(0);

  await phone.button('Play, Voice message, 0:03').click();
  await phone.text(/0:0[12] \/ 0:03/).waitFor();
  await phone.button('Play, Voice message').click();
  const link = phone.page.getByRole('link', { name: 'It cannot be played here' });
  await link.waitFor();
  await phone.send('Noted');
  await phone.dialog('1 voice message has not been played').waitFor();
  await phone.button('Cancel').click();

  const opening = phone.page.evaluate(
    () => new Promise((resolve) => Object.assign(window, { open: resolve })),
  );
  await link.click();
  expect(await opening).toContain('/media/');
  await phone.dismiss();
  await expect.poll(row).toMatchObject({ state: 'dismissed' });
});
