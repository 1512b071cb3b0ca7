import { describe, expect, test } from 'vitest';
import { rowOf, storedText } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Settings', () => {
  const stage = useStage();
  const profile = async () => (await stage.company.head.get('/me')).user;

  test('a new display name is saved and shows on the Team tab; a blank one is refused', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Settings');
    await phone.button('Change display name').click();
    await phone.field('Display name').fill('   ');
    await phone.button('Save').click();
    await phone.text('A name has 1 to 80 characters.').waitFor();

    await phone.field('Display name').fill(' Helen  Ward ');
    await phone.button('Save').click();
    await phone.openTab('Team');
    await phone.button(/^Helen Ward \(you\)/).waitFor();
    expect((await profile()).displayName).toBe('Helen Ward');
  });

  test('the notification switch is saved, and springs back with a reason when it cannot be', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Settings');
    const toggle = phone.page.getByRole('switch', { name: 'Notifications' });
    const saved = phone.page.waitForResponse((response) => response.request().method() === 'PATCH');
    await toggle.click();
    await (await saved).finished();
    expect((await profile()).notificationsOn).toBe(false);
    expect(await phone.text('Notifications are blocked').count()).toBe(0);

    await phone.context.setOffline(true);
    await phone.text('Offline').waitFor();
    await toggle.click();
    await phone.text('The server did not answer.').waitFor();
    expect(await toggle.isChecked()).toBe(false);
  });

  test('a manager sets their own Away, and has no Company page', async () => {
    const ana = await stage.company.hire('Ana');
    const phone = await stage.phoneOf(ana);
    await phone.openTab('Settings');
    await phone.page.getByRole('switch', { name: 'Away' }).click();
    await expect.poll(async () => (await ana.get('/me')).user.away).toBe(true);
    expect(await phone.button(/^Company/).count()).toBe(0);
  });

  test('a client who was erased while the phone was offline leaves it on reconnecting', async () => {
    const { head } = stage.company;
    const maria = await stage.company.client('Maria', { text: 'Is the desk in stock?' });
    const phone = await stage.phoneOf(head);
    await rowOf(phone, 'Maria').click();
    await phone.field('Message').fill('Half a draft');
    await phone.button('Back').click();
    await expect.poll(() => storedText(phone)).toContain('Half a draft');
    await phone.context.setOffline(true);
    await phone.text('Offline').waitFor();
    await head.dismiss(maria.id);
    await head.delete(`/conversations/${maria.id}`);

    await phone.context.setOffline(false);
    await expect.poll(() => storedText(phone), { timeout: 20_000 }).not.toMatch(/Maria|desk|Half a draft/);
  });

  test('a denied permission shows a banner, and the unanswered badges still work', async () => {
    await stage.company.client('Maria');
    const phone = await stage.phoneOf(stage.company.head, { permissions: [] });
    await rowOf(phone, 'Maria')
      .getByText(/^Unanswered/)
      .waitFor();
    await phone.openTab('Settings');
    await phone.button(/^Notifications are blocked/).click();
    await phone.text('open this site’s settings').waitFor();
    expect(await phone.tab('Inbox').getAttribute('aria-label')).toBe('Inbox, 1 unanswered');
  });

  test('signing out warns of an unsent reply, then leaves nothing on the device and sends nothing', async () => {
    const maria = await stage.company.client('Maria', { text: 'Is the desk in stock?' });
    const phone = await stage.phoneOf(stage.company.head);
    await rowOf(phone, 'Maria').click();
    await phone.text('Is the desk in stock?').waitFor();
    await phone.context.setOffline(true);
    await phone.field('Message').fill('Not yet sent');
    await phone.button('Send').click();
    await phone.text('Pending').waitFor();
    await phone.button('Back').click();
    expect(await storedText(phone)).toContain('Not yet sent');

    await phone.openTab('Settings');
    await phone.button('Sign out').click();
    const warning = phone.dialog('Sign out?');
    expect(await warning.innerText()).toContain('1 reply has not been sent.');
    await warning.getByRole('button', { name: 'Sign out' }).click();
    await phone.field('Email').waitFor();
    await expect.poll(() => storedText(phone)).not.toMatch(/Not yet sent|Maria|desk/);

    await phone.context.setOffline(false);
    await phone.signIn(stage.company.head.email);
    await rowOf(phone, 'Maria')
      .getByText(/^Unanswered/)
      .waitFor();
    expect(await maria.received()).toEqual([]);
  });

  test('with nothing unsent, signing out is one tap, and it ends the token', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Settings');
    const ended = phone.page.waitForResponse('**/auth/sign-out');
    await phone.button('Sign out').click();
    const { authorization } = (await ended).request().headers();
    expect((await fetch(`${stage.server.url}/me`, { headers: { authorization } })).status).toBe(401);

    await phone.page.reload();
    await phone.field('Email').waitFor();
  });
});
