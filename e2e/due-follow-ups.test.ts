import { HOUR } from '@sales-chat/core';
import { expect, test } from 'vitest';
import { type Chat, chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

const NOTE = 'Ask about oak';
const STILL_DUE = { state: 'unanswered', waitingFor: 'follow_up', dueNote: NOTE };
const question = (phone: Chat) => phone.dialog('A follow-up is due too');

/** A client for whom both a "thanks" and a due follow-up wait. */
async function bothWaiting(first: 'thanks' | 'follow-up', wroteAt = minutesAgo(5)) {
  const { head } = stage.company;
  const client = await stage.company.client('Carla', { at: wroteAt - 1000 });
  await head.dismiss(client.id);
  const phone = await chatOf(stage, head);
  const steps = [
    () => client.write('thanks', { at: wroteAt }),
    () => head.put(`/conversations/${client.id}/follow-up`, { dueAt: new Date(), note: NOTE }),
  ];
  for (const step of first === 'thanks' ? steps : steps.reverse()) await step();
  await expect.poll(() => phone.rowText('Carla')).toMatch(/thanks\s+Ask about oak\s+Unanswered/);
  return { client, phone, row: () => head.row(client.id) };
}

test.each(['thanks', 'follow-up'] as const)(
  'case 62: with the %s first, the row and the alert show the note, and a dismissal can keep it',
  async (first) => {
    const { phone, row } = await bothWaiting(first);
    await expect.poll(phone.tray).toMatchObject([{ body: expect.stringContaining(`Follow up: ${NOTE}`) }]);
    await phone.open('Carla');

    await phone.dismiss();
    await question(phone).getByText(NOTE).waitFor();
    await phone.button('Cancel').click();
    expect(await row()).toMatchObject({ waitingFor: 'client', dueNote: NOTE });
    await phone.dismiss();
    await phone.button('Keep it').click();

    await expect.poll(row).toMatchObject(STILL_DUE);
  },
);

test.each([
  ['thanks', 'Keep it', STILL_DUE],
  ['follow-up', 'Keep it', STILL_DUE],
  ['follow-up', 'End it too', { state: 'answered', dueNote: null }],
] as const)('case 62: with the %s first, Send asks, offline too: %s', async (first, choice, result) => {
  const { client, phone, row } = await bothWaiting(first);
  await phone.open('Carla');
  await phone.bubble('thanks').waitFor();
  await phone.setOffline(true);

  await phone.send('You are welcome');
  await question(phone).getByText(NOTE).waitFor();
  await phone.button(choice).click();
  await phone.setOffline(false);

  await expect.poll(row).toMatchObject(result);
  expect(await client.received()).toEqual(['You are welcome']);
});

test('case 62: a Done that is undone before it leaves keeps the follow-up, whatever was queued after it', async () => {
  const { phone, row } = await bothWaiting('follow-up');
  await phone.open('Carla');
  await phone.bubble('thanks').waitFor();
  await phone.setOffline(true);
  await phone.button('Done').click();
  await phone.dismiss();
  const pending = phone.page.getByTestId('dismissal').filter({ hasText: 'pending' });
  await expect.poll(() => pending.count()).toBe(2);

  await pending.first().getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => pending.count()).toBe(1);
  await phone.setOffline(false);

  await expect.poll(row).toMatchObject(STILL_DUE);
});

test('case 62: a template asks too', async () => {
  const { phone, row } = await bothWaiting('thanks', Date.now() - 30 * HOUR);
  await phone.open('Carla');
  await phone.page.getByTestId('follow-up').waitFor();

  await phone.button('Send a template').click();
  await phone.button('Keep it').click();
  await phone.button(/^new season/).click();
  await phone.page.getByRole('dialog').getByRole('textbox').fill('Ms Ruiz');
  await phone.button('Send template').click();

  await expect.poll(row).toMatchObject({ ...STILL_DUE, followUp: null });
});

test.each(['thanks', 'follow-up'] as const)(
  'Done ends only the follow-up, with the %s first',
  async (first) => {
    const { phone, row } = await bothWaiting(first);
    await phone.open('Carla');

    await phone.button('Done').click();

    await expect.poll(row).toMatchObject({ waitingFor: 'client', dueNote: null });
    await phone.button('Undo').waitFor();
    expect(await phone.page.getByTestId('wait-bar').innerText()).toMatch(
      /^No reply needed\s+Unanswered[^\n]*$/,
    );
    await phone.button('Undo').click();
    await expect.poll(row).toMatchObject({ waitingFor: 'client', dueNote: NOTE });
  },
);

test('Later sets it again with its note, and is not offered while another is set', async () => {
  const { client, phone, row } = await bothWaiting('follow-up');
  const path = `/conversations/${client.id}/follow-up`;
  await stage.company.head.put(path, { dueAt: new Date(Date.now() + HOUR) });
  await phone.open('Carla');
  await phone.button(/^Follow-up: /).waitFor();
  expect(await phone.button('Later').count()).toBe(0);
  await stage.company.head.delete(path);

  await phone.button('Later').click();
  await phone.button(/^In 3 hours/).click();

  await expect.poll(row).toMatchObject({ waitingFor: 'client', dueNote: null, followUp: { note: NOTE } });
});
