import { describe, expect, test } from 'vitest';
import type { Phone } from './support/phone.ts';
import { invite } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Team', () => {
  const stage = useStage();

  async function openTeam() {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Team');
    return phone;
  }
  const member = (phone: Phone, name: string, standing = '') =>
    phone.button(new RegExp(`^${name}.*${standing}`));
  const confirm = (phone: Phone, title: string, label: string) =>
    phone.dialog(title).getByRole('button', { name: label }).click();

  test('an invited person is listed, and turns active as they sign in', async () => {
    const phone = await openTeam();
    await phone.text('No managers yet').waitFor();
    await invite(phone, ' Nora@Team.example ', 'Head of sales');
    await member(phone, 'nora', 'Head of sales · Invited').waitFor();

    await stage.server.signIn('nora@team.example');
    await member(phone, 'nora', 'Head of sales · Active').waitFor();
    expect(await phone.text('No managers yet').count()).toBe(0);
  });

  test('inviting a member again is refused under the field, which keeps its text', async () => {
    const ana = await stage.company.hire('Ana');
    const phone = await openTeam();
    await phone.button('Invite').click();
    await phone.field('Email').fill(ana.email);
    await phone.page.keyboard.press('Enter');
    await phone.text('That person is already in a company').waitFor();
    expect(await phone.field('Email').inputValue()).toBe(ana.email);
  });

  test('an invitation carries a name, and can be withdrawn and sent again', async () => {
    const phone = await openTeam();
    await phone.button('Invite').click();
    await phone.field('Email').fill('omar@team.example');
    await phone.field('Name (optional)').fill('Omar Said');
    await phone.button('Send invitation').click();
    await member(phone, 'Omar Said').click();
    await phone.button('Withdraw invitation').click();
    await confirm(phone, 'Withdraw the invitation?', 'Withdraw invitation');
    await member(phone, 'Omar', 'Invitation withdrawn').waitFor();
    expect((await (await stage.server.signIn('omar@team.example')).get('/me')).company).toBeNull();

    await member(phone, 'Omar').click();
    await phone.button('Resend invitation').click();
    await member(phone, 'Omar', 'Invited').waitFor();
    const omar = stage.server.db.updateTable('members').where('status', '=', 'invited');
    await omar.set({ invitation_problem: 'mail_refused' }).execute();
    await phone.openTab('Inbox');
    await phone.openTab('Team');
    await member(phone, 'Omar', 'Mail refused.*Check the address').waitFor();
  });

  test('Team and the picker show each person’s load as it changes, and tell alike names apart', async () => {
    const { head } = stage.company;
    const [ana, ben] = [await stage.company.hire('Ana'), await stage.company.hire('Ben')];
    await stage.company.hire('Cy');
    const phone = await openTeam();
    await member(phone, 'Ana', '0 waiting').waitFor();
    await stage.company.client('Maria', { assignee: ana });
    await ana.patch('/me', { notificationsOn: false });
    await member(phone, 'Ana', '1 waiting.*Alerts off').click();

    await phone.page.getByRole('switch', { name: 'Away' }).click();
    await expect.poll(async () => (await ana.get('/me')).user.away).toBe(true);
    await phone.page.getByRole('switch', { name: 'Takes new clients' }).click();
    await expect.poll(async () => (await head.get('/team')).items[0].takesNewClients).toBe(false);
    await phone.button('Close').click();
    await member(phone, 'Ben').click();
    await phone.button('Rename').click();
    await phone.field('Display name').fill('ána');
    await phone.button('Save').click();
    await member(phone, 'ána').waitFor();

    await phone.openTab('Inbox');
    await phone.button(/^Manager/).click();
    await phone.radio(new RegExp(`^Ana.*${ana.email}.*1 waiting.*Away.*Alerts off`)).waitFor();
    await phone.radio(/^Cy Manager 0 waiting$/).waitFor();
    await stage.company.client('Luis', { assignee: ben });
    await phone.radio(new RegExp(`^ána.*${ben.email}.*1 waiting`)).waitFor();
  });

  test('a manager has no head’s tabs, and a change of role applies on their open phone', async () => {
    const ana = await stage.company.hire('Ana');
    const anasPhone = await stage.phoneOf(ana);
    await expect.poll(anasPhone.tabNames).toEqual(['Inbox', 'Settings']);

    const phone = await openTeam();
    await member(phone, 'Ana').click();
    await phone.radio(/^Head of sales/).click();
    await anasPhone.openTab('Team');
    await anasPhone.button('Invite').click();
    await anasPhone.field('Email').waitFor();

    await phone.radio(/^Manager/).click();
    await expect.poll(anasPhone.tabNames).toEqual(['Inbox', 'Settings']);
    await anasPhone.heading('Inbox').waitFor();
    await expect.poll(() => anasPhone.page.getByRole('dialog').count()).toBe(0);
  });

  test('deactivating says what happens, signs the member out and unassigns; reactivating lets them in', async () => {
    const { head } = stage.company;
    const ana = await stage.company.hire('Ana');
    const maria = await stage.company.client('Maria', { assignee: ana });
    const anasPhone = await stage.phoneOf(ana);
    const phone = await openTeam();

    await member(phone, 'Ana').click();
    await phone.button('Deactivate').click();
    expect(await phone.dialog('Deactivate Ana?').innerText()).toContain('conversations become unassigned');
    await confirm(phone, 'Deactivate Ana?', 'Deactivate');
    await anasPhone.field('Email').waitFor();
    expect(await head.row(maria.id)).toMatchObject({ assignedTo: null, state: 'unanswered' });

    await member(phone, 'Ana', 'Deactivated').click();
    await phone.button('Reactivate').click();
    await member(phone, 'Ana', 'Manager · Active').waitFor();
    await anasPhone.signIn(ana.email);
    await anasPhone.heading('Inbox').waitFor();
  });

  test('the last head cannot step down, and is told why', async () => {
    const phone = await openTeam();
    await member(phone, 'head \\(you\\)').click();
    await phone.radio(/^Manager/).click();
    await confirm(phone, 'Become a manager?', 'Become a manager');
    await phone.text('The company needs at least one active head of sales.').waitFor();
    expect((await stage.company.head.get('/me')).user.role).toBe('head');
  });

  test('a sheet that is closed the moment it opens does not stay behind', async () => {
    const phone = await openTeam();
    await phone.button('Invite').waitFor();
    await phone.page.evaluate(() => {
      const closeAtOnce = new MutationObserver(() => {
        if (!document.querySelector('[role=dialog]')) return;
        closeAtOnce.disconnect();
        document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
      });
      closeAtOnce.observe(document.body, { childList: true, subtree: true });
    });
    await phone.button('Invite').click();
    await phone.page.waitForTimeout(1000);
    await expect.poll(() => phone.page.getByRole('dialog').count()).toBe(0);
    await invite(phone, 'quick@team.example');
  });
});
