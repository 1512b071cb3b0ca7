import { describe, expect, test } from 'vitest';
import type { Phone } from './support/phone.ts';
import { connectChannel, storedText } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Channels', () => {
  const stage = useStage();

  async function openChannels() {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Channels');
    return phone;
  }
  const rowOf = (phone: Phone, account: string) => phone.button(new RegExp(account));
  const wordsOf = (phone: Phone, account: string) => () => rowOf(phone, account).innerText();

  test('a new channel shows "No events yet" until a client writes, and its token is stored nowhere', async () => {
    const phone = await openChannels();
    await connectChannel(phone, 'Social DM', ' 1700 42 ', 'Bearer very-secret-token');
    await expect.poll(wordsOf(phone, '170042')).toMatch(/Social DM · Active\s+No events yet/);
    expect(await storedText(phone)).not.toContain('very-secret-token');

    await stage.company.standIn.write({ type: 'social_dm', accountRef: '170042' }, 'Maria', 'Hello');
    await expect.poll(wordsOf(phone, '170042')).toMatch(/Last event: \d+:\d\d [AP]M/);
    await phone.button('Connect').click();
    expect(await phone.field('Access token').inputValue()).toBe('');
  });

  test('the form says where each value comes from, and that local mode takes any', async () => {
    const phone = await openChannels();
    await phone.button('Connect').click();
    const form = phone.dialog('Connect a channel');
    expect(await form.innerText()).toMatch(/any account ID and any token[^]*Phone number ID[^]*System users/);
    await phone.radio('Social DM').click();
    expect(await form.innerText()).toContain('Generate token');
  });

  test('a type whose URL is set is not said to take any token', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.page.route('**/me', async (route) => {
      const me = await (await route.fetch()).json();
      await route.fulfill({ json: { ...me, server: { ...me.server, standInTypes: ['social_dm'] } } });
    });
    await phone.page.reload();
    await phone.openTab('Channels');
    await phone.button('Connect').click();
    const words = () => phone.dialog('Connect a channel').innerText();
    await expect.poll(words).not.toContain('any token');
    await phone.radio('Social DM').click();
    expect(await words()).toContain('any token');
  });

  test('empty fields and a refusal by the channel are explained, and what was typed outlives closing', async () => {
    const phone = await openChannels();
    await phone.button('Connect').click();
    await phone.button('Connect channel').click();
    await phone.text('Enter the account ID').waitFor();
    await phone.text('Enter the access token').waitFor();

    await stage.company.standIn.script(
      { type: 'messenger', accountRef: '4711' },
      ['dead_credential'],
      'connect',
    );
    await phone.field('Account ID').fill('4711');
    await phone.field('Access token').fill('expired');
    await phone.page.keyboard.press('Enter');
    await phone.text('The channel refused the connection.').waitFor();

    await phone.button('Close').click();
    await phone.dialog('Connect a channel').waitFor({ state: 'detached' });
    await phone.button('Connect').click();
    expect(await phone.field('Account ID').inputValue()).toBe('4711');
  });

  test('the Inbox banner leads to a channel in error, whose reason shows, and a new token mends it', async () => {
    const { head, messenger, standIn } = stage.company;
    const maria = await stage.company.client('Maria');
    const phone = await stage.phoneOf(head);
    await standIn.script(messenger, ['dead_credential']);
    await head.reply(maria.id, 'Hello');
    await phone.button(/connection error/).click();

    const { items } = await head.get('/channels');
    const { errorMessage } = items.find(({ id }: { id: string }) => id === messenger.id);
    await expect.poll(wordsOf(phone, messenger.accountRef)).toContain('Messenger · Error');
    expect(await wordsOf(phone, messenger.accountRef)()).toContain(errorMessage);

    await rowOf(phone, messenger.accountRef).click();
    await phone.field('Access token').fill('fresh-token');
    await phone.button('Replace token').click();
    await expect.poll(() => phone.button(/Messenger · Active/).count()).toBe(1);
  });

  test('in Spanish the cause comes before the vendor’s words, and the same token is called untested', async () => {
    const { head, messenger, standIn } = stage.company;
    const maria = await stage.company.client('Maria');
    await standIn.script(messenger, ['no_permission']);
    await head.reply(maria.id, 'Hello');
    await head.patch('/me', { language: 'es' });
    const phone = await stage.phoneOf(head, { locale: 'es-ES' });
    await phone.button(/error de conexión/).click();
    await expect
      .poll(wordsOf(phone, messenger.accountRef))
      .toMatch(/Al token le falta un permiso.*The app may not do this/);

    await rowOf(phone, messenger.accountRef).click();
    await phone.field('Token de acceso').fill(`credential-${messenger.accountRef}`);
    await phone.button('Cambiar token').click();
    await phone.text('El token es el mismo y no se ha probado').waitFor();
    await phone.button(/Mensajería · Error/).waitFor();
  });

  test('a head is warned of a token that will end, and enters a business account that was not found', async () => {
    const { socialDm, standIn, connect } = stage.company;
    await standIn.script({ type: 'messenger', accountRef: '4712' }, ['no_permission'], 'subscribe');
    await connect('messenger', '4712');
    const credential_expires_at = new Date(Date.now() + 6 * 24 * 3_600_000);
    await stage.server.db
      .updateTable('channels')
      .set({ credential_expires_at })
      .where('id', '=', socialDm.id)
      .execute();
    const phone = await stage.phoneOf(stage.company.head);
    await phone.button(/is about to end/).click();
    await phone.button(/could not be renewed/).waitFor();

    await phone.button(/Enter the business account ID/).click();
    await phone.button(/^Business account ID/).click();
    await phone.field('Business account ID').fill('24712');
    await phone.button('Save and subscribe').click();
    await phone.button(/Enter the business account ID/).waitFor({ state: 'detached' });
  });

  test('on a small phone a finger scrolls the form to its button', async () => {
    const phone = await stage.phoneOf(stage.company.head, { viewport: { width: 320, height: 480 } });
    await phone.openTab('Channels');
    await phone.button('Connect').click();
    await expect
      .poll(async () => (await phone.heading('Connect a channel').boundingBox())?.y)
      .toBeLessThan(70);
    const buttonBottom = () =>
      phone.button('Connect channel').evaluate((button) => button.getBoundingClientRect().bottom);
    expect(await buttonBottom()).toBeGreaterThan(480);

    const touch = await phone.context.newCDPSession(phone.page);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 8, y: 450 }] });
    for (let y = 440; y > 100; y -= 10)
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 8, y }] });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(buttonBottom).toBeLessThanOrEqual(480);

    // Bringing a control into view, as focus does, scrolls the form and never shifts the sheet itself.
    await phone.button('Connect channel').evaluate((button) => button.scrollIntoView());
    expect(await buttonBottom()).toBeGreaterThan(455);
  });

  test('Disconnect asks first, and the same account can be connected again', async () => {
    const phone = await openChannels();
    const askToDisconnect = async () => {
      await phone.button(/Messenger · Active/).click();
      await phone.button('Disconnect').click();
      return phone.dialog(/^Disconnect .*\?$/);
    };

    await (await askToDisconnect()).getByRole('button', { name: 'Cancel' }).click();
    const { items } = await stage.company.head.get('/channels');
    expect(items.map(({ status }: { status: string }) => status)).toEqual(['active', 'active']);

    await (await askToDisconnect()).getByRole('button', { name: 'Disconnect' }).click();
    await phone.button(/Messenger · Disconnected/).click();
    await phone.field('Access token').fill('another');
    await phone.button('Reconnect').click();
    await phone.button(/Messenger · Active/).waitFor();
  });
});
