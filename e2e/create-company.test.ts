import { describe, expect, test } from 'vitest';
import { connectChannel, createCompany, openCompanyPage, rowOf } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Create company', () => {
  const stage = useStage();

  test('acceptance 1: a new company opens on an empty Channels, and its Inbox is empty', async () => {
    const phone = await stage.phoneOf({ email: 'first@new.example' });
    await createCompany(phone, 'Oak & Ash');

    await phone.text('No channels yet').waitFor();
    expect(await phone.tab('Channels').getAttribute('aria-selected')).toBe('true');
    await phone.openTab('Inbox');
    await phone
      .text('No conversations yet. They appear when clients write to a connected channel.')
      .waitFor();
  });

  test.each(['A', 'x'.repeat(81)])('a name outside 2 to 80 characters is refused, and kept', async (name) => {
    const phone = await stage.phoneOf({ email: 'unsure@new.example' });
    await phone.field('Company name').fill(name);
    await phone.page.keyboard.press('Enter');
    await phone.text('A company name has 2 to 80 characters.').waitFor();
    expect(await phone.field('Company name').inputValue()).toBe(name);
  });

  test('someone who is invited after signing in joins by themself', async () => {
    const email = 'early@new.example';
    const phone = await stage.phoneOf({ email });
    await phone.field('Company name').fill('By mistake');
    await stage.company.head.post('/team/invite', { email, role: 'manager' });
    await phone.text('You have joined Oak & Ash.').waitFor();
    await phone.heading('Inbox').waitFor();
    expect(await phone.tabNames()).toEqual(['Inbox', 'Settings']);
  });

  test('a deactivated manager is told so, and can undo a company that they then made', async () => {
    const { head } = stage.company;
    const ana = await stage.company.hire('Ana');
    await head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    const phone = await stage.phoneOf(ana, { timezoneId: 'America/Lima' });
    await phone.heading('Your account was deactivated').waitFor();

    await phone.button('Create a company of my own').click();
    await createCompany(phone, 'By mistake');
    await openCompanyPage(phone);
    await phone.button(/America\/Lima/).waitFor();
    await phone.button('Delete company').click();
    await phone.dialog('Delete By mistake?').getByRole('button', { name: 'Delete company' }).click();
    await phone.heading('Your account was deactivated').waitFor();

    await head.patch(`/team/${ana.userId}`, { status: 'active' });
    await phone.heading('Inbox').waitFor();
  });

  test('a lapsed invitation is named, and one sent again opens the Inbox', async () => {
    const { head } = stage.company;
    const late = await head.post('/team/invite', { email: 'late@new.example', role: 'manager' });
    stage.server.clock.advance(14 * 86_400_000);
    const phone = await stage.phoneOf(late);
    await phone.heading('Your invitation has lapsed').waitFor();

    await head.post(`/team/${late.userId}/resend`);
    await phone.heading('Inbox').waitFor();
  });

  test('a newcomer follows the app to the stand-in page, writes as a client, and sees the reply there', async () => {
    const phone = await stage.phoneOf({ email: 'curious@new.example' });
    await createCompany(phone, 'Try-out');
    await connectChannel(phone, 'Messenger', 'newcomer');
    await phone.openTab('Inbox');
    const opened = phone.context.waitForEvent('page');
    await phone.page.getByRole('link', { name: 'Write as a client' }).click();

    const standIn = await opened;
    const channel = standIn.getByLabel('Channel');
    const account = await channel.getByRole('option', { name: 'newcomer' }).textContent();
    await channel.selectOption({ label: account! });
    await standIn.getByLabel('Your name').fill('Maria');
    await standIn.getByLabel('Message').fill('Do you deliver?');
    await standIn.getByRole('button', { name: 'Send' }).click();

    await phone.page.bringToFront();
    await rowOf(phone, 'Maria').getByText('Unanswered · <1 min').waitFor();
    await phone.tab('Inbox, 1 unanswered').waitFor();
    await rowOf(phone, 'Maria').click();
    await phone.field('Message').fill('We do.');
    await phone.button('Send').click();
    await standIn.bringToFront();
    await expect.poll(() => standIn.getByRole('log').textContent()).toContain('We do.');
  });
});
