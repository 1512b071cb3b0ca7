import { expect, test } from 'vitest';
import { type Chat, chatOf } from './support/chat.ts';
import { writeLines, writePhoto } from './support/messages.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

/** Expects all that stays in view to move by exactly this much. Gives the texts then in view. */
async function expectShift(phone: Chat, distance: number, act: () => Promise<unknown>) {
  const before = new Map((await phone.inView()).map(({ text, top }) => [text, top]));
  await act();
  const after = await phone.inView();
  const shifts = after.flatMap(({ text, top }) => (text && before.has(text) ? top - before.get(text)! : []));
  expect(new Set(shifts)).toEqual(new Set([distance]));
  return after.map(({ text }) => text);
}

const scrollTop = (phone: Chat) => phone.page.getByTestId('timeline').evaluate((list) => list.scrollTop);

test('the list moves exactly as the finger does, past a tall message and while older pages land', async () => {
  const { head } = stage.company;
  const client = await stage.company.client('Carla', { at: Date.now() - 20 * 3_600_000 });
  await writeLines(client, 1, 85);
  await head.reply(client.id, `Tall. ${'A long and careful offer. '.repeat(42)}`.trim());
  await writeLines(client, 86, 119);
  await head.dismiss(client.id);
  const phone = await chatOf(stage, head);
  const heldPages: (() => Promise<void>)[] = [];
  await phone.page.route(/messages\?cursor=\d/, (route) => void heldPages.push(() => route.continue()));
  await phone.open('Carla');
  await expect.poll(() => scrollTop(phone)).toBeGreaterThan(1000);
  const bubbles = phone.page.getByTestId('message');

  const appeared = new Set(await phone.textsInView());
  let pagesLanded = 0;
  while (!appeared.has('Hello')) {
    const step = Math.min(150, Math.round(await scrollTop(phone)));
    if (step > 0) {
      for (const text of await expectShift(phone, step, () => phone.scrollBy(-step))) appeared.add(text);
      continue;
    }
    await expectShift(phone, 0, async () => {
      await heldPages.shift()!();
      await expect.poll(() => scrollTop(phone)).toBeGreaterThan(0);
    });
    pagesLanded++;
  }

  expect([appeared.size, pagesLanded]).toEqual([121, 2]);
  expect(await bubbles.count()).toBeLessThan(90);
  // The order for reading and for the Tab key is the order on screen.
  const tops = await bubbles.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().top));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  await phone.button('Go to the latest').click();
  await expect.poll(phone.textsInView).toContain('Line 119.');
});

test('a search hit opens at its message, highlighted, and the history pages on from there, after a failure too', async () => {
  const { head } = stage.company;
  const client = await stage.company.client('Carla');
  await writeLines(client, 1, 9);
  await client.write('The walnut sideboard');
  await writeLines(client, 10, 115);
  await head.dismiss(client.id);
  const phone = await chatOf(stage, head);
  let retries = 0;
  await phone.page.route(/cursor=after/, (route) => (retries === 0 ? route.abort() : route.continue()));

  await phone.page.getByRole('searchbox').fill('walnut');
  await phone.text('sideboard').click();

  const highlight = phone.page.getByTestId('highlight');
  expect(await highlight.locator('..').innerText()).toContain('The walnut sideboard');
  expect((await phone.textsInView()).slice(0, 4)).toContain('The walnut sideboard');

  const appeared = new Set(await phone.textsInView());
  const readOn = async () => {
    if (await phone.button('Try again').isVisible()) {
      retries++;
      // A real click would first scroll the button into view.
      await phone.button('Try again').dispatchEvent('click');
    }
    for (const text of await phone.textsInView()) appeared.add(text);
    await phone.scrollBy(500);
    return appeared.has('Line 115.');
  };
  await expect.poll(readOn, { interval: 1 }).toBe(true);
  const skipped = Array.from({ length: 106 }, (_, index) => `Line ${index + 10}.`).filter(
    (line) => !appeared.has(line),
  );
  expect({ skipped, retries }).toEqual({ skipped: [], retries: 1 });
  await highlight.waitFor({ state: 'detached' });
});

test('a photo that failed offline loads after reconnecting, zooms, and stays open when its bubble is gone', async () => {
  const { head, messenger, standIn } = stage.company;
  await writePhoto(stage.company, 'Carla');
  const [{ id }] = (await head.inbox()).items;
  await expect.poll(async () => (await head.history(id)).items[0].attachments[0].download).toBeUndefined();
  const phone = await chatOf(stage, head);
  await expect.poll(phone.stored).toContain('/media/');
  await phone.keptForOffline();
  await phone.setOffline(true);
  await phone.open('Carla');
  await phone.text('The photo could not be loaded').waitFor();

  await phone.setOffline(false);
  await expect
    .poll(() =>
      phone
        .button('View photo')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(300);

  await phone.button('View photo').click();
  const width = async () => (await phone.dialog('Photo').locator('img').boundingBox())?.width;
  await expect
    .poll(() => phone.page.mouse.dblclick(195, 400).then(width), { interval: 700 })
    .toBeGreaterThan(900);

  const zoomed = await width();
  for (let line = 1; line <= 60; line++) await standIn.write(messenger, 'Carla', `Line ${line}.`);
  const list = phone.page.getByTestId('timeline');
  await expect.poll(() => phone.scrollBy(2000).then(() => list.locator('img').count())).toBe(0);
  expect(await width()).toBe(zoomed);
});
