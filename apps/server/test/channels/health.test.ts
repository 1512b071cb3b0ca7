import fs from 'node:fs';
import path from 'node:path';
import { type Channel, HOUR } from '@sales-chat/core';
import { describe, expect, test } from 'vitest';
import { CHECK_EVERY_MS, checkDueChannels } from '../../src/channels/health.ts';
import { fakeApi, json } from '../support/fake-api.ts';
import { startTestServer } from '../support/server.ts';
import { webhooksFrom } from '../support/stand-in.ts';
import { useWorld } from '../support/suite.ts';
import { tempDir } from '../support/temp-dir.ts';
import { channelOf, picture, rowsOf, statusOf } from './helpers.ts';

const world = useWorld();
const health = (channel: Channel) => statusOf(world.company, channel);

async function storedCredential({ id }: Channel) {
  const { db, context } = world.server;
  const record = await db.selectFrom('channels').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return record.credential_sealed && context.vault.open(record.credential_sealed);
}

async function checkAfter(milliseconds: number) {
  world.server.clock.advance(milliseconds);
  await checkDueChannels(world.server.context);
}

describe.each(['messenger', 'social_dm'] as const)('%s', (type) => {
  const own = () => channelOf(world.company, type);
  const connect = (who = world.company, credential = 'another-credential') =>
    who.head.call('POST', '/channels', { type, accountRef: own().accountRef, credential });

  test.each([
    ['dead_credential', 400, 'The access token has expired.'],
    ['retry_later', 502, 'Too many messages. Try later.'],
    ['drop', 502, undefined],
  ] as const)(
    'connecting that meets %s is a %i with the reason, and changes nothing',
    async (outcome, status, detail) => {
      const before = await storedCredential(own());
      await world.company.standIn.script(own(), [outcome], 'connect');
      const refused = await connect();
      expect([refused.status, refused.body.error.detail]).toEqual([status, detail]);
      expect(await storedCredential(own())).toBe(before);
      expect(await health(own())).toEqual(own());
    },
  );

  test('a pasted credential is cleaned, and replaces the old one of the same channel', async () => {
    expect((await connect(world.company, ' Bearer new-\ncredential\u200b ')).body.id).toBe(own().id);
    expect(await storedCredential(own())).toBe('new-credential');
  });

  test('another company gets 409 until the account is disconnected, and then none of its history', async () => {
    const other = await world.server.newCompany();
    await world.company.client('Ana', { channel: own() });
    expect((await connect(other)).status).toBe(409);
    await world.company.head.delete(`/channels/${own().id}`);
    expect(await storedCredential(own())).toBeNull();
    expect((await connect(other)).status).toBe(200);
    expect((await connect()).status).toBe(409);

    await other.deliver(own(), webhooksFrom(own(), 'Ana').text('New'));
    expect(await rowsOf(other)).toMatchObject([{ lastSeq: 1, lastPreview: 'New' }]);
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 1, state: 'unanswered' }]);
  });

  test.each(['a new credential', 'a send that succeeds'])(
    'heads see an error live, and %s ends it',
    async (cure) => {
      const { head, standIn, client, hire } = world.company;
      const ana = await client('Ana', { channel: own() });
      const [heads, managers] = [await world.socketOf(head), await world.socketOf(await hire('Mia'))];
      const shown = () => heads.payloads('channel:status').at(-1);

      await standIn.script(own(), ['dead_credential']);
      const reply = await head.reply(ana.id, 'Yes');
      await expect.poll(shown).toMatchObject({
        status: 'error',
        failure: { code: 'access_lost', reason: 'The access token has expired.' },
      });
      await (cure === 'a new credential' ? connect() : head.retry(reply));
      await expect.poll(shown).toMatchObject({ status: 'active', errorMessage: null });
      await managers.drain();
      expect(managers.payloads('channel:status')).toEqual([]);
    },
  );

  test('a slow refusal of the old credential does not undo the new one', async () => {
    const { head, standIn, client } = world.company;
    const ana = await client('Ana', { channel: own() });
    await standIn.script(own(), ['hold', 'permanent']);
    const replying = head.reply(ana.id, 'Yes');
    await standIn.untilHeld(own());
    await connect();
    await standIn.release(own(), 'dead_credential');
    await head.retry(await replying);
    expect((await health(own())).status).toBe('active');
  });

  test.each([
    ['dead_credential', 'error'],
    ['permanent', 'error'],
    ['retry_later', 'active'],
    ['drop', 'active'],
  ] as const)('a daily check that meets %s leaves the channel in status %s', async (outcome, status) => {
    await world.company.standIn.script(own(), [outcome], 'connect');
    await checkAfter(CHECK_EVERY_MS);
    await expect.poll(async () => (await world.company.standIn.state(own())).scripts.connect).toEqual([]);
    await expect.poll(async () => (await health(own())).status).toBe(status);
  });
});

