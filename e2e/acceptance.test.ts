import { expect, test } from 'vitest';
import { chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

async function managerWithWaitingClient() {
  const ann = await stage.company.hire('Ann');
  const client = await stage.company.client('Carla', {
    text: 'Do you deliver?',
    at: minutesAgo(12),
    assignee: ann,
  });
  const phone = await chatOf(stage, ann);
  await phone.row('Carla').waitFor();
  return { ann, client, phone };
}

const replyStatsOf = (conversationId: string) =>
  stage.server.db
    .selectFrom('reply_stats')
    .select('manager_id')
    .where('conversation_id', '=', conversationId)
    .execute();

test('acceptance 2: a client who writes moves to the top with a badge, and the manager is alerted', async () => {
  const ann = await stage.company.hire('Ann');
  const clients = [];
  for (const name of ['Oldest', 'Middle', 'Newest']) {
    clients.push(await stage.company.client(name, { assignee: ann }));
    await ann.reply(clients.at(-1)!.id, 'Hi');
  }
  const phone = await chatOf(stage, ann);
  await expect.poll(phone.names).toEqual(['Newest', 'Middle', 'Oldest']);

  await clients[0].write('One more thing');

  await expect.poll(phone.names).toEqual(['Oldest', 'Newest', 'Middle']);
  expect(await phone.rowText('Oldest')).toContain('Unanswered · <1 min');
  await expect.poll(phone.tray).toEqual([{ title: 'Oldest', body: 'One more thing', silent: false }]);
});

test('acceptance 3: opening a conversation and going back leaves it unanswered and on top', async () => {
  const { ann, client, phone } = await managerWithWaitingClient();
  await ann.reply((await stage.company.client('Later', { assignee: ann })).id, 'Hi');
  const before = await ann.row(client.id);

  await phone.open('Carla');
  await phone.back();

  await expect.poll(phone.names).toEqual(['Carla', 'Later']);
  expect(await phone.rowText('Carla')).toContain('Unanswered · 12 min');
  await expect.poll(phone.tray).toMatchObject([{ title: 'Carla' }]);
  expect(await ann.row(client.id)).toEqual(before);
});

test('acceptance 4: a reply shows as sent and clears the badge and the alert, on a second device too', async () => {
  const { ann, client, phone } = await managerWithWaitingClient();
  await stage.company.standIn.autoEvents(client.channel, false);
  const second = await chatOf(stage, ann);
  await expect.poll(second.tray).toHaveLength(1);

  await phone.open('Carla');
  await phone.send('Hello');

  await phone.bubble('Hello').getByText('Sent').waitFor();
  await phone.button('No reply needed').waitFor({ state: 'detached' });
  await expect.poll(() => second.rowText('Carla')).not.toContain('Unanswered');
  await expect.poll(second.tray).toEqual([]);
  expect(await client.received()).toEqual(['Hello']);
  expect(await replyStatsOf(client.id)).toEqual([{ manager_id: ann.userId }]);
});

test('acceptance 5: "No reply needed" dismisses, clears the alert and writes no ReplyStat', async () => {
  const { ann, client, phone } = await managerWithWaitingClient();
  const head = await chatOf(stage, stage.company.head);
  await expect.poll(phone.tray).toHaveLength(1);

  await phone.open('Carla');
  await phone.dismiss();

  await expect.poll(() => head.rowText('Carla')).toContain('No reply needed');
  await expect.poll(phone.tray).toEqual([]);
  expect(await ann.row(client.id)).toMatchObject({ state: 'dismissed' });
  expect(await replyStatsOf(client.id)).toEqual([]);
  await head.open('Carla');
  await head.text('Ann marked “No reply needed”').waitFor();
});

test('acceptance 6: a second message keeps the first one’s wait', async () => {
  const { client, phone } = await managerWithWaitingClient();

  await client.write('Hello?');

  await expect.poll(() => phone.rowText('Carla')).toContain('Hello?');
  expect(await phone.rowText('Carla')).toContain('Unanswered · 12 min');
});

test('acceptance 7: the head’s Inbox lists both managers’ waiting clients, and filters by manager', async () => {
  const { company } = stage;
  await company.client('Carla', { at: minutesAgo(9), assignee: await company.hire('Ann') });
  await company.client('Dora', {
    at: minutesAgo(5),
    assignee: await company.hire('Bob'),
    channel: company.socialDm,
  });
  await company.client('Emil');
  const phone = await chatOf(stage, company.head);
  const chip = (name: string) => phone.page.getByRole('checkbox', { name });

  await expect.poll(async () => (await phone.names()).length).toBe(3);
  expect(await phone.rowText('Carla')).toContain('Ann');

  await phone.button('Manager').click();
  await phone.radio(/^Ann/).click();
  await expect.poll(phone.names).toEqual(['Carla']);
  await chip('Unassigned').click();
  await expect.poll(phone.names).toEqual(['Emil']);
  await chip('All').click();
  await chip('Social DM').click();
  await expect.poll(phone.names).toEqual(['Dora']);
  await phone.text('3 unanswered').waitFor();
});

test('acceptance 8: a manager who asks for another’s conversation is shown nothing of it', async () => {
  const { phone } = await managerWithWaitingClient();
  const bobs = await stage.company.client('Dora', {
    text: 'For Bob only',
    assignee: await stage.company.hire('Bob'),
  });
  // The one way in which the app can come by an id that it has no row for: a row whose id is another's.
  await phone.page.route('**/conversations', async (route) => {
    const page = await (await route.fetch()).json();
    await route.fulfill({
      json: {
        ...page,
        items: [
          ...page.items,
          {
            ...page.items[0],
            id: bobs.id,
            state: 'answered',
            unansweredSince: null,
            contact: { ...page.items[0].contact, name: 'Stale' },
          },
        ],
      },
    });
  });
  await phone.button('Refresh').click();

  await phone.row('Stale').click();

  await phone.text('Conversation reassigned').waitFor();
  await expect.poll(phone.names).toEqual(['Carla']);
  expect((await phone.page.content()) + (await phone.stored())).not.toMatch(/For Bob only|Dora/);
});

test('acceptance 9: a reply written offline is pending, then sent, and only then answers', async () => {
  const { ann, client, phone } = await managerWithWaitingClient();
  await stage.company.standIn.autoEvents(client.channel, false);
  await phone.open('Carla');
  await phone.setOffline(true);

  await phone.send('Yes, on Fridays');

  await phone.bubble('Yes, on Fridays').getByText('Pending').waitFor();
  await phone.text('Unanswered · 12 min').waitFor();
  expect(await phone.button('No reply needed').count()).toBe(0);
  expect(await ann.row(client.id)).toMatchObject({ state: 'unanswered' });

  await phone.setOffline(false);
  await phone.bubble('Yes, on Fridays').getByText('Sent').waitFor();
  await phone.text('Unanswered · 12 min').waitFor({ state: 'hidden' });
  expect(await client.received()).toEqual(['Yes, on Fridays']);
});

test('acceptance 10 and case 19: reassigning moves the row, its history and its alert from A to B', async () => {
  const { client, phone: annsPhone } = await managerWithWaitingClient();
  const bobsPhone = await chatOf(stage, await stage.company.hire('Bob'));
  const headsPhone = await chatOf(stage, stage.company.head);
  await annsPhone.open('Carla');
  await expect.poll(annsPhone.stored).toContain('Do you deliver?');

  await headsPhone.open('Carla');
  await headsPhone.button('Reassign').click();
  await headsPhone.radio(/^Bob/).click();

  await annsPhone.text('Conversation reassigned').waitFor();
  await annsPhone.text('No conversations yet.').waitFor();
  await expect.poll(annsPhone.tray).toEqual([]);
  await expect.poll(annsPhone.stored).not.toContain('Do you deliver?');
  await headsPhone.text('Assigned to Bob').waitFor();
  expect(await bobsPhone.rowText('Carla')).toContain('Unanswered · 12 min');
  await expect.poll(bobsPhone.tray).toMatchObject([{ title: 'Carla' }]);

  await client.write('Anyone?');
  await expect.poll(bobsPhone.tray).toMatchObject([{ title: 'Carla', body: 'Anyone?' }]);
  expect(await annsPhone.tray()).toEqual([]);
});

test('acceptance 11: a refused reply shows the channel’s reason, and the client keeps waiting', async () => {
  const { client, phone } = await managerWithWaitingClient();
  await stage.company.standIn.script(client.channel, ['permanent']);

  await phone.open('Carla');
  await phone.send('Hello');

  await phone.bubble('Hello').getByText('Failed').waitFor();
  await phone.text('This person is not receiving messages.').waitFor();
  await phone.back();
  await expect.poll(() => phone.rowText('Carla')).toMatch(/Unanswered · 12 min\s+Not delivered/);
});
