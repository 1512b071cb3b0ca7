import { DAY, HOUR } from '@sales-chat/core';
import { expect, test } from 'vitest';
import { chatOf } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

/** Through the stand-in, which then enforces the window. */
async function clientWhoWrote(name: string, ago: number, channel = stage.company.messenger) {
  const { standIn, head } = stage.company;
  await standIn.write(channel, name, 'Is my quote ready?', { at: Date.now() - ago });
  await expect.poll(() => head.rowOf(name)).toBeDefined();
  return {
    row: () => head.rowOf(name),
    received: async () => (await standIn.received(channel, name)).map(({ text }) => text),
  };
}

test('a client who wrote 30 hours ago is answered by template in five taps from the Inbox', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const phone = await chatOf(stage, stage.company.head);

  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^quote ready/).click();
  await phone.field('Quote').fill('Q-17');
  await phone.text(/About quote Q-17\s+Hello Carla, your quote is ready to see\./).waitFor();
  await phone.text('The channel charges for this message.').waitFor();
  expect(await phone.page.getByRole('checkbox', { name: 'Remind me tomorrow' }).isChecked()).toBe(true);
  await phone.button('Send template').click();

  await expect
    .poll(client.row)
    .toMatchObject({ state: 'answered', followUp: { dueAt: expect.stringContaining('T09:00') } });
  expect(await client.received()).toEqual([expect.stringContaining('Hello Carla, your quote is ready')]);
  await phone
    .bubble('About quote Q-17')
    .getByText(/^(Sent|Delivered)$/)
    .waitFor();
});

test('a template is not sent with a value missing, and needs no reminder if that is unticked', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^new season/).click();
  await phone.text('higher marketing rate').waitFor();

  await phone.button('Send template').click();
  await phone.text('Fill this in.').waitFor();
  await phone.field('Value 1').fill('Ms Ruiz');
  await phone.page.getByRole('checkbox', { name: 'Remind me tomorrow' }).click();
  await phone.button('Send template').click();

  await expect.poll(client.received).toEqual([expect.stringContaining('Hello Ms Ruiz')]);
  await phone.button('Remind me').waitFor();
  expect((await client.row()).followUp).toBeNull();
});

test('a value that is too long is refused in the sheet, whose fields are named in words', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^order update/).click();
  await phone.text(/Order \[Heading\]\s+Hello \[Value 1\]/).waitFor();
  await phone.field('Heading').fill('7'.repeat(55));
  await phone.field('Value 1').fill('Carla');
  await phone.field('Value 2').fill('May');

  await phone.button('Send template').click();

  await phone.dialog('Send a template').getByText('Shorten the values').waitFor();
  await phone.field('Heading').fill('A-7');
  await phone.field('Value 2').press('Home');
  await phone.page.keyboard.type('Monday 12 ');
  await phone.button('Send template').click();
  await expect.poll(client.received).toEqual([expect.stringMatching(/^Order A-7[^]*on Monday 12 May\./)]);
});

test('a template that the channel refuses sets no follow-up, and says so', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  await stage.company.standIn.script(stage.company.messenger, ['permanent']);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^follow up · en/).click();

  await phone.button('Send template').click();

  await phone.text('Follow-up not saved').waitFor();
  expect(await client.row()).toMatchObject({ state: 'unanswered', followUp: null });
});

test('a template that the server refuses holds no other back, and its follow-up goes with it', async () => {
  const { standIn, messenger } = stage.company;
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^follow up · en/).click();
  await standIn.setTemplates(messenger, [
    { name: 'new_season', components: [{ type: 'BODY', text: 'Hello {{1}}.' }] },
    { name: 'quote_ready', components: [{ type: 'BODY', text: 'Quote {{quote}} for {{name}}.' }] },
  ]);
  await phone.button('Send template').click();
  await phone.text('That template is not approved').waitFor();

  await phone.button('Send a template').click();
  await phone.button(/^quote ready/).click();
  await phone.field('Quote').fill('Q-17');
  await phone.button('Send template').click();

  await expect.poll(client.received).toEqual(['Quote Q-17 for Carla.']);
  await phone.button('Discard').click();
  await phone.dialog('Discard this reply?').getByRole('button', { name: 'Discard' }).click();
  await expect.poll(phone.stored).not.toContain('/outbox/');
  expect((await client.row()).followUp).toBeNull();
});

test('case 59: the second person to send a template is asked, and Cancel sets no follow-up', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const ana = await stage.company.hire('Ana', 'head');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^follow up · en/).click();
  await ana.reply((await client.row()).id, '', { template: { name: 'follow_up', language: 'en' } });

  await phone.button('Send template').click();

  await phone.dialog('Ana just replied. Send anyway?').getByText('Sorry for the wait').waitFor();
  await phone.button('Cancel').click();
  await expect.poll(phone.stored).not.toContain('/outbox/');
  expect(await client.received()).toHaveLength(1);
  expect((await client.row()).followUp).toBeNull();
});

test('a template does not move a follow-up that is already set', async () => {
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const dueAt = new Date(Date.now() + HOUR).toISOString();
  await stage.company.head.put(`/conversations/${(await client.row()).id}/follow-up`, { dueAt });
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.button('Send a template').click();
  await phone.button(/^quote ready/).click();

  expect(await phone.page.getByRole('checkbox', { name: 'Remind me tomorrow' }).isChecked()).toBe(false);
});

test('with no template it says so and offers Call, and a reply that the window stops has no Retry', async () => {
  await stage.company.standIn.setTemplates(stage.company.messenger, []);
  const client = await clientWhoWrote('Carla', 30 * HOUR);
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');

  await phone.text('this account has no approved template').waitFor();
  await phone.page.getByRole('link', { name: `Call ${(await client.row()).contact.phone}` }).waitFor();
  await phone.send('Sorry for the delay');

  await phone.bubble('Sorry for the delay').getByText('Failed').waitFor();
  expect(await phone.button('Retry').count()).toBe(0);
});

test('social_dm says how long a reply can still go, and when none can', async () => {
  const recent = await clientWhoWrote('Carla', 30 * HOUR, stage.company.socialDm);
  await clientWhoWrote('Dora', 8 * DAY, stage.company.socialDm);
  const phone = await chatOf(stage, stage.company.head);

  await phone.open('Carla');
  await phone.text(/you can reply for another 5 d 1[78] h/).waitFor();
  await phone.send('Sorry for the delay');
  await expect.poll(recent.received).toEqual(['Sorry for the delay']);

  await phone.back();
  await phone.open('Dora');
  await phone.text('Over 7 days have passed.').waitFor();
});
