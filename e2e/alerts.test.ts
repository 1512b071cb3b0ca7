import { expect, it } from 'vitest';
import { chatOf } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

it('in a phone’s browser an alert shows, is reworded, opens its client, and is cleared by a reply elsewhere', async () => {
  const { head } = stage.company;
  const phone = await chatOf(stage, head);
  await expect(phone.page.evaluate(() => void new Notification('As a page'))).rejects.toThrow(
    'Illegal constructor',
  );
  await phone.text('No conversations yet').waitFor();

  const carla = await stage.company.client('Carla', { text: 'My card number', id: 'wamid.card' });
  await expect.poll(phone.tray).toEqual([{ title: 'Carla', body: 'My card number', silent: false }]);
  await carla.send(carla.bodies.deletion('wamid.card'));
  await expect.poll(phone.tray).toEqual([{ title: 'Carla', body: 'Message deleted', silent: true }]);

  await phone.tapAlert(carla.id);
  await phone.bubble('Message deleted').waitFor();
  await carla.write('Are you there?');
  await expect.poll(phone.tray).toEqual([{ title: 'Carla', body: 'Are you there?', silent: true }]);
  await phone.back();
  await phone.heading('Inbox').waitFor();
  await carla.write('Hello?');
  await expect.poll(phone.tray).toEqual([{ title: 'Carla', body: 'Hello?', silent: false }]);
  await head.reply(carla.id, 'From my other phone');
  await expect.poll(phone.tray).toEqual([]);

  await phone.openTab('Settings');
  await phone.text('A closed page gets no alerts').waitFor();
  await phone.button('Send a test alert').click();
  await phone.text('Shown by the app itself').waitFor();
  await expect.poll(phone.tray).toMatchObject([{ title: 'Test alert', silent: false }]);
});

it('a message that is deleted after a reload, or while the page is closed, leaves its alert', async () => {
  const phone = await chatOf(stage, stage.company.head);
  const bodies = async () => (await phone.tray()).map(({ body }) => body).sort();
  await phone.text('No conversations yet').waitFor();
  const carla = await stage.company.client('Carla', { text: 'My card', id: 'wamid.first' });
  const dora = await stage.company.client('Dora', { text: 'My PIN', id: 'wamid.second' });
  await expect.poll(bodies).toEqual(['My PIN', 'My card']);

  await phone.page.goto('about:blank');
  await carla.send(carla.bodies.deletion('wamid.first'));
  await phone.page.goto(stage.server.url);
  await expect.poll(bodies).toEqual(['Message deleted', 'My PIN']);
  await dora.send(dora.bodies.deletion('wamid.second'));
  await expect.poll(bodies).toEqual(['Message deleted', 'Message deleted']);
});

it('a name that arrives just after its alert replaces the number', async () => {
  const phone = await chatOf(stage, stage.company.head);
  await phone.text('No conversations yet').waitFor();
  const names = ['Ada', 'Bea', 'Cleo', 'Dora', 'Eva', 'Fay', 'Gia', 'Hana'];

  for (const name of names) await stage.company.client(name, { channel: stage.company.socialDm });

  await expect.poll(async () => (await phone.tray()).map(({ title }) => title).sort()).toEqual(names);
});

it('the tray is not listed while an alert is being shown, which would make Chromium lose it', async () => {
  const phone = await chatOf(stage, stage.company.head);
  await phone.text('No conversations yet').waitFor();
  const watch = await phone.page.evaluateHandle(() => {
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification, getNotifications } = prototype;
    const watch = { isShowing: false, overlaps: 0 };
    prototype.showNotification = async function (...args) {
      watch.isShowing = true;
      // Coming back to the page makes it compare the tray with the server.
      document.dispatchEvent(new Event('visibilitychange'));
      await new Promise((done) => setTimeout(done, 1000));
      await showNotification.apply(this, args);
      watch.isShowing = false;
    };
    prototype.getNotifications = function (...args) {
      if (watch.isShowing) watch.overlaps++;
      return getNotifications.apply(this, args);
    };
    return watch;
  });

  await stage.company.client('Carla');

  await expect.poll(phone.tray).toHaveLength(1);
  expect((await watch.jsonValue()).overlaps).toBe(0);
});

it('a tapped alert opens in the app, though the stand-in’s page was used last', async () => {
  const phone = await chatOf(stage, stage.company.head);
  const carla = await stage.company.client('Carla');
  await expect.poll(phone.tray).toHaveLength(1);
  const standIn = await phone.context.newPage();
  await standIn.goto(`${stage.server.url}/stand-in/`);
  await standIn.bringToFront();

  await phone.tapAlert(carla.id);

  await phone.bubble('Hello').waitFor();
});

it('with the network cut, the test alert does not report success', async () => {
  const phone = await chatOf(stage, stage.company.head);
  await phone.openTab('Settings');
  await phone.keptForOffline();
  await phone.setOffline(true);

  await phone.button('Send a test alert').click();

  await expect.poll(() => phone.button(/^Send a test alert/).innerText()).toMatch(/did not answer/);
  expect(await phone.tray()).toEqual([]);
});

it('the Inbox says that notifications are blocked, unless they are switched off', async () => {
  const phone = await chatOf(stage, stage.company.head, { permissions: [] });
  await phone.button(/^Notifications are blocked/).waitFor();

  await stage.company.head.patch('/me', { notificationsOn: false });

  await phone.button(/^Notifications are blocked/).waitFor({ state: 'hidden' });
});

it('the page can be added to a home screen', async () => {
  const get = (path: string) => fetch(stage.server.url + path);
  const [, link] = /rel="manifest" href="(.+?)"/.exec(await (await get('/')).text())!;

  const { display, icons } = await (await get(link!)).json();

  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
  for (const { src } of icons) expect((await get(src)).headers.get('content-type')).toBe('image/png');
});
