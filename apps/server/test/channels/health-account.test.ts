import { DAY, HOUR, MINUTE } from '@sales-chat/core';
import { expect, test } from 'vitest';
import { CHECK_EVERY_MS, checkDueChannels } from '../../src/channels/health.ts';
import { businessOf } from '@sales-chat/stand-in/webhooks';
import { useWorld } from '../support/suite.ts';
import { statusOf } from './helpers.ts';

const world = useWorld();
const health = () => statusOf(world.company, world.company.messenger);

function notify(value: object, at = world.server.clock.now().getTime()) {
  const { messenger, deliver } = world.company;
  const changes = [{ field: 'account_update', value }];
  return deliver(messenger, {
    entry: [{ id: businessOf(messenger.accountRef), time: Math.floor(at / 1000), changes }],
  });
}

function enterToken(credential: string) {
  const { type, accountRef } = world.company.messenger;
  return world.company.head.post('/channels', { type, accountRef, credential });
}

test.each([
  ['billing', 'payment method at the vendor'],
  ['not_registered', 'registered'],
] as const)(
  '%s is told as such, at once or in a later status, and not as a dead token',
  async (outcome, advice) => {
    const { head, standIn, messenger, client } = world.company;
    await standIn.autoEvents(messenger, false);
    const ana = await client('Ana');
    const told = { status: 'error', errorMessage: expect.stringContaining(advice) };
    await standIn.script(messenger, [outcome]);
    const reply = await head.reply(ana.id, 'Yes');
    expect(reply.error).toContain(advice);
    expect(await health()).toMatchObject(told);

    const { externalId } = await head.retry(reply);
    expect((await health()).status).toBe('active');
    await standIn.failLater(externalId, outcome);
    expect(await health()).toMatchObject(told);
  },
);

test('after a refused send the same token is "untested", and its error stays until a send works', async () => {
  const { head, standIn, messenger, client } = world.company;
  const ana = await client('Ana');
  await standIn.script(messenger, ['no_permission']);
  const reply = await head.reply(ana.id, 'Yes');

  const again = await enterToken(`credential-${messenger.accountRef}`);

  expect(again).toMatchObject({ untested: true, status: 'error', failure: { cause: 'no_permission' } });
  await head.retry(reply);
  expect((await health()).status).toBe('active');
});

test.each(['the same token', 'the next check'])(
  'an error that a check found is ended by %s',
  async (cure) => {
    const { standIn, messenger } = world.company;
    const check = (after: number) => (
      world.server.clock.advance(after),
      checkDueChannels(world.server.context)
    );
    await standIn.script(messenger, ['no_permission'], 'connect');
    await check(CHECK_EVERY_MS);
    await expect.poll(async () => (await health()).status).toBe('error');
    await (cure === 'the same token' ? enterToken(`credential-${messenger.accountRef}`) : check(HOUR));
    await expect.poll(async () => (await health()).status).toBe('active');
  },
);

test('a repeated or late notice leaves a mended channel alone, and a new one does not', async () => {
  const [removed, at] = [{ event: 'PARTNER_REMOVED' }, Date.now()];
  await notify(removed, at);
  expect((await health()).failure?.cause).toBe('access_removed');
  await enterToken('new');
  await notify(removed, at);
  expect((await health()).status).toBe('active');

  world.server.clock.advance(HOUR);
  await enterToken('newer');
  await notify(removed, at + MINUTE);
  expect((await health()).status).toBe('active');
  await notify(removed);
  expect((await health()).status).toBe('error');
});

test('notices of a ban, a restriction and their end are followed', async () => {
  const ban = (waba_ban_state: string) => ({ event: 'DISABLED_UPDATE', ban_info: { waba_ban_state } });
  const restriction = (restriction_type: string) => ({
    event: 'ACCOUNT_RESTRICTION',
    restriction_info: [{ restriction_type }],
  });
  for (const [value, cause] of [
    [ban('DISABLE'), 'account_restricted'],
    [ban('REINSTATE'), undefined],
    [restriction('RESTRICTED_ADD_PHONE_NUMBER_ACTION'), undefined],
    [restriction('RESTRICTED_CUSTOMER_INITIATED_MESSAGING'), 'account_restricted'],
    [{ event: 'ACCOUNT_OFFBOARDED' }, 'access_removed'],
    [{ event: 'ACCOUNT_RECONNECTED' }, undefined],
  ] as const) {
    world.server.clock.advance(MINUTE);
    await notify(value);
    expect((await health()).failure?.cause, JSON.stringify(value)).toBe(cause);
  }
});

test('Connect finds the business account, and else a head types it in', async () => {
  const { head, standIn, messenger, connect, hire } = world.company;
  expect(messenger.businessAccountRef).toBe(businessOf(messenger.accountRef));
  const accountRef = `${messenger.accountRef}0`;
  await standIn.script({ type: 'messenger', accountRef }, ['no_permission'], 'subscribe');
  const { id, ...connected } = await connect('messenger', accountRef);
  expect(connected).toMatchObject({ status: 'active', businessAccountRef: null });

  const enter = (businessAccountRef: string, who = head) =>
    who.call('PATCH', `/channels/${id}`, { businessAccountRef });
  const right = businessOf(accountRef);
  expect((await enter('77')).body.error.code).toBe('channel_refused');
  expect((await enter(right, await hire('Mia'))).status).toBe(403);
  expect((await enter(right, (await world.server.newCompany()).head)).status).toBe(403);
  expect((await enter(` ${right}\n`)).body.businessAccountRef).toBe(right);
});

test('a social_dm token’s end is known, and stays put while renewals fail', async () => {
  const { standIn, socialDm } = world.company;
  world.server.clock.set(Date.now());
  const daysLeftAfter = async (milliseconds: number) => {
    world.server.clock.advance(milliseconds);
    await checkDueChannels(world.server.context);
    const { tokenExpiresAt } = await statusOf(world.company, socialDm);
    return Math.round((Date.parse(tokenExpiresAt!) - world.server.clock.now().getTime()) / DAY);
  };
  await standIn.script(socialDm, ['retry_later', 'accept', 'no_permission'], 'renew');
  expect(await daysLeftAfter(CHECK_EVERY_MS)).toBe(59);
  expect(await daysLeftAfter(HOUR)).toBe(60);
  expect(await daysLeftAfter(54 * DAY)).toBe(6);
});
