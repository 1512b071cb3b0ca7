import { describe, expect, test } from 'vitest';
import { rowOf } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

const TABS = [
  { tab: 'Dashboard', call: '**/stats?*', content: 'Unassigned' },
  { tab: 'Team', call: '**/team', content: 'Head of sales · Active' },
  { tab: 'Channels', call: '**/channels', content: 'Messenger · Active' },
];

describe('States, schemes and sizes', () => {
  const stage = useStage();

  test.each(TABS)(
    '$tab loads, fails with a way to retry, and stays readable offline',
    async ({ tab, call, content }) => {
      let fail = () => {};
      const failing = new Promise<void>((resolve) => (fail = resolve));
      const phone = await stage.newPhone();
      await phone.context.route(call, async (route) => {
        await failing;
        await route.fulfill({ status: 500, json: { error: { code: 'server_error', message: '' } } });
      });
      await phone.signIn(stage.company.head.email);
      await phone.openTab(tab);
      await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();

      fail();
      await phone.text('The server could not do this.').waitFor();
      await phone.context.unroute(call);
      await phone.button('Try again').click();
      await phone.text(content).waitFor();

      await phone.context.setOffline(true);
      await phone.text('Offline').waitFor();
      expect(await phone.text(content).count()).toBe(1);
      await phone.context.setOffline(false);
      await phone.text('Offline').waitFor({ state: 'detached' });
    },
  );

  test('the browser starts the app with no network, from a cache that holds no API answer', async () => {
    await stage.company.client('Maria');
    const phone = await stage.phoneOf(stage.company.head);
    await rowOf(phone, 'Maria').waitFor();
    await phone.keptForOffline();
    await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain('Maria');
    await phone.context.setOffline(true);
    await phone.page.reload();

    await rowOf(phone, 'Maria').waitFor();
    await phone.text('Offline').waitFor();
    const hasInter = () =>
      [...document.fonts].some(({ family, status }) => /Inter/.test(family) && status === 'loaded');
    await expect.poll(() => phone.page.evaluate(hasInter)).toBe(true);
    const kept = await phone.page.evaluate(async () =>
      (await (await caches.open('app-files')).keys()).map(({ url }) => new URL(url).pathname),
    );
    expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
  });

  test('a kept copy of an older build is never shown while the server answers, and is dropped', async () => {
    const phone = await stage.newPhone();
    await phone.keptForOffline();
    await phone.page.evaluate(async () => {
      const cache = await caches.open('app-files');
      await cache.put('/', new Response('An older build'));
      await cache.put('/_expo/older.js', new Response(''));
    });
    await phone.page.reload();

    await phone.field('Email').waitFor();
    await expect
      .poll(() => phone.page.evaluate(async () => Boolean(await caches.match('/_expo/older.js'))))
      .toBe(false);
  });

  test('light and dark follow the system while the app is open', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    const titleColor = () => phone.heading('Inbox').evaluate((title) => getComputedStyle(title).color);
    expect(await titleColor()).toBe('rgb(59, 59, 59)');
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(titleColor).toBe('rgb(248, 247, 250)');
  });

  test('on a desktop window the app and its sheets keep a phone’s width', async () => {
    const phone = await stage.phoneOf(stage.company.head, { viewport: { width: 1280, height: 800 } });
    expect(await phone.page.getByRole('tablist').boundingBox()).toMatchObject({ x: 380, width: 520 });
    await phone.openTab('Team');
    await phone.button('Invite').click();
    expect(await phone.dialog('Invite to the team').boundingBox()).toMatchObject({ x: 380, width: 520 });
  });
});
