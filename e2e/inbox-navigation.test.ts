import { expect, test } from 'vitest';
import { chatOf, minutesAgo } from './support/chat.ts';
import { crowdWrites } from './support/crowd.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('the browser’s Back stays in the app, and a reload keeps the screen', async () => {
  await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  const { page } = phone;

  await phone.open('Carla');
  await page.goBack();
  await phone.heading('Inbox').waitFor();
  await page.goForward();
  await phone.heading('Carla').waitFor();
  await page.reload();
  await phone.bubble('Hello').waitFor();
  await page.goBack();
  await phone.heading('Inbox').waitFor();

  await phone.openTab('Team');
  await phone.heading('Team').waitFor();
  await page.reload();
  await phone.heading('Team').waitFor();
  await page.goBack();
  await phone.heading('Inbox').waitFor();
});

test('an address that is wrong, or not this person’s, leads to the Inbox', async () => {
  const { id } = await stage.company.client('Carla');
  const phone = await chatOf(stage, await stage.company.hire('Ana'));

  for (const address of ['dashboard', 'dismissals', 'conversation', `conversation&id=${id}`]) {
    await phone.page.goto(`${stage.server.url}/?screen=${address}`);
    await phone.text('A head of sales assigns clients to you.').waitFor();
  }
});

test('deep in a long list, Refresh keeps the place, the Tab key follows the screen, and the tab leads to the top', async () => {
  await crowdWrites(stage.company, 270);
  const phone = await chatOf(stage, stage.company.head);
  const { page } = phone;
  const numbers = () =>
    page
      .getByTestId('inbox-row')
      .evaluateAll((rows) => rows.map((row) => Number(/\d+/.exec(row.ariaLabel!))));
  const expectConsecutive = () =>
    expect
      .poll(async () =>
        (await numbers()).filter((number, index, all) => index && number !== all[index - 1] + 1),
      )
      .toEqual([]);
  await phone.row('Client 3').hover();
  await expect
    .poll(async () => (await page.mouse.wheel(0, 900), Math.max(...(await numbers()))), { timeout: 60_000 })
    .toBeGreaterThan(245);
  await page.mouse.wheel(0, -300);
  await expectConsecutive();

  const middle = Math.max(...(await numbers())) - 10;
  await phone.row(`Client ${middle}`).hover();
  await phone.row(`Client ${middle}`).focus();
  for (let presses = 0; presses < 12; presses++) await page.keyboard.press('Shift+Tab', { delay: 50 });
  const reached = phone.row(`Client ${middle - 12}`);
  expect(await reached.evaluate((row) => row === document.activeElement)).toBe(true);

  const place = await reached.boundingBox();
  await Promise.all([page.waitForResponse(/conversations\?cursor/), phone.button('Refresh').click()]);
  await page.getByRole('button', { name: 'Refresh', disabled: false }).waitFor();
  expect(await reached.boundingBox()).toEqual(place);

  await phone.openTab('Inbox');
  await expect.poll(async () => (await phone.names())[0]).toBe('Client 1');

  // Fewer rows are drawn at either end than in the middle, so a leap there leaves cells over.
  await phone.row('Client 3').hover();
  await page.mouse.wheel(0, 9000);
  await expect.poll(async () => Math.max(...(await numbers()))).toBeGreaterThan(60);
  await page.mouse.wheel(0, -20_000);
  await phone.row('Client 1').waitFor();
  await expectConsecutive();
});

test('the Tab key never reaches a screen that lies underneath', async () => {
  await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await phone.row('Carla').waitFor();
  await phone.openTab('Dashboard');
  await phone.radio('Today').waitFor();

  const hidden = [];
  for (let presses = 0; presses < 20; presses++) {
    await phone.page.keyboard.press('Tab');
    hidden.push(
      await phone.page.evaluate(
        () => document.activeElement?.closest('[aria-hidden="true"]') && document.activeElement.ariaLabel,
      ),
    );
  }
  expect(hidden.filter(Boolean)).toEqual([]);
});

test('Next opens the longest other wait of the list, and Back then returns to the Inbox', async () => {
  const { head, hire, client } = stage.company;
  const ana = await hire('Ana');
  await client('Nobody’s', { at: minutesAgo(90) });
  for (const [name, minutes] of [
    ['Carla', 30],
    ['Dora', 20],
    ['Emil', 10],
  ] as const)
    await client(name, { at: minutesAgo(minutes), assignee: ana });
  const phone = await chatOf(stage, head);
  await phone.button('Manager').click();
  await phone.radio(/^Ana/).click();
  await phone.text('Team: 4 unanswered').waitFor();

  await phone.open('Dora');
  for (const next of ['Carla', 'Emil']) {
    await phone.send('Hello');
    await phone.button(/^Next/).click();
    await phone.heading(next).waitFor();
  }
  await phone.page.goBack();

  await phone.heading('Inbox').waitFor();
});

test('Next goes on past the rows that the Inbox had loaded', async () => {
  const { head } = stage.company;
  await crowdWrites(stage.company, 51);
  const phone = await chatOf(stage, head);
  await phone.open('Client 1');

  await Promise.all((await head.inbox()).items.map(({ id }) => head.dismiss(id)));
  await expect.poll(phone.stored).toContain('Client 51');
  await phone.button(/^Next/).click();

  await phone.heading('Client 51').waitFor();
});

test('a list that could not be fetched again says that it may be old, until it is', async () => {
  await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await expect.poll(phone.stored).toContain('Carla');
  await phone.context.route('**/conversations', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_error', message: '' } } }),
  );

  await phone.page.reload();

  const banner = phone.button(/This list may be out of date/);
  await banner.waitFor();
  await phone.row('Carla').waitFor();
  await phone.context.unroute('**/conversations');
  await banner.waitFor({ state: 'detached' });
});
