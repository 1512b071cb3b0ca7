import { expect, test } from 'vitest';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('a crash shows Reload, and loses neither the queue nor a draft', async () => {
  const { head } = stage.company;
  const carla = await stage.company.client('Carla');
  const phone = await stage.phoneOf(head);
  const { page } = phone;
  phone.expectError(/TypeError/);
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await page.route('**/health', (route) => route.abort());
  await phone.button(/^Carla,/).click();
  await phone.text('Hello').waitFor();
  await phone.field('Message').fill('It costs 90.');
  await phone.button('Send').click();
  await phone.field('Message').fill('And in green');
  await phone.button('Back').click();

  // A row that the Inbox cannot draw.
  await page.route(/\/conversations$/, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, items: [{ ...json.items[0], contact: null }] } });
  });
  await phone.button('Refresh').click();
  await phone.text('The app ran into a problem').waitFor();

  const reloaded = page.waitForEvent('load');
  await page.unroute(/\/conversations$/);
  await phone.button('Reload').click();
  await reloaded;
  expect(await carla.received()).toEqual([]);
  await page.unrouteAll();

  await phone.button(/^Carla,/).click();
  await expect.poll(() => phone.field('Message').inputValue()).toBe('And in green');
  await expect.poll(carla.received).toEqual(['It costs 90.']);
});
