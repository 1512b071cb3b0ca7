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
  await phone.keptForOffline();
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

test('"No reply needed" and Send ask before they cover messages that were never on screen', async () => {
  const { ann, client, phone } = await openConversation(59);
  const question = phone.dialog(/^\d+ waiting messages have not been on screen$/);
  const unseenCount = async () => Number.parseInt(await question.getByRole('heading').innerText());

  await phone.dismiss();
  const atFirst = await unseenCount();
  await phone.button('Show them').click();
  await phone.bubble(`Line ${60 - atFirst + 5}.`).waitFor();
  await phone.send('All noted');
  expect(await unseenCount()).toBeLessThan(atFirst);
  await phone.button('Cancel').click();
  expect(await phone.field('Message').inputValue()).toBe('All noted');
  expect(await ann.row(client.id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 1 });

  await phone.dismiss();
  await phone.button('Clear all 60').waitFor();
  await client.write('Written behind the question');
  await expect.poll(phone.stored).toContain('Written behind the question');
  await phone.button('Clear all 60').click();
  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 61 });
});

test('"Answer all" sends the reply and ends the whole wait', async () => {
  const { ann, client, phone } = await openConversation(39);

  await phone.send('All noted');
  await phone.button('Answer all 40').click();

  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'answered' });
  expect(await client.received()).toEqual(['All noted']);
});

test('Send asks once if a colleague replied after typing began', async () => {
  const { ann, client } = await openConversation();
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.field('Message').fill('It is 90');
  await ann.reply(client.id, 'It costs 90');
  await phone.bubble('It costs 90').waitFor();

  await phone.button('Send').click();
  await phone.dialog('Ann just replied. Send anyway?').getByText('It costs 90').waitFor();
  await phone.button('Cancel').click();
  await phone.send('With delivery, 95');
  await expect.poll(client.received).toEqual(['It costs 90', 'With delivery, 95']);

  await phone.field('Message').fill('Any time');
  await ann.reply(client.id, 'Thank you');
  await phone.bubble('Thank you').waitFor();
  await phone.button('Send').click();
  await phone.button('Send anyway').click();
  await expect.poll(client.received).toContain('Any time');
});

test('a second tap on Send does not wave away the question about a colleague’s reply', async () => {
  const { client, phone } = await openConversation();
  await phone.field('Message').fill('It is 90');
  await stage.company.head.reply(client.id, 'It costs 95');

  await phone.button('Send').evaluate(async (send: HTMLElement) => {
    const { x, y } = send.getBoundingClientRect();
    send.click();
    while (!document.body.innerText.includes('just replied')) await new Promise(requestAnimationFrame);
    (document.elementFromPoint(x + 20, y + 20) as HTMLElement).click();
  });

  await phone.button('Send anyway').click();
  await expect.poll(client.received).toEqual(['It costs 95', 'It is 90']);
});

test('case 30: of two queued replies the channel refuses the first, and the row says "Not delivered"', async () => {
  const { ann, client, phone } = await openConversation();
  await phone.setOffline(true);
  await phone.send('It is 90');
  await phone.send('Let me know');
  await stage.company.standIn.script(client.channel, ['permanent']);

  await phone.setOffline(false);

  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'answered', notDelivered: true });
  await phone.back();
  await expect.poll(() => phone.rowText('Carla')).toContain('Not delivered');
});

test('cases 31 and 32: Retry answers what was read since the failure, and no row passes a failure for sent', async () => {
  const { ann, client, phone } = await openConversation();
  await stage.company.standIn.script(client.channel, ['permanent']);
  await phone.send('It is 90');
  await phone.button('Retry').waitFor();
  await phone.dismiss();
  await phone.text('Ann marked “No reply needed”').waitFor();
  await phone.back();
  expect(await phone.rowText('Carla')).not.toContain('It is 90');

  await client.write('hello??');
  await phone.open('Carla');
  await phone.bubble('hello??').waitFor();
  await phone.read();
  await phone.setOffline(true);
  await phone.button('Retry').click();
  await phone.button('Cancel').click();
  await phone.setOffline(false);
  await phone.button('Retry').click();

  await expect.poll(() => ann.row(client.id)).toMatchObject({ state: 'answered', notDelivered: false });
});

test('case 14: Undo brings back the original wait, and the history keeps the reason and who undid it', async () => {
  const { ann, client, phone } = await openConversation();
  await phone.dismiss();
  await phone.text('Ann marked “No reply needed”').waitFor();
  await phone.text('Unanswered · 12 min').waitFor({ state: 'hidden' });
  await phone.button('Add a reason').click();
  await phone.radio('Called the client').click();
  await phone.button('Reason: Called the client').waitFor();
  await expect.poll(() => ann.history(client.id)).toMatchObject({ dismissals: [{ reason: 'called' }] });
  const heads = await chatOf(stage, stage.company.head);
  await heads.open('Carla');
  await heads.text('Reason: Called the client').waitFor();
  expect(await heads.button(/reason/i).count()).toBe(0);

  await phone.setOffline(true);
  await phone.button('Undo').click();
  await phone.button('Cancel').click();
  await phone.setOffline(false);
  expect(await ann.row(client.id)).toMatchObject({ state: 'dismissed' });

  await phone.button('Undo').click();

  await phone.text('Unanswered · 12 min').waitFor();
  await heads.text(/· Undone by Ann, /).waitFor();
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
