import { DAY, HOUR } from '@sales-chat/core';
import { expect, test } from 'vitest';
import { chatOf, MINUTE, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

async function openConversation() {
  const ann = await stage.company.hire('Ann');
  const question = { text: 'Can it come by Friday?', at: minutesAgo(22 * 60), assignee: ann };
  const client = await stage.company.client('Carla', question);
  const phone = await chatOf(stage, ann);
  await phone.open('Carla');
  const followUp = async () => (await ann.row(client.id)).followUp;
  return { ann, client, phone, followUp };
}

test('"I\'ll check and get back to you" comes back in red, with its note, until it is answered', async () => {
  const { ann, client, phone, followUp } = await openConversation();
  await phone.text(/^The reply window closes in (2 h|1 h 59 min)/).waitFor();
  await phone.send('I’ll check and get back to you');

  await phone.button('Remind me').click();
  expect(await phone.button(/^In 1 hour/).innerText()).not.toContain('After the reply window closes');
  expect(await phone.button(/^In 3 hours/).innerText()).toContain('After the reply window closes');
  await phone.field('Note (optional)').fill('Ask the workshop');
  await phone.button('Close').click();
  await phone.dialog('Remind me').waitFor({ state: 'detached' });
  await phone.button('Remind me').click();
  await phone.button(/^In 1 hour/).click();
  await expect.poll(followUp).toMatchObject({ note: 'Ask the workshop' });

  await client.write('thanks');
  await phone.bubble('thanks').waitFor();
  await phone.dismiss();
  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'dismissed' });
  await phone.button(/^Follow-up: .*Ask the workshop$/).waitFor();
  await phone.back();

  stage.server.passTime(HOUR + MINUTE);

  await expect.poll(() => phone.rowText('Carla')).toMatch(/(?=[^]*Follow up · )[^]*Ask the workshop/);
  await phone.open('Carla');
  await phone.page
    .getByTestId('wait-bar')
    .getByText(/^Follow up · /)
    .waitFor();
  await phone.send('Yes, Friday morning');
  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'answered', followUp: null });
  expect(await client.received()).toEqual(['I’ll check and get back to you', 'Yes, Friday morning']);
});

test('a follow-up set offline survives a reload, and Done ends it, with an Undo', async () => {
  const { phone, followUp } = await openConversation();
  await phone.keptForOffline();
  await expect.poll(phone.stored).toContain('/history/');
  await phone.setOffline(true);
  await phone.send('I’ll check');
  await phone.button('Remind me').click();
  await phone.button(/^Tomorrow morning/).click();
  const pending = phone.button('Follow-up: Tomorrow, 9:00 AM. Pending');
  await pending.waitFor();

  await phone.page.reload();

  await pending.waitFor();
  await phone.setOffline(false);
  const tomorrow = new Date(Date.now() + DAY).toISOString().slice(0, 10);
  await expect.poll(followUp).toMatchObject({ dueAt: `${tomorrow}T09:00:00.000Z` });
  await phone.button('Done').click();
  await expect.poll(followUp).toBeNull();
  await phone.button('Remind me').waitFor();
  await phone.button('Undo').click();
  await expect.poll(followUp).toMatchObject({ dueAt: `${tomorrow}T09:00:00.000Z` });
});

test('with hours set it offers the next opening, and any day and time can be chosen', async () => {
  const { ann, client, phone, followUp } = await openConversation();
  await stage.company.head.patch('/company', { hours: { mon: [{ from: '10:30', to: '18:00' }] } });
  await ann.reply(client.id, 'I’ll check');

  await phone.button('Remind me').click();
  await phone.button(/^At the next opening.*10:30 AM/).waitFor();
  await phone.button('Choose a day and time').click();
  await phone.field('Day').fill('today');
  await phone.field('Time').fill('0');
  await phone.text('That time has passed.').waitFor();
  await phone.field('Day').fill('soon');
  await phone.button('Set follow-up').click();
  await phone.text('Type a date such as').waitFor();
  const later = new Date(Date.now() + 10 * DAY).toISOString();
  await phone.field('Day').fill(later.slice(8, 10));
  await phone.field('Time').fill('4');
  await phone.button('Set follow-up').click();

  await expect.poll(followUp).toMatchObject({ dueAt: `${later.slice(0, 10)}T16:00:00.000Z` });
});

test('a second tap on a time sets it once, and an edit keeps its time', async () => {
  const { ann, client, phone, followUp } = await openConversation();
  await phone.send('I’ll check');
  await phone.button('Remind me').click();

  await phone.button(/^In 3 hours/).evaluate(async (choice: HTMLElement) => {
    choice.click();
    await new Promise((resolve) => setTimeout(resolve, 60));
    choice.click();
  });

  await expect.poll(followUp).not.toBeNull();
  const { dueAt } = await followUp();
  await phone.dialog('Remind me').waitFor({ state: 'detached' });
  await phone.button(/^Follow-up: /).click();
  await phone.field('Note (optional)').fill('Oak');
  await phone.button(/^Keep the time/).click();
  await expect.poll(followUp).toMatchObject({ dueAt, note: 'Oak' });

  await phone.dialog('Remind me').waitFor({ state: 'detached' });
  await phone.button(/^Follow-up: /).click();
  await phone.field('Note (optional)').fill('Pine');
  await phone.button('Choose a day and time').click();
  await phone.button('Set follow-up').click();
  await expect.poll(followUp).toMatchObject({ dueAt, note: 'Pine' });
  expect((await ann.history(client.id)).followUpMarks.map(({ note }) => note)).toEqual(['Pine', 'Oak', null]);
});

test('Done on a follow-up whose answer is slow leaves the one that a colleague set since', async () => {
  const { client, phone, followUp } = await openConversation();
  let noteDoneTapped = () => {};
  const isDoneTapped = new Promise<void>((resolve) => (noteDoneTapped = resolve));
  await phone.page.route('**/follow-up', async (route) => {
    const response = await route.fetch();
    await isDoneTapped;
    await route.fulfill({ response });
  });
  await phone.send('I’ll check');
  await phone.button('Remind me').click();
  await phone.button(/^In 1 hour/).click();
  await expect.poll(followUp).toMatchObject({ byName: 'Ann' });
  const theirs = { dueAt: new Date(Date.now() + DAY), note: 'The head’s' };
  await stage.company.head.put(`/conversations/${client.id}/follow-up`, theirs);

  const ended = phone.page.waitForResponse((response) => response.request().method() === 'DELETE');
  await phone.button('Done').click();
  noteDoneTapped();
  await ended;

  await phone.button(/^Follow-up: .*The head’s$/).waitFor();
  expect(await followUp()).toMatchObject({ note: 'The head’s' });
});
