import { expect, test } from 'vitest';
import { chatOf, minutesAgo, type Chat } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const search = (phone: Chat, words: string) =>
  phone.page.getByRole('searchbox', { name: 'Search' }).fill(words);

test('four digits take the field and one tap, and a message opens where it was said', async () => {
  const { head, client } = stage.company;
  const carla = await client('Carla', { text: `${'Good morning. '.repeat(20)}¿Tienen el sofá en verde?` });
  for (let count = 1; count <= 60; count++) await carla.write(`Later message ${count}`);
  await head.dismiss(carla.id);
  await client('Dora');
  const { contact, version } = await head.row(carla.id);
  const phone = await chatOf(stage, head);

  await search(phone, contact.phone.slice(-4));
  await expect.poll(phone.names).toEqual(['Carla']);
  await phone.open('Carla');
  await phone.back();

  await search(phone, 'SOFA verd');
  await expect.poll(() => phone.rowText('Carla')).toMatch(/…[^…]{0,30}sofá en verde/);
  await phone.open('Carla');
  await expect
    .poll(async () => (await phone.bubble('sofá').boundingBox())?.y)
    .toSatisfy((y) => y > 0 && y < 600);
  expect((await head.row(carla.id)).version).toBe(version);
  await phone.back();

  await search(phone, 'nowhere');
  await phone.text('Nothing found').waitFor();
  await phone.button('Clear search').click();
  await expect.poll(phone.names).toEqual(['Dora', 'Carla']);
});

test('results and rows forget a client who is erased or passed on', async () => {
  const { head, hire, client } = stage.company;
  const ana = await hire('Ana');
  const [carla, dora] = [
    await client('Carla', { text: 'A walnut desk', assignee: ana }),
    await client('Dora', { text: 'A walnut bed', assignee: ana }),
  ];
  await ana.dismiss(carla.id);
  const phone = await chatOf(stage, ana);
  await Promise.all([phone.page.waitForResponse(/\/search/), search(phone, 'walnut')]);
  await expect.poll(phone.names).toEqual(['Dora', 'Carla']);

  await head.call('DELETE', `/conversations/${carla.id}`);
  await expect.poll(phone.names).toEqual(['Dora']);
  await head.assign(dora.id, head);
  await phone.text('Nothing found').waitFor();

  await phone.button('Clear search').click();
  await phone.text('No conversations yet.').waitFor();
  await expect.poll(phone.stored).not.toMatch(/Carla|walnut/);
});

test('a found message has its own date, and Refresh searches again', async () => {
  const writtenAt = minutesAgo(40 * 24 * 60);
  const carla = await stage.company.client('Carla', { text: 'A walnut desk', at: writtenAt });
  await carla.write('Any news?');
  const phone = await chatOf(stage, stage.company.head);
  await search(phone, 'walnut');
  const month = new Date(writtenAt).toLocaleString('en-US', { month: 'short', timeZone: 'UTC' });
  await expect.poll(() => phone.rowText('Carla')).toMatch(new RegExp(`${month}.*walnut`, 's'));

  await stage.company.client('Dora', { text: 'A walnut bed' });
  await phone.button('Refresh').click();

  await expect.poll(phone.names).toEqual(['Dora', 'Carla']);
});
