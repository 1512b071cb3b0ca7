import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import type { TestClient } from '../apps/server/test/support/company.ts';
import { chatOf, MINUTE } from './support/chat.ts';
import { VOICE, writeRaw } from './support/messages.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const WITH_CLIPBOARD = { permissions: ['notifications', 'clipboard-read', 'clipboard-write'] };

const longPress = (target: Locator) => target.click({ delay: 700 });

async function sendFile(
  client: TestClient,
  type: string,
  file: { mime: string; bytes: Buffer },
  fields: object,
) {
  const { id } = await stage.company.standIn.addFile(file);
  await writeRaw(client, type, { id, mime_type: file.mime, ...fields });
}

test('a voice note plays in its bubble with its length, and one that cannot be played offers the file', async () => {
  const client = await stage.company.client('Carla');
  await sendFile(client, 'audio', VOICE, { voice: true });
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');

  await phone.button('Play, Voice message, 0:03').click();
  await phone.text(/0:0[12] \/ 0:03/).waitFor();
  await phone.button(/^Pause/).click();
  await phone.button(/^Play/).click();
  await phone.text('Voice message · 0:03').waitFor();

  await sendFile(client, 'audio', { mime: 'audio/amr', bytes: Buffer.from('#!AMR\n0000000000') }, {});
  await phone.button(/^Play, Audio/).click();
  await phone.page.getByRole('link', { name: 'It cannot be played here' }).waitFor();
});

test('bubbles say what they are about, follow-ups leave their marks, and a long press copies', async () => {
  const { head, standIn, messenger } = stage.company;
  const client = await stage.company.client('Carla', { text: '6 oak chairs', id: `quoted-${head.userId}` });
  const followUp = `/conversations/${client.id}/follow-up`;
  const phone = await chatOf(stage, head, WITH_CLIPBOARD);
  await phone.open('Carla');

  await client.send(client.bodies.quote(`quoted-${head.userId}`, 'Cancel this one'));
  await client.send(client.bodies.aboutProduct('TABLE-7', 'In stock?'));
  await client.send(client.bodies.forward('From my sister'));
  await standIn.write(messenger, 'Carla', '', { kind: 'missed_call' });
  const pdf = { mime: 'application/pdf', bytes: Buffer.from('%PDF-1.4\n%%EOF\n') };
  await sendFile(client, 'document', pdf, { filename: 'Floor plan.pdf' });
  for (const minutes of [60, 120])
    await head.call('PUT', followUp, { dueAt: new Date(Date.now() + minutes * MINUTE).toISOString() });
  await head.call('DELETE', followUp);

  await phone.text('marked the follow-up as done').waitFor();
  expect(await phone.page.getByTestId('follow-up-mark').allInnerTexts()).toEqual([
    expect.stringMatching(/ set a follow-up for .*\d:\d\d.*\n\d+:\d\d/),
    expect.stringContaining(' moved the follow-up to '),
    expect.stringContaining(' marked the follow-up as done'),
  ]);
  expect(await phone.bubble('Cancel this one').innerText()).toMatch(/^6 oak chairs\nCancel this one/);
  await phone.bubble('In stock?').getByText('Product: TABLE-7').waitFor();
  await phone.bubble('From my sister').getByText('Forwarded').waitFor();
  await phone.bubble('Missed call').waitFor();
  await phone.page.getByRole('link', { name: 'Floor plan.pdf PDF' }).waitFor();

  const copied = () => phone.page.evaluate(() => navigator.clipboard.readText());
  await longPress(phone.text('From my sister').last());
  await phone.button('Copy text').click();
  await expect.poll(copied).toBe('From my sister');
  const number = `+${client.bodies.client.phone}`;
  await phone.dialog('From my sister').waitFor({ state: 'detached' });
  await longPress(phone.text(number));
  await phone.button('Copy number').click();
  await expect.poll(copied).toBe(number);
});

test('a head erases a client who is not waiting, and every open screen leaves and forgets them', async () => {
  const { head } = stage.company;
  const ann = await stage.company.hire('Ann');
  const client = await stage.company.client('Carla', { text: 'Forget me please', assignee: ann });
  await ann.patch('/me', { away: true });
  const [phone, annsPhone] = [await chatOf(stage, head, { width: 320 }), await chatOf(stage, ann)];
  await Promise.all([phone.open('Carla'), annsPhone.open('Carla')]);
  await phone.text('Ann · away').waitFor();
  expect(await annsPhone.button('More actions').count()).toBe(0);

  await phone.button('More actions').click();
  await phone.dialog('Carla').getByText('This client is waiting.').waitFor();
  expect(await phone.button('Erase this client').isDisabled()).toBe(true);
  await ann.dismiss(client.id);
  await phone.button('Erase this client').click();
  await client.write('One more thing');
  await phone.button('Erase').click();
  await phone.dialog('Erase Carla?').getByText('This client is waiting.').waitFor();
  await ann.dismiss(client.id);
  await expect.poll(annsPhone.stored).toContain('/seen/');
  await phone.button('Erase').click();

  for (const one of [phone, annsPhone]) {
    await one.text('Conversation erased').waitFor();
    await one.heading('Inbox').waitFor();
    await expect.poll(one.stored).not.toMatch(/Forget me|Carla|\/seen\/|\/history\//);
  }
});
