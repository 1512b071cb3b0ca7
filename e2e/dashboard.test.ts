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
    expect(await card(phone, 'Ana').innerText()).toMatch(/1\s+Unanswered now/);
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
