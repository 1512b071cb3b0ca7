import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { chatOf } from './support/chat.ts';
import { crowdWrites } from './support/crowd.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

/** With sheets that take their time to slide away. */
const MOVING = { reducedMotion: 'no-preference' } as const;

/** The page makes both taps, so that a busy machine cannot stretch the gap. The second hits whatever is there by then. */
async function tapTwice(control: Locator, gapMs = 60) {
  await control.click({ trial: true });
  await control.evaluate(async (element: HTMLElement, gapMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((done) => setTimeout(done, gapMs));
    const hit = document.elementFromPoint(x + width / 2, y + height / 2);
    hit?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, gapMs);
}

test('a double tap on a saved reply puts in one text', async () => {
  await stage.company.head.post('/saved-replies', { title: 'Price', text: 'It is 90.' });
  await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head, MOVING);
  await phone.open('Carla');
  await phone.button('Saved replies').click();

  await tapTwice(phone.button(/^Price/), 0);

  await phone.dialog('Saved replies').waitFor({ state: 'detached' });
  expect(await phone.field('Message').inputValue()).toBe('It is 90.');
});

test('a closing sheet takes no tap', async () => {
  const carla = await stage.company.client('Carla');
  await stage.company.head.dismiss(carla.id);
  const phone = await chatOf(stage, stage.company.head, MOVING);
  await phone.open('Carla');
  await phone.button('More actions').click();
  await phone.button('Erase this client').click({ trial: true });

  await phone.button('Erase this client').evaluate(async (erase: HTMLElement) => {
    document.querySelector<HTMLElement>('[aria-label="Close"]')!.click();
    await new Promise((done) => setTimeout(done));
    erase.click();
  });

  await phone.dialog('Carla').waitFor({ state: 'detached' });
  expect(await phone.dialog('Erase Carla?').count()).toBe(0);
});

test('a double tap on Cancel sending leaves the reply before it, whose button keeps its focus', async () => {
  const carla = await stage.company.client('Carla');
  for (let count = 1; count <= 15; count++) await carla.write(`Message ${count}`);
  await stage.company.head.dismiss(carla.id);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.setOffline(true);
  for (const text of ['Keep this', 'Drop this']) {
    await phone.send(text);
    await phone.bubble(text).waitFor();
  }
  const cancel = (text: string) => phone.bubble(text).getByRole('button', { name: 'Cancel sending' });
  await cancel('Keep this').focus();

  await tapTwice(cancel('Drop this'), 150);

  await cancel('Keep this').click({ trial: true });
  expect(await phone.page.evaluate(() => document.activeElement?.ariaLabel)).toBe('Cancel sending');
  expect(await phone.field('Message').inputValue()).toBe('Drop this');
  await phone.setOffline(false);
  await expect.poll(carla.received).toEqual(['Keep this']);
});

test('further taps on Share out deal nothing, and it says how many', async () => {
  await stage.company.hire('Ana');
  await crowdWrites(stage.company, 3);
  const phone = await chatOf(stage, stage.company.head, MOVING);
  await phone.page.getByRole('checkbox', { name: 'Unassigned' }).click();
  await phone.button('Share out').click();
  await phone.button('Share out 3 clients').waitFor();
  let deals = 0;
  phone.page.on('request', (request) => (deals += Number(request.url().endsWith('/share-out'))));

  await phone.button('Share out 3 clients').click({ trial: true });
  // One of these taps lands after the answer, while the sheet slides away.
  await phone.button('Share out 3 clients').evaluate(async (button: HTMLElement) => {
    for (; button.isConnected; await new Promise(requestAnimationFrame)) button.click();
  });

  await phone.text('3 clients shared out').waitFor();
  await phone.dialog('Share out').waitFor({ state: 'detached' });
  expect(deals).toBe(1);
});
