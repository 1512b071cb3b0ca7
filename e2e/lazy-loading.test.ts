import { expect, test } from 'vitest';
import { chatOf } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('after one visit, screens, sheets and scripts that were never used are there with no network', async () => {
  await stage.company.client('Мария');
  const phone = await chatOf(stage, stage.company.head);
  await phone.keptForOffline();
  await expect.poll(phone.stored).toContain('/history/');
  const browser = await phone.context.newCDPSession(phone.page);
  await browser.send('Network.clearBrowserCache');
  await phone.context.setOffline(true);
  await phone.page.reload();

  await phone.open('Мария');
  await phone.button('Saved replies').click();
  await phone.dialog('Saved replies').waitFor();
  await phone.button('Close').click();
  await phone.back();
  for (const name of ['Dashboard', 'Team', 'Channels', 'Settings']) {
    await phone.openTab(name);
    await phone.heading(name).waitFor();
  }
  await phone.button(/^Company/).click();
  await phone.button(/^Time zone/).click();
  await phone.field('City or country').waitFor();
  const greek = await phone.page.evaluate(() =>
    document.fonts.load('600 16px "Inter Variable"', 'Ω').then((faces) => faces.length),
  );
  expect(greek).toBeGreaterThan(0);
});

test('an open page needs nothing more from a server that is upgraded under it', async () => {
  const phone = await stage.newPhone({ serviceWorkers: 'block' });
  const loadedScripts = () =>
    phone.page.evaluate(() =>
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .flatMap(({ initiatorType, name }) => (initiatorType === 'script' ? name : []))
        .join(),
    );
  await expect.poll(loadedScripts).toContain('/SignedInApp-');
  await phone.page.route(/\/_expo\//, (route) => route.fulfill({ status: 404 }));

  await phone.signIn(stage.company.head.email);
  await phone.button('Manager').click();
  await phone.page.getByRole('dialog').waitFor();
});

test('a part that fails to load is tried again, and one that an upgrade took away reloads the page', async () => {
  const answers: ('fail' | 'gone')[] = ['fail', 'fail', 'gone', 'gone'];
  let pageLoads = 0;
  const phone = await stage.phoneOf(stage.company.head, {
    serviceWorkers: 'block',
    async prepare(page) {
      page.on('domcontentloaded', () => pageLoads++);
      // Each try asks twice: for the file, and then whether the server still has it.
      await page.route(/\/SignedInApp-/, (route) => {
        const isTry = route.request().resourceType() === 'script' || route.request().method() === 'HEAD';
        const answer = isTry && answers.shift();
        if (!answer) return route.continue();
        return answer === 'fail' ? route.abort() : route.fulfill({ status: 404 });
      });
    },
  });

  await phone.heading('Inbox').waitFor();
  expect(pageLoads).toBe(2);
});
