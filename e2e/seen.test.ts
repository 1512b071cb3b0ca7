import { expect, test } from 'vitest';
import { type Chat, chatOf } from './support/chat.ts';
import { writeLines, writePhoto } from './support/messages.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const sendPhoto = () => writePhoto(stage.company, 'Carla');
const jumpButton = (phone: Chat) => phone.button(/^\d+ new messages?$/);
const unseenCount = async (phone: Chat) => parseInt(await jumpButton(phone).innerText());

/** The browser has no background of its own in a test. */
const setHidden = (phone: Chat, isHidden: boolean) =>
  phone.page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );

/** How many messages the app has noted on disk as having been on screen. */
const notedCount = (phone: Chat) =>
  phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/seen/'));
    return key ? Object.keys(JSON.parse(localStorage[key]).notes).length : 0;
  });

test('case 29: a complaint above three photos is on screen at opening, and one tap clears nothing that never was', async () => {
  const { head, standIn, messenger } = stage.company;
  await standIn.write(messenger, 'Carla', 'The table came broken');
  for (let count = 0; count < 3; count++) await sendPhoto();
  await standIn.write(messenger, 'Carla', 'thanks');
  const [{ id }] = (await head.inbox()).items;
  await expect.poll(async () => JSON.stringify(await head.history(id))).not.toContain('"download"');
  const phone = await chatOf(stage, head, { viewport: { width: 390, height: 700 } });

  await phone.open('Carla');

  await phone.text(/^Waiting since \d+:\d\d/).waitFor();
  expect((await phone.textsInView())[0]).toBe('The table came broken');
  expect(await phone.textsInView()).not.toContain('thanks');
  await phone.photosDrawn(1);
  await phone.dismiss();
  await phone.button('Show them').click();
  expect(await head.row(id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 1 });

  await jumpButton(phone).waitFor({ state: 'hidden' });
  expect(await phone.textsInView()).toContain('thanks');
  await phone.photosDrawn(3);
  await phone.dismiss();
  await expect.poll(() => head.row(id)).toMatchObject({ state: 'dismissed' });
});

test('a wait opens at its first message however far back, and what was seen outlasts leaving and a reload', async () => {
  const { head } = stage.company;
  const client = await stage.company.client('Carla');
  await head.reply(client.id, 'Answered long ago');
  await writeLines(client, 1, 110);
  const phone = await chatOf(stage, head);

  await phone.open('Carla');
  await phone.text('Waiting since').waitFor();
  expect((await phone.textsInView())[0]).toBe('Line 1.');

  await phone.read();
  const atOpening = await unseenCount(phone);
  await jumpButton(phone).click();
  await expect.poll(async () => (await phone.textsInView())[0]).toBe(`Line ${111 - atOpening}.`);
  await phone.read();
  const left = await unseenCount(phone);
  expect(left).toBeLessThan(atOpening - 10);

  await phone.back();
  await phone.open('Carla');
  expect(await unseenCount(phone)).toBe(left);
  await expect.poll(() => notedCount(phone)).toBe(110 - left);
  await phone.page.reload();
  await phone.text('Waiting since').waitFor();
  expect(await unseenCount(phone)).toBe(left);

  const readOn = async () => {
    await phone.scrollBy(400);
    await phone.read();
    return phone.textsInView();
  };
  await expect.poll(readOn, { interval: 1 }).toContain('Line 110.');
  await phone.scrollBy(400);
  await phone.read();
  await phone.send('All noted');
  await expect.poll(() => head.row(client.id)).toMatchObject({ state: 'answered' });
});

