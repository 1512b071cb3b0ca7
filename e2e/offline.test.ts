import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../apps/server/src/backup/backup.ts';
import { restore } from '../apps/server/src/backup/restore.ts';
import { freePort } from '../apps/server/test/support/ports.ts';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { tempDir } from '../apps/server/test/support/temp-dir.ts';
import { chatOf, minutesAgo } from './support/chat.ts';
import { WEB_DIR } from './support/phone.ts';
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

  await phone.page.goto(stage.server.url);
  await phone.text('Offline · 3 waiting to be sent').waitFor();
  await phone.setOffline(false);

  await expect.poll(client.received).toEqual(['One', 'Two', 'Three']);
  await expect.poll(() => phone.rowText('Carla')).not.toContain('Unanswered');
  await phone.open('Carla');
  expect(await phone.field('Message').inputValue()).toBe('Half a thought');
});

test('what was queued offline can be taken back after a reload', async () => {
  const { client, phone } = await phoneWithSavedHistory();
  await phone.setOffline(true);
  await phone.open('Carla');
  await phone.dismiss();
  await phone.text('“No reply needed” pending').waitFor();

  await phone.page.reload();
  await phone.button('Undo').click();
  await phone.send('Second thoughts');
  await phone.button('Cancel sending').waitFor();
  await phone.page.reload();
  await phone.button('Cancel sending').click();

  await expect.poll(() => phone.field('Message').inputValue()).toBe('Second thoughts');
  await expect.poll(phone.stored).not.toContain('/outbox/');
  await phone.setOffline(false);
  expect(await stage.company.head.row(client.id)).toMatchObject({ state: 'unanswered', lastSeq: 2 });
});

test('a draft whose client was reassigned while the phone was offline is listed as unsent', async () => {
  const ann = await stage.company.hire('Ann');
  const client = await stage.company.client('Carla', { assignee: ann });
  const phone = await chatOf(stage, ann);
  await phone.open('Carla');
  await phone.field('Message').fill('Half an offer');
  await phone.back();
  await phone.keptForOffline();
  await phone.setOffline(true);
  await stage.company.head.assign(client.id, null);

  await phone.setOffline(false);

  await phone.button('1 reply was not sent').click();
  const words = await phone.dialog('Unsent replies').innerText();
  expect(words).toMatch(/To Carla\s+Half an offer\s+The conversation was reassigned/);
  await expect.poll(phone.stored).not.toContain('/drafts/');
});

test('case 60: a reply whose answer was lost before a reassignment is shown as sent', async () => {
  const ann = await stage.company.hire('Ann');
  const client = await stage.company.client('Carla', { assignee: ann });
  const phone = await chatOf(stage, ann);
  await phone.open('Carla');
  await phone.page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST' || (await client.received()).length > 0) return route.continue();
    await route.fetch();
    await stage.company.head.assign(client.id, null);
    await route.abort();
  });

  await phone.send('It is 100');

  await phone.text('Your reply to Carla was sent.').waitFor();
  expect(await phone.stored()).not.toContain('/outbox/');
  expect(await client.received()).toEqual(['It is 100']);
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

test('while the server restarts the app is offline and keeps a reply pending, then goes on by itself', async () => {
  const options = { env: { DATA_DIR: tempDir(), PORT: String(await freePort()) }, webDir: WEB_DIR };
  let server = await startTestServer(options);
  onTestFinished(() => server.close());
  const company = await server.newCompany();
  const client = await company.client('Carla');
  const phone = await stage.newPhone();
  await phone.page.goto(server.url);
  await phone.signIn(company.head.email);
  await phone.button(/^Carla,/).click();
  await phone.field('Message').fill('Back in a moment');

  await server.close();
  await phone.button('Send').click();
  await phone.text('Offline · 1 waiting to be sent').waitFor();
  server = await startTestServer(options);

  await expect.poll(client.received).toEqual(['Back in a moment']);
  await phone.text(/^Offline/).waitFor({ state: 'hidden' });
  await client.write('Live again');
  await phone.text('Live again').waitFor();
});

test('after a restore an open app shows the restored data, and a tap from before it clears no new message', async () => {
  const storage = { dataDir: tempDir(), databaseUrl: null, secretKey: null };
  const job = { file: `${tempDir()}/backup.tar.gz`, replace: true, progress: () => undefined };
  const options = { env: { DATA_DIR: storage.dataDir, PORT: String(await freePort()) }, webDir: WEB_DIR };
  let server = await startTestServer(options);
  onTestFinished(() => server.close());
  const company = await server.newCompany();
  const client = await company.client('Carla');
  const phone = await stage.newPhone();
  await phone.page.goto(server.url);
  await phone.signIn(company.head.email);
  await phone.button(/^Carla,/).click();
  await backUp(storage, job);
  await client.write('Thanks, that is all');
  await phone.text('Thanks, that is all').waitFor();
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toMatch(/notes[^}]*2\\":/);
  await phone.field('Message').fill('Half a thought');
  await phone.context.setOffline(true);
  await phone.text(/^Offline/).waitFor();
  await phone.button('No reply needed').click();
  await phone.text('“No reply needed” pending').waitFor();

  await server.close();
  await restore(storage, job);
  server = await startTestServer(options);
  await client.write('Cancel my order');
  await phone.context.setOffline(false);

  await phone.text('Cancel my order').waitFor();
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/outbox/');
  expect(await company.head.row(client.id)).toMatchObject({ state: 'unanswered', lastSeq: 2 });
  expect(await phone.text('Thanks, that is all').count()).toBe(0);
  expect(await phone.field('Message').inputValue()).toBe('Half a thought');
});
