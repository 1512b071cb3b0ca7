import { expect, test } from 'vitest';
import { chatOf, MINUTE, minutesAgo } from './support/chat.ts';
import { crowdWrites } from './support/crowd.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('a tap opens the row that was under the finger when it went down', async () => {
  await stage.company.client('Carla', { at: minutesAgo(5) });
  const phone = await chatOf(stage, stage.company.head);
  await phone.row('Carla').hover();
  await phone.page.mouse.down();

  await stage.company.client('Dora', { at: minutesAgo(30) });
  await phone.text('2 unanswered').waitFor();
  await phone.page.mouse.up();

  await phone.heading('Carla').waitFor();
  await phone.back();
  await expect.poll(phone.names).toEqual(['Dora', 'Carla']);
});

test('the wait ticks by itself, on the server’s clock, on a phone whose own is hours off', async () => {
  await stage.company.client('Carla', { at: minutesAgo(12) });
  const phone = await chatOf(stage, stage.company.head, {
    prepare: (page) => page.clock.install({ time: minutesAgo(-300) }),
  });
  await phone.text('Unanswered · 12 min').waitFor();
  expect(await phone.row('Carla').getAttribute('aria-label')).toContain('Unanswered for 12 minutes');

  stage.server.clock.advance(173 * MINUTE);
  await phone.page.clock.fastForward(173 * MINUTE);

  await phone.text('Unanswered · 3 h 5 min').waitFor();
});

test('the list pages to its end while rows change, and counts more than it has loaded', async () => {
  const clients = [];
  for (let index = 1; index <= 70; index++)
    clients.push(await stage.company.client(`Client ${index}`, { at: minutesAgo(200 - index) }));
  const phone = await chatOf(stage, stage.company.head);
  await phone.text('70 unanswered').waitFor();

  await stage.company.head.reply(clients[0].id, 'Hi');
  await phone.text('69 unanswered').waitFor();
  await phone.row('Client 3').hover();

  const lastNames = async () => {
    await phone.page.mouse.wheel(0, 2000);
    return (await phone.names()).slice(-3);
  };
  await expect.poll(lastNames).toEqual(['Client 69', 'Client 70', 'Client 1']);
});

test('the list keeps its place, and draws no more rows, while a conversation covers it', async () => {
  await crowdWrites(stage.company, 45);
  const phone = await chatOf(stage, stage.company.head);
  await phone.row('Client 3').hover();
  await phone.page.mouse.wheel(0, 1500);
  await phone.row('Client 22').hover();
  const place = await phone.row('Client 22').boundingBox();

  await phone.open('Client 22');
  await phone.send('Hello');
  await phone.text(/^(Sent|Delivered)$/).waitFor();
  expect(await phone.page.getByTestId('inbox-row').count()).toBeLessThan(30);
  await phone.back();

  await expect.poll(() => phone.row('Client 23').boundingBox()).toEqual(place);
});

test('pulling the list down fetches it again', async () => {
  await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await expect.poll(phone.tray).toHaveLength(1);
  await phone.page.waitForLoadState('networkidle');
  const device = await phone.context.newCDPSession(phone.page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });

  await touch('touchStart', 200);
  for (const y of [230, 280, 340, 400]) await touch('touchMove', y);
  const [request] = await Promise.all([phone.page.waitForRequest('**/conversations'), touch('touchEnd')]);

  expect(request.method()).toBe('GET');
  await phone.heading('Inbox').waitFor();
});

test('the empty Inbox links to the page that writes as a client', async () => {
  const phone = await chatOf(stage, stage.company.head);
  await phone.text('No conversations yet. They appear when clients write to a connected channel.').waitFor();

  const [standIn] = await Promise.all([
    phone.context.waitForEvent('page'),
    phone.page.getByRole('link', { name: 'Write as a client' }).click(),
  ]);

  await expect.poll(() => standIn.url()).toBe(`${stage.server.url}/stand-in/`);
});

test('a channel that loses access shows heads a red banner, live, which leads to Channels', async () => {
  const client = await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await phone.row('Carla').waitFor();

  await stage.company.standIn.script(client.channel, ['dead_credential']);
  await stage.company.head.reply(client.id, 'Hi');

  await phone.button(/has a connection error/).click();
  await phone.heading('Channels').waitFor();
  expect(await phone.heading('Inbox').count()).toBe(0);
});

test('a change of role changes the list at once, and what the phone keeps', async () => {
  const { company } = stage;
  const ann = await company.hire('Ann');
  await company.client('Carla', { at: minutesAgo(9), assignee: ann });
  await company.client('Dora', { text: 'Not for a manager' });
  const phone = await chatOf(stage, ann);
  await expect.poll(phone.names).toEqual(['Carla']);

  await company.head.patch(`/team/${ann.userId}`, { role: 'head' });
  await expect.poll(phone.names).toEqual(['Carla', 'Dora']);
  await phone.text('2 unanswered').waitFor();
  await expect.poll(phone.stored).toContain('Not for a manager');

  await company.head.patch(`/team/${ann.userId}`, { role: 'manager' });
  await expect.poll(phone.names).toEqual(['Carla']);
  await phone.text('1 unanswered').waitFor();
  await expect.poll(phone.stored).not.toContain('Not for a manager');
  await expect.poll(phone.tray).toMatchObject([{ title: 'Carla' }]);
});

test('at 320 wide the badge stays whole beside very long, emoji and right-to-left names', async () => {
  const names = [
    'Wolfeschlegelsteinhausenbergerdorff '.repeat(2).trim(),
    '🌸🌸 Lu 👩‍👩‍👧',
    'عبد الرحمن بن محمد الهاشمي',
  ];
  for (const name of names)
    await stage.company.client(name, { text: 'x'.repeat(300), at: minutesAgo(23 * 60 + 45) });
  const phone = await chatOf(stage, stage.company.head, {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  await expect.poll(phone.names).toHaveLength(3);

  const clipped = await phone
    .text('Unanswered · 23 h 45 min')
    .evaluateAll((badges) =>
      badges.map(
        (badge) => badge.scrollWidth > badge.clientWidth || badge.getBoundingClientRect().right > 320,
      ),
    );
  expect(clipped).toEqual([false, false, false]);

  await phone.open(names[0]);
  for (const control of [
    phone.bubble('xxx').getByText('xxx'),
    ...['Reassign', 'No reply needed', 'Send'].map(phone.button),
  ]) {
    const { x, width } = (await control.boundingBox())!;
    expect([x >= 0, x + width <= 320]).toEqual([true, true]);
  }
});
