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
  await expect.poll(phone.tray).toEqual([{ title: 'Carla', body: 'Are you there?', silent: false }]);
  await head.reply(carla.id, 'From my other phone');
  await expect.poll(phone.tray).toEqual([]);

  await phone.back();
  await phone.openTab('Settings');
  await phone.text('A closed page gets no alerts').waitFor();
  await phone.button('Send a test alert').click();
  await phone.text('Shown by the app itself').waitFor();
  await expect.poll(phone.tray).toMatchObject([{ title: 'Test alert', silent: false }]);
});

it('the page can be added to a home screen', async () => {
  const get = (path: string) => fetch(stage.server.url + path);
  const [, link] = /rel="manifest" href="(.+?)"/.exec(await (await get('/')).text())!;

  const { display, icons } = await (await get(link!)).json();

  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
  for (const { src } of icons) expect((await get(src)).headers.get('content-type')).toBe('image/png');
});
