import { expect, test } from 'vitest';
import { chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const PRICE = { title: 'Price', text: 'Hello {name}, it is 90.' };

test('from one client’s Send to the next one’s, with a saved reply, takes four taps', async () => {
  await stage.company.head.post('/saved-replies', PRICE);
  await stage.company.client('Carla', { at: minutesAgo(9) });
  const dora = await stage.company.client('Dora', { text: 'How much is it?', at: minutesAgo(5) });
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.send('Coming right up');

  await phone.button('Next').click();
  await phone.bubble('How much is it?').waitFor();
  await phone.button('Saved replies').click();
  await phone.button(/^Price/).click();
  await phone.button('Send').click();

  await expect.poll(dora.received).toEqual(['Hello Dora, it is 90.']);
  expect(await phone.button('Next').count()).toBe(0);
});

test('Send fills in the saved reply that a slash matches, and sends one that matches none', async () => {
  await stage.company.head.post('/saved-replies', PRICE);
  const client = await stage.company.client('Carla');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.field('Message').fill('/price');
  await phone.button(/^Price/).waitFor();

  await phone.button('Send').click();

  await expect.poll(() => phone.field('Message').inputValue()).toBe('Hello Carla, it is 90.');
  await phone.send('/month');
  await expect.poll(client.received).toEqual(['/month']);
});

test('a manager adds, edits and deletes their own, and finds anyone’s with a slash, offline too', async () => {
  const ann = await stage.company.hire('Ann');
  await stage.company.client('Carla', { assignee: ann });
  const phone = await chatOf(stage, ann);
  const titles = async () => (await ann.get('/saved-replies')).items.map(({ title }) => title);
  await phone.open('Carla');
  await phone.button('Saved replies').click();
  await phone.text('Save an answer that you often type').waitFor();
  await stage.company.head.post('/saved-replies', PRICE);
  await phone.button(/^Price/).waitFor();
  expect(await phone.button('Edit Price').count()).toBe(0);

  await phone.button('New saved reply').click();
  await phone.field('Text').fill('We open at 9.');
  await phone.button('Save').click();
  await phone.text('Give it a title').waitFor();
  await phone.button('Close').click();
  await phone.dialog('New saved reply').waitFor({ state: 'detached' });
  await phone.button('Saved replies').click();
  await phone.field('Title').fill('Hours');
  expect(await phone.field('Text').inputValue()).toBe('We open at 9.');
  await phone.button('Save').click();
  await phone.button('Edit Hours').click();
  await phone.field('Title').fill('Opening');
  await phone.button('Save').click();
  await phone.button('Edit Opening').click();
  expect(await titles()).toEqual(['Opening', 'Price']);
  await phone.button('Delete').click();
  await phone.dialog('Delete this saved reply?').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(titles).toEqual(['Price']);

  await phone.keptForOffline();
  await expect.poll(phone.stored).not.toContain('We open at 9.');
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.field('Message').fill('Good question.\n/PRÍ');
  await phone.button(/^Price/).click();
  expect(await phone.field('Message').inputValue()).toBe('Good question.\nHello Carla, it is 90.');
});

test('one whose response was lost is stored once, with the words that were saved last', async () => {
  const { head } = stage.company;
  await stage.company.client('Carla');
  const phone = await chatOf(stage, head);
  await phone.open('Carla');
  await phone.button('Saved replies').click();
  await phone.button('New saved reply').click();
  await phone.field('Title').fill('Hours');
  await phone.field('Text').fill('We open at 9.');
  await phone.page.route('**/saved-replies', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await phone.button('Save').click();
  await phone
    .dialog('New saved reply')
    .getByText(/did not answer/)
    .waitFor();
  await phone.field('Text').fill('We open at 10.');
  await phone.button('Save').click();

  await phone.dialog('Saved replies').waitFor();
  expect((await head.get('/saved-replies')).items).toMatchObject([{ text: 'We open at 10.' }]);
});

test('an open edit shows a head’s newer words before it replaces them, and keeps what was typed', async () => {
  const ann = await stage.company.hire('Ann');
  await stage.company.client('Carla', { assignee: ann });
  const { id } = await ann.post('/saved-replies', PRICE);
  const stored = async () => (await ann.get('/saved-replies')).items[0].text;
  const phone = await chatOf(stage, ann);
  await phone.open('Carla');
  await phone.button('Saved replies').click();
  await phone.button('Edit Price').click();
  await phone.field('Text').fill('It is 90, with delivery.');
  await stage.company.head.patch(`/saved-replies/${id}`, { text: 'It is 120 now.' });

  await phone.button('Save').click();

  await phone.text(/^Someone changed this reply.*It is 120 now/).waitFor();
  expect(await stored()).toBe('It is 120 now.');
  expect(await phone.field('Text').inputValue()).toBe('It is 90, with delivery.');
  await phone.button('Save').click();
  await expect.poll(stored).toBe('It is 90, with delivery.');
});
