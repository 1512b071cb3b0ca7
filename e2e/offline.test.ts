import { expect, test } from 'vitest';
import { chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

async function phoneWithSavedHistory() {
  const client = await stage.company.client('Carla', { text: 'Earlier question', at: minutesAgo(12) });
  await client.write('Latest question');
  const phone = await chatOf(stage, stage.company.head);
  await expect.poll(phone.stored).toContain('Earlier question');
  await phone.keptForOffline();
  return { client, phone };
}

test('a cold start with no network shows the cached Inbox, and a history that was never opened', async () => {
  const { phone } = await phoneWithSavedHistory();
  await phone.setOffline(true);

  await phone.page.reload();

  await phone.text('Offline').waitFor();
  expect(await phone.rowText('Carla')).toContain('Unanswered · 12 min');
  await phone.text('1 unanswered').waitFor();
  await phone.open('Carla');
  await phone.bubble('Earlier question').waitFor();
});

test('replies and a draft written offline survive a restart, and the replies leave in order', async () => {
  const { client, phone } = await phoneWithSavedHistory();
  await phone.setOffline(true);
  await phone.open('Carla');
  for (const text of ['One', 'Two', 'Three']) await phone.send(text);
  await phone.field('Message').fill('Half a thought');

  await phone.page.reload();
  await phone.text('Offline · 3 waiting to be sent').waitFor();
  await phone.setOffline(false);

  await expect.poll(client.received).toEqual(['One', 'Two', 'Three']);
  await expect.poll(() => phone.rowText('Carla')).not.toContain('Unanswered');
  await phone.open('Carla');
  expect(await phone.field('Message').inputValue()).toBe('Half a thought');
});

test('a reply that fails three tries shows as failed with its text, and Retry sends it once', async () => {
  const { client, phone } = await phoneWithSavedHistory();
  let tries = 0;
  await phone.page.route('**/messages', (route) => {
    const fails = route.request().method() === 'POST' && ++tries <= 3;
    return fails ? route.abort() : route.continue();
  });
  await phone.open('Carla');

  await phone.send('Third time unlucky');

  await phone.bubble('Third time unlucky').getByText('Failed').waitFor();
  expect(tries).toBe(3);
  await phone.back();
  expect(await phone.rowText('Carla')).toMatch(/Unanswered[^]*Reply not sent/);

  await phone.open('Carla');
  await phone.button('Retry').click();
  await expect.poll(client.received).toEqual(['Third time unlucky']);
});

test('a reconnect fetches what the open conversation and the list missed', async () => {
  const { client, phone } = await phoneWithSavedHistory();
  await phone.open('Carla');
  await phone.setOffline(true);
  await client.write('Sent meanwhile');
  await stage.company.client('Dora');

  await phone.setOffline(false);

  await phone.bubble('Sent meanwhile').waitFor();
  await phone.back();
  await expect.poll(phone.names).toEqual(['Carla', 'Dora']);
});