test('a message in view is followed and seen, and one below or above the view is not', async () => {
  const { head } = stage.company;
  const client = await stage.company.client('Carla');
  await writeLines(client, 1, 30);
  await head.dismiss(client.id);
  const phone = await chatOf(stage, head);
  await phone.open('Carla');

  await client.write('In plain view');
  await expect.poll(() => phone.textsInView()).toContain('In plain view');
  expect(await phone.text('Waiting since').count()).toBe(0);
  expect(await jumpButton(phone).count()).toBe(0);
  await phone.read();

  await phone.scrollBy(-400);
  await phone.button('Go to the latest').waitFor();
  const place = (await phone.inView())[0];
  await writeLines(client, 31, 60);
  await phone.button('30 new messages').waitFor();
  expect((await phone.inView())[0]).toEqual(place);

  // A leap to the end leaves those in between above the view.
  const leap = async () => {
    await phone.scrollBy(5000);
    return phone.textsInView();
  };
  await expect.poll(leap).toContain('Line 60.');
  await phone.dismiss();
  await phone.button('Show them').click();
  await expect.poll(() => phone.textsInView()).toContain('Line 31.');
});

test('nothing is seen behind the photo viewer or a sheet, or in the background, and a due follow-up must be seen too', async () => {
  const { head, standIn, messenger } = stage.company;
  await sendPhoto();
  const [{ id }] = (await head.inbox()).items;
  const phone = await chatOf(stage, head);
  await phone.open('Carla');
  const pill = (count: number) => phone.page.locator(`[aria-label^="${count} new message"]`);
  const write = (text: string) => standIn.write(messenger, 'Carla', text);

  await phone.button('Reassign').click();
  await write('Behind a sheet');
  await pill(1).waitFor();
  await phone.button('Close').click();
  await pill(1).waitFor({ state: 'detached' });

  await setHidden(phone, true);
  await head.call('PUT', `/conversations/${id}/follow-up`, {
    dueAt: new Date(0).toISOString(),
    note: 'Ring her',
  });
  await pill(1).waitFor();
  await setHidden(phone, false);
  await pill(1).waitFor({ state: 'detached' });
  await phone.page.getByTestId('follow-up').getByText('Ring her').waitFor();

  await phone.button('View photo').click();
  for (let line = 1; line <= 25; line++) await write(`Line ${line}.`);
  await pill(25).waitFor();
  expect(await phone.dialog('Photo').isVisible()).toBe(true);
  await phone.button('Close').click();

  // The list followed them only for as long as the first stayed in view.
  await pill(25).waitFor({ state: 'detached' });
  expect(await phone.textsInView()).toContain('Line 1.');
  expect(await unseenCount(phone)).toBeGreaterThan(5);
});

test('a reconnect that brings over 50 messages keeps the reader’s place, and says how many came', async () => {
  const { head } = stage.company;
  const client = await stage.company.client('Carla');
  await writeLines(client, 1, 20);
  await head.reply(client.id, 'So far so good');
  const phone = await chatOf(stage, head);
  await phone.open('Carla');
  await phone.setOffline(true);
  const [{ text: topmost }] = await phone.inView();
  await writeLines(client, 21, 90);

  await phone.setOffline(false);

  await phone.bubble('Line 21.').waitFor();
  expect(await phone.textsInView()).toContain('So far so good');
  expect((await phone.textsInView()).slice(0, 4)).toContain(topmost);
  await phone.button(/^(69|70) new messages$/).click();
  await expect.poll(async () => (await phone.textsInView())[0]).toMatch(/^Line 2[12]\./);
});

test('a message under a toast is seen only once the toast has gone', async () => {
  await writeLines(await stage.company.client('Carla'), 1, 30);
  const phone = await chatOf(stage, stage.company.head);
  await expect.poll(phone.stored).toContain('Line 29.');
  await phone.setOffline(true);
  await phone.button('Refresh').click();
  const toast = phone.page.getByRole('status').getByText('The server did not answer');
  await toast.waitFor();

  await phone.open('Carla');
  const unseenWithToast = await unseenCount(phone);
  await toast.click();

  await expect.poll(() => unseenCount(phone)).toBeLessThan(unseenWithToast);
});
