import { describe, expect, test } from 'vitest';
import { useWorld } from '../support/suite.ts';
import { fetchJobs, hurried, rowsOf, statusOf } from './helpers.ts';

const world = useWorld();
const START = Math.floor(Date.now() / 1000) - 3600;
const [OLD, NEW] = ['15550100001', '15550100002'];

interface Sender {
  phone?: string;
  id?: string;
  name?: string;
  username?: string;
}

function deliver(value: object, field = 'messages') {
  const { company } = world;
  const metadata = { phone_number_id: company.messenger.accountRef };
  return company.deliver(company.messenger, {
    entry: [{ changes: [{ field, value: { metadata, ...value } }] }],
  });
}

function write(
  { phone, id, ...profile }: Sender,
  second: number,
  content: object = { text: { body: 'Hi' } },
) {
  const message = { from: phone, from_user_id: id, id: `m${second}${Object.keys(content)}`, ...content };
  const contacts = [{ wa_id: phone, user_id: id, profile }];
  return deliver({ contacts, messages: [{ ...message, timestamp: `${START + second}` }] });
}

const changeNumber = (from: Sender, to: Sender, second: number) =>
  write(from, second, { system: { type: 'user_changed_number', wa_id: to.phone, user_id: to.id } });

async function addressOfAReply() {
  const { head, standIn, messenger } = world.company;
  await head.reply((await rowsOf(world.company))[0]!.id, 'Hello');
  return (await standIn.received(messenger)).at(-1)?.client.userId;
}

describe('one person is one contact', () => {
  test('with both ids, the number alone, and the user id alone', async () => {
    await write({ phone: OLD }, 1);
    await write({ phone: OLD, id: 'US.1' }, 2);
    await write({ id: 'US.1' }, 3);
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 3, contact: { phone: `+${OLD}` } }]);
  });

  test.each([
    ['5511987654321', '551187654321'],
    ['525512345678', '5215512345678'],
    ['5491123456789', '541123456789'],
  ])('as %s and as %s, in an echo too', async (first, second) => {
    await write({ phone: first }, 1);
    await deliver({ message_echoes: [{ to: second, id: 'e', text: { body: 'Ho' } }] }, 'smb_message_echoes');
    await write({ phone: second }, 2);
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 3 }]);
    expect(await addressOfAReply()).toBe(second);
  });

  test('after a change of number, and replies go to the new one', async () => {
    await write({ phone: OLD, id: 'US.1' }, 1);
    await changeNumber({ phone: OLD }, { phone: NEW, id: 'US.2' }, 5);
    await write({ phone: OLD, id: 'US.1' }, 4);
    await write({ phone: OLD, id: 'US.1' }, 5);
    expect(await addressOfAReply()).toBe(NEW);
    await write({ id: 'US.2' }, 6);
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 5, contact: { phone: `+${NEW}` } }]);
  });

  test('after a change that hides the new number, and no reply goes to the old one', async () => {
    await write({ phone: OLD, id: 'US.1' }, 1);
    await changeNumber({ phone: OLD, id: 'US.1' }, { id: 'US.2' }, 5);
    await write({ phone: OLD, id: 'US.1' }, 2);
    expect(await rowsOf(world.company)).toMatchObject([{ contact: { phone: null } }]);
    expect(await addressOfAReply()).toBe('US.2');
  });

  test.each(['user_changed_user_id', 'user_changed_number'])(
    'after a %s notice that names only ids, and no reply goes to the old number',
    async (type) => {
      await write({ phone: OLD, id: 'US.1' }, 1);
      await write({}, 5, { system: { type, previous_user_id: 'US.1', user_id: 'US.2' } });
      await write({ phone: OLD, id: 'US.1' }, 2);
      await write({ id: 'US.2' }, 6);
      expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 3 }]);
      expect(await addressOfAReply()).toBe('US.2');
    },
  );

  test('after a change of user id', async () => {
    await write({ id: 'US.1' }, 1);
    const update = { user_id: { previous: 'US.1', current: 'US.2' }, timestamp: START + 2 };
    await deliver({ user_id_update: [update] }, 'user_id_update');
    await write({ id: 'US.2' }, 3);
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 2 }]);
    expect(await addressOfAReply()).toBe('US.2');
  });
});