test('a social_dm credential is renewed once it is a day old, and a failed renewal an hour later', async () => {
  const { socialDm, messenger, standIn } = world.company;
  await checkAfter(23 * HOUR);
  expect(await storedCredential(socialDm)).toMatch(/^credential-/);

  await standIn.script(socialDm, ['no_permission'], 'renew');
  await checkAfter(2 * HOUR);
  expect(await storedCredential(socialDm)).toMatch(/^credential-/);
  await checkAfter(HOUR);
  await expect.poll(() => storedCredential(socialDm)).toMatch(/:renewed-/);
  expect((await health(socialDm)).status).toBe('active');
  expect(await storedCredential(messenger)).toMatch(/^credential-/);
});

test('a business that removes the app puts its own numbers in error, and no other', async () => {
  const { messenger, connect, client, deliver } = world.company;
  const other = await connect('messenger');
  const ana = await client('Ana');
  await client('Ben', { channel: other });
  const parent = (ana.bodies.text('') as { entry: { id: string }[] }).entry[0]!.id;
  const changes = [{ field: 'account_update', value: { event: 'PARTNER_REMOVED' } }];
  await deliver(messenger, { entry: [{ id: parent, changes }] });
  expect(await health(messenger)).toMatchObject({
    status: 'error',
    errorMessage: expect.stringContaining('removed'),
  });
  expect((await health(other)).status).toBe('active');
});

test('a channel that repeats the credential in its errors gets it into no response, log or file', async () => {
  let isRefusing = false;
  const api = await fakeApi((response, { url, headers }) => {
    const error = { code: 190, message: `Refused ${headers.authorization} at ${url}` };
    if (isRefusing || url.includes('refresh')) return json(response, 400, { error });
    const user_id = headers.authorization?.split('-').at(-1);
    return json(response, 200, { verified_name: 'Shop', user_id, success: true });
  });
  const env = { DATA_DIR: tempDir(), MESSENGER_API_URL: api.baseUrl, SOCIAL_DM_API_URL: api.baseUrl };
  const server = await startTestServer({ env });
  const seen: unknown[] = [server.logs];
  const secrets: string[] = [];
  try {
    const { head, messenger, socialDm, deliver } = await server.newCompany();
    server.clock.advance(CHECK_EVERY_MS);
    await checkDueChannels(server.context);
    isRefusing = true;
    const attachments = [(await head.upload(await picture().png().toBuffer())).body];
    for (const channel of [messenger, socialDm]) {
      const credential = `credential-${channel.accountRef}`;
      secrets.push(credential);
      await deliver(channel, webhooksFrom(channel, 'Ana').text('Hi'));
      const { id } = (await head.inbox(`channel=${channel.type}`)).items[0];
      seen.push(await head.reply(id, 'Yes', { attachments }), await head.get('/channels'));
      seen.push(await head.call('POST', '/channels', { ...channel, credential }));
    }
  } finally {
    await server.close();
  }

  const files = fs
    .readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((file) => file.isFile());
  const disk = Buffer.concat(files.map((file) => fs.readFileSync(path.join(file.parentPath, file.name))));
  for (const place of [Buffer.from(JSON.stringify(seen)), disk]) {
    expect(place.includes('Refused Bearer [hidden]')).toBe(true);
    expect(secrets.filter((secret) => place.includes(secret))).toEqual([]);
  }
  expect(server.logs.join()).toContain('access_token=[hidden]');
});
