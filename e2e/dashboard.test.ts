import { describe, expect, test } from 'vitest';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { card, figuresOf, rowOf } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe('Dashboard', () => {
  const stage = useStage();

  async function openDashboard(options?: PhoneOptions) {
    const phone = await stage.phoneOf(stage.company.head, options);
    await phone.openTab('Dashboard');
    return phone;
  }
  const shown = (phone: Phone, name: string) => expect.poll(() => figuresOf(phone, name));

  async function twoManagersWithAClientEach() {
    const [ana, ben] = [await stage.company.hire('Ana'), await stage.company.hire('Ben')];
    await stage.company.client('Maria', { assignee: ana });
    await stage.company.client('Tom', { assignee: ben });
  }

  test('acceptance 7: a head sees both managers’ clients, and 1 unanswered for each manager', async () => {
    await twoManagersWithAClientEach();
    const phone = await stage.phoneOf(stage.company.head);
    await rowOf(phone, 'Maria').waitFor();
    await rowOf(phone, 'Tom').waitFor();

    await phone.openTab('Dashboard');
    await shown(phone, 'Ana').toMatchObject({ 'Unanswered now': '1' });
    await shown(phone, 'Ben').toMatchObject({ 'Unanswered now': '1' });
    await shown(phone, 'Unassigned').toEqual({ 'Unanswered now': '0', 'Oldest wait': 'none' });
    expect(await card(phone, 'Ana').innerText()).toMatch(/1 unanswered · <?1 min/);
  });

  test('tapping a manager, or Unassigned, opens the Inbox filtered to them', async () => {
    await twoManagersWithAClientEach();
    await stage.company.client('Priya');
    const phone = await openDashboard();
    const listed = () => Promise.all(['Maria', 'Tom', 'Priya'].map((name) => rowOf(phone, name).count()));

    await card(phone, 'Ben').click();
    await phone.button('Manager: Ben').waitFor();
    await expect.poll(listed).toEqual([0, 1, 0]);

    await phone.openTab('Dashboard');
    await card(phone, 'Unassigned').click();
    await expect.poll(listed).toEqual([0, 0, 1]);
  });

  test('it follows new clients, replies, dismissals and undos while open', async () => {
    const ana = await stage.company.hire('Ana');
    const phone = await openDashboard();
    await phone.text('No replies in this period, and nobody is waiting.').waitFor();

    const maria = await stage.company.client('Maria', { assignee: ana });
    await shown(phone, 'Ana').toMatchObject({ 'Unanswered now': '1', 'Median first reply': 'none' });
    await ana.dismiss(maria.id);
    await shown(phone, 'Ana').toMatchObject({ 'Unanswered now': '0', 'No reply needed': '1' });
    await ana.undo(maria.id);
    await ana.reply(maria.id, 'Hello');
    await shown(phone, 'Ana').toMatchObject({ 'Replies sent': '1', 'No reply needed': '0' });
  });

  test('the oldest wait ticks with nothing fetched', async () => {
    await stage.company.client('Maria', { at: Date.now() - 12 * MINUTE });
    const phone = await openDashboard({ prepare: (page) => page.clock.install() });
    await shown(phone, 'Unassigned').toMatchObject({ 'Oldest wait': '12 min' });

    await phone.context.setOffline(true);
    await phone.page.clock.fastForward(3 * MINUTE);
    await shown(phone, 'Unassigned').toMatchObject({ 'Oldest wait': '15 min' });
  });

  test('the weekend’s answerer looks quick, and the head can read what the other dismissed', async () => {
    const { head, hire, client } = stage.company;
    const { clock } = stage.server;
    const [ana, ben] = [await hire('Ana'), await hire('Ben')];
    await head.patch('/company', { hours: { mon: [{ from: '09:00', to: '18:00' }] } });
    clock.set('2027-01-03T01:00:00Z');
    const weekend = await client('Weekend', { assignee: ana, at: clock.now() });
    clock.set('2027-01-04T09:02:00Z');
    await ana.reply(weekend.id, 'Good morning');
    for (let count = 1; count <= 7; count++)
      await ben.dismiss(
        (await client(`Lead ${count}`, { text: `Price of ${count}?`, assignee: ben, at: clock.now() })).id,
      );
    await head.patch(`/team/${ben.userId}`, { status: 'deactivated' });
    const phone = await openDashboard();

    await shown(phone, 'Ana').toMatchObject({ 'Median first reply': '1 d 8 h', 'In working time': '2 min' });
    expect(await card(phone, 'Ben, Deactivated').innerText()).toContain('Deactivated');
    expect(await phone.text('Set your working hours').count()).toBe(0);
    await phone.radio('7 days').click();
    const days = phone.page.getByRole('img', { name: /^(Dec|Jan) \d+\./ });
    await expect.poll(() => days.count()).toBe(7);
    expect(await days.last().getAttribute('aria-label')).toBe(
      'Jan 4. Replies sent: 1. In working time: 2 min',
    );

    await phone.button('No reply needed: 7. 7 clients never answered. 7 with no reason. Ben').click();
    await expect.poll(() => phone.button(/^Lead \d, Price of \d\?, Never answered/).count()).toBe(7);
    await phone.page.reload();
    await rowOf(phone, 'Lead 3').click();
    await phone.page.getByTestId('message').getByText('Price of 3?').waitFor();
    await phone.button('Back').click();
    await phone.text('Ben · 7 days').waitFor();
  });

  test('it leads with the total, fits four members on a screen by longest wait, and offers to set hours', async () => {
    const names = ['Dan', 'Ben', 'Cho', 'Ana'];
    for (const [index, name] of names.entries()) {
      const assignee = await stage.company.hire(name);
      await assignee.dismiss((await stage.company.client(`Thanks ${name}`, { assignee })).id);
      await stage.company.client(`For ${name}`, { assignee, at: Date.now() - (40 - index) * MINUTE });
    }
    const phone = await openDashboard();
    await phone.page
      .getByRole('img', { name: /^Whole team. Unanswered now: 4. Oldest wait: 40 min/ })
      .waitFor();

    const tops = [];
    for (const name of [...names, 'head']) tops.push((await card(phone, name).boundingBox())!.y);
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    expect(tops[4] - tops[0]).toBeLessThan(620);

    await phone.text('Set your working hours').click();
    await phone.heading('Company').waitFor();
  });

  test('ranges are whole days in the viewer’s time zone', async () => {
    const { clock } = stage.server;
    const ana = await stage.company.hire('Ana');
    // 10:30 UTC tomorrow, which is half an hour after midnight in Honolulu.
    const now = Math.ceil(Date.now() / DAY) * DAY + 10.5 * 60 * MINUTE;
    for (const [index, ago] of [20 * DAY, 3 * DAY, 60 * MINUTE, 10 * MINUTE].entries()) {
      clock.set(now - ago);
      const client = await stage.company.client(`Client ${index}`, { assignee: ana, at: clock.now() });
      await ana.reply(client.id, 'Hello');
    }
    clock.set(now);

    const inHonolulu = await openDashboard({ timezoneId: 'Pacific/Honolulu' });
    await shown(inHonolulu, 'Ana').toMatchObject({ 'Replies sent': '1' });

    const phone = await openDashboard();
    for (const [range, replies] of Object.entries({ Today: '2', '7 days': '3', '30 days': '4' })) {
      await phone.radio(range).click();
      await shown(phone, 'Ana').toMatchObject({ 'Replies sent': replies });
    }
  });
});
