import { expect, test } from 'vitest';
import { chatOf } from './support/chat.ts';
import { controlsOf } from './support/phone.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

/** One conversation, open in a browser with no network. */
async function offlineBrowser() {
  const client = await stage.company.client('Carla');
  const first = await chatOf(stage, stage.company.head);
  await first.open('Carla');
  await first.keptForOffline();
  await expect.poll(first.stored).toMatch(/history[^]*Hello/);
  await first.setOffline(true);

  async function openTab() {
    const page = await first.context.newPage();
    await page.goto(first.page.url());
    const tab = { page, ...controlsOf(page) };
    await tab.field('Message').waitFor();
    return tab;
  }
  return { client, first, openTab };
}

test('what is cancelled in one tab is not sent by another', async () => {
  const { client, first, openTab } = await offlineBrowser();
  await first.send('It is 100');
  const second = await openTab();
  await second.button('Cancel sending').waitFor();

  await first.button('Cancel sending').click();
  await first.send('It is 120');
  await first.setOffline(false);

  await second.text(/^(Sent|Delivered)$/).waitFor();
  await expect.poll(first.stored).not.toContain('/outbox/');
  expect(await second.text('It is 100').count()).toBe(0);
  expect(await client.received()).toEqual(['It is 120']);
});

test('a tab that has not heard of a cancellation finds out before it sends', async () => {
  const { client, first, openTab } = await offlineBrowser();
  await first.send('It is 100');
  await first.context.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  const second = await openTab();
  await first.button('Cancel sending').click();
  await expect
    .poll(() => second.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/outbox/');
  await second.button('Cancel sending').waitFor();

  await first.setOffline(false);

  await second.text('It is 100').waitFor({ state: 'hidden' });
  expect(await client.received()).toEqual([]);
});

test('replies from several tabs leave once each and in order, also those of a tab that was closed', async () => {
  const { client, first, openTab } = await offlineBrowser();
  const [second, third] = [await openTab(), await openTab()];
  const texts = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];
  for (const [index, text] of texts.entries()) {
    const tab = [first, second, third][index % 3];
    await tab.field('Message').fill(text);
    await tab.button('Send').click();
    for (const each of [first, second, third]) await each.text(`${index + 1} waiting to be sent`).waitFor();
  }

  await third.page.close();
  await first.setOffline(false);

  await expect.poll(first.stored).not.toContain('/outbox/');
  await expect.poll(client.received).toEqual(texts);
});

test('a draft that one tab sends is not left in another, to be sent again', async () => {
  const { first, openTab } = await offlineBrowser();
  await first.field('Message').fill('It is 100');
  const second = await openTab();
  expect(await second.field('Message').inputValue()).toBe('It is 100');

  await first.button('Send').click();

  await expect.poll(() => second.field('Message').inputValue()).toBe('');
});
