import { expect, test } from 'vitest';
import { chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

async function openConversation(earlierMessages = 0) {
  const ann = await stage.company.hire('Ann');
  const client = await stage.company.client('Carla', { text: 'Thanks!', at: minutesAgo(12), assignee: ann });
  for (let count = 1; count <= earlierMessages; count++)
    await client.write(`Line ${count}.`, { at: minutesAgo(11) + count * 1000 });
  const phone = await chatOf(stage, ann);
  await phone.open('Carla');
  return { ann, client, phone };
}

test('case 3: "No reply needed" tapped offline does not cover a message that came later', async () => {
  const { ann, client, phone } = await openConversation();
  await phone.setOffline(true);
  await phone.dismiss();
  await phone.text('“No reply needed” pending').waitFor();
  await client.write('And 6 chairs', { at: minutesAgo(3) });

  await phone.setOffline(false);

  await phone.text('Still waiting: 1 message had not been seen when “No reply needed” was tapped.').waitFor();
  await phone.bubble('And 6 chairs').getByText('Not seen before the answer').waitFor();
  await phone.text('Unanswered · 3 min').waitFor();
  expect((await ann.history(client.id)).dismissals).toHaveLength(1);
});

test('case 4: a reply queued offline is sent, and the later message keeps the client waiting', async () => {
  const { client, phone } = await openConversation();
  await phone.setOffline(true);
  await phone.send('You are welcome');
  await phone.back();
  expect(await phone.rowText('Carla')).toContain('Reply pending');
  await client.write('And 6 chairs', { at: minutesAgo(3) });

  await phone.setOffline(false);

  await phone.text('Carla is still waiting, with a message you had not seen.').waitFor();
  await expect.poll(() => phone.rowText('Carla')).toContain('Unanswered · 3 min');
  expect(await client.received()).toEqual(['You are welcome']);
  await phone.open('Carla');
  await phone.text('Still waiting: 1 message had not been seen when the reply was written.').waitFor();
});

test('a message below the fold is not seen until it is scrolled to', async () => {
  const { ann, client, phone } = await openConversation(40);
  await phone.bubble('Line 40.').hover();
  await phone.page.mouse.wheel(0, -500);
  await phone.button('Go to the latest').waitFor();
  await client.write('Below the fold');
  await phone.button('1 new message').waitFor();

  await phone.dismiss();

  await phone.text('Still waiting: 1 message had not been seen').waitFor();
  expect(await ann.row(client.id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 42 });
  await phone.dismiss();
  await phone.text('Read the new message first.').click();

  await phone.button('1 new message').click();
  await phone.dismiss();
  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'dismissed' });
});

test('a message that arrives in view is followed, and counts as seen', async () => {
  const { ann, client, phone } = await openConversation(40);
  await client.write('In plain view');
  await phone.bubble('In plain view').waitFor();

  await phone.send('Noted');

  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'answered' });
});

test('scrolling up loads the history back to its first message', async () => {
  const { phone } = await openConversation(120);
  await phone.bubble('Line 120.').hover();

  const firstIsShown = async () => {
    await phone.page.mouse.wheel(0, -600);
    return phone.bubble('Thanks!').isVisible();
  };

  await expect.poll(firstIsShown).toBe(true);
});

test('case 14: Undo brings back the original wait, and the history keeps both steps', async () => {
  const { phone } = await openConversation();
  await phone.dismiss();
  await phone.text('Ann marked “No reply needed”').waitFor();
  await phone.text('Unanswered · 12 min').waitFor({ state: 'hidden' });

  await phone.button('Undo').click();

  await phone.text('Unanswered · 12 min').waitFor();
  await phone.text(/· Undone$/).waitFor();
  expect(await phone.button('Undo').count()).toBe(0);
  await expect.poll(phone.tray).toHaveLength(1);
});

test('case 20: a queued reply to a reassigned client is not sent, and its text can be copied', async () => {
  const { client, phone } = await openConversation();
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.setOffline(true);
  await phone.send('A long, careful offer');
  await stage.company.head.assign(client.id, await stage.company.hire('Bob'));

  await phone.setOffline(false);

  await phone.button('1 reply was not sent').click();
  await phone.dialog('Unsent replies').getByText('The conversation was reassigned.').waitFor();
  await phone.button('Copy text').click();
  await phone.button('Copied').waitFor();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('A long, careful offer');
  expect(await client.received()).toEqual([]);
});

test('case 28: retrying an unconfirmed reply first warns that the client may get it twice', async () => {
  const { client, phone } = await openConversation();
  await stage.company.standIn.script(client.channel, ['drop']);
  await phone.send('Hello');
  await phone.text('Delivery could not be confirmed.').waitFor();

  await phone.button('Retry').click();
  await phone.text('the client may get it twice').waitFor();
  await phone.button('Cancel').click();
  expect(await client.received()).toEqual([]);

  await phone.button('Retry').click();
  await phone.button('Send again').click();
  await phone
    .bubble('Hello')
    .getByText(/^(Sent|Delivered)$/)
    .waitFor();
  expect(await client.received()).toEqual(['Hello']);
});

test('a tapped alert opens its conversation, and comes back silently if the client is left waiting', async () => {
  const { client, phone } = await openConversation();
  await phone.back();
  await client.write('Are you there?');
  await expect.poll(phone.tray).toMatchObject([{ body: 'Are you there?', silent: false }]);

  await phone.tapAlert(client.id);
  await phone.bubble('Are you there?').waitFor();
  expect(await phone.tray()).toEqual([]);

  await phone.back();
  await expect.poll(phone.tray).toMatchObject([{ title: 'Carla', silent: true }]);
});

test('after 24 hours the composer warns of the reply window, offers the phone number and still sends', async () => {
  const client = await stage.company.client('Carla', { at: minutesAgo(25 * 60) });
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');

  await phone.text('The client last wrote over 24 hours ago').waitFor();
  await phone.page.getByRole('link', { name: `Call +${client.bodies.client.phone}` }).waitFor();
  await phone.send('Sorry for the delay');
  await expect.poll(client.received).toEqual(['Sorry for the delay']);
});

test('a toast covers neither the newest message nor "No reply needed"', async () => {
  const { client, phone } = await openConversation();
  await phone.setOffline(true);
  await phone.dismiss();
  await phone.back();
  await client.write('And 6 chairs');
  await phone.setOffline(false);
  const toast = phone.text('Carla is still waiting, with a message you had not seen.');
  await toast.waitFor();

  await phone.open('Carla');

  const { y, height } = await toast.boundingBox();
  expect(y + height).toBeLessThan((await phone.bubble('And 6 chairs').boundingBox()).y);
});