describe('two people stay two', () => {
  test.each([
    [0, 1, 2],
    [1, 0, 2],
    [0, 2, 1],
    [2, 1, 0],
  ])('two user ids from one number, and the first has given it up (order %i, %i, %i)', async (...order) => {
    const senders = [
      { phone: OLD, id: 'US.1' },
      { phone: OLD, id: 'US.2' },
      { id: 'US.1', name: 'Ana' },
    ];
    for (const index of order) await write(senders[index]!, index);
    expect(await rowsOf(world.company)).toMatchObject([
      { lastSeq: 2, contact: { name: 'Ana', phone: null } },
      { lastSeq: 1, contact: { phone: `+${OLD}` } },
    ]);
    expect(await addressOfAReply()).toBe('US.1');
  });

  test('a late notice takes nothing from the number’s next owner', async () => {
    await write({ phone: OLD, id: 'US.1' }, 1);
    await write({ phone: OLD, id: 'US.3' }, 5);
    await changeNumber({ phone: OLD, id: 'US.1' }, { phone: NEW, id: 'US.2' }, 2);
    await write({ phone: OLD }, 6);
    expect(await rowsOf(world.company)).toMatchObject([
      { lastSeq: 1, contact: { phone: `+${NEW}` } },
      { lastSeq: 2, contact: { phone: `+${OLD}` } },
    ]);
  });

  test('a Brazilian mobile and the landline with the same last digits', async () => {
    await write({ phone: '5511932654321' }, 1);
    await write({ phone: '551132654321' }, 2);
    expect(await rowsOf(world.company)).toHaveLength(2);
  });

  test('someone who gave up a number and its next owner, even if the notice is repeated', async () => {
    const notify = () => changeNumber({ phone: OLD }, { phone: NEW, id: 'US.2' }, 2);
    await write({ phone: OLD, id: 'US.1', name: 'Ana' }, 1);
    await notify();
    await write({ phone: OLD, id: 'US.3', name: 'Ben' }, 3);
    await notify();
    await write({ phone: NEW, id: 'US.2', name: 'Ana' }, 4);
    await write({ phone: OLD, id: 'US.1', name: 'Ana' }, 0);
    await write({ phone: OLD }, 5);
    expect(await rowsOf(world.company)).toMatchObject([
      { lastSeq: 3, contact: { name: 'Ana', phone: `+${NEW}` } },
      { lastSeq: 2, contact: { name: 'Ben', phone: `+${OLD}` } },
    ]);
  });

  test('contacts that only later prove to be one person both keep waiting', async () => {
    await write({ phone: OLD }, 1);
    await write({ id: 'US.1' }, 2);
    await write({ phone: OLD, id: 'US.1' }, 3);
    expect(await rowsOf(world.company)).toMatchObject([
      { state: 'unanswered', lastSeq: 1 },
      { state: 'unanswered', lastSeq: 2 },
    ]);
  });
});

describe('names', () => {
  const names = async () => (await rowsOf(world.company)).map(({ contact }) => contact.name);

  test('a missing name falls back on the username, the number, or the end of the id', async () => {
    await write({ id: 'US.1', username: 'juno', name: ' ' }, 1);
    await write({ phone: OLD }, 2);
    await write({ id: 'US.987654' }, 3);
    expect(await names()).toEqual(['@juno', `+${OLD}`, 'Client 7654']);
  });

  test('a new name replaces the old, but a missing or delayed one does not', async () => {
    await write({ phone: OLD, name: 'Ana' }, 1);
    await write({ phone: OLD, name: 'Ana Lima' }, 5);
    await write({ phone: OLD, name: 'Ana' }, 2);
    await write({ phone: OLD }, 6);
    expect(await names()).toEqual(['Ana Lima']);
  });

  test('a social_dm client waits at once, and gets a name when a look-up succeeds', async () => {
    const { server, company } = world;
    await company.standIn.script(company.socialDm, ['hold', 'drop'], 'profile');
    const ana = await company.client('Ana Lima', { channel: company.socialDm });
    expect(await names()).toEqual([expect.stringMatching(/^Client \d{4}$/)]);

    await company.standIn.release(company.socialDm, 'retry_later');
    await expect.poll(hurried(server, names, 300)).toEqual(['Ana Lima']);
    await expect.poll(() => fetchJobs(server, company.socialDm)).toEqual([]);

    await company.standIn.script(company.socialDm, ['hold'], 'profile');
    await ana.write('Again');
    expect(await fetchJobs(server, company.socialDm)).toEqual([]);
  });

  test('a look-up that one client refuses does not put the channel in error', async () => {
    const { server, company } = world;
    await company.standIn.script(company.socialDm, ['no_permission'], 'profile');
    await company.client('Ana', { channel: company.socialDm });
    await expect.poll(hurried(server, names, 300)).toEqual(['Ana']);
    expect((await statusOf(company, company.socialDm)).status).toBe('active');
  });
});
