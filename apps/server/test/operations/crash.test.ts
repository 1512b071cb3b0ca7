import { setTimeout as sleep } from 'node:timers/promises';
import { it, vi } from 'vitest';
import { clientWrites, openShop } from './support/shop.ts';
import { DATABASES, LONG_WAIT, newSite } from './support/site.ts';

const CLIENTS = ['Ana', 'Ben', 'Cem', 'Dov', 'Eli', 'Fay'];
const KILLS = 4;
const MOST_STEPS = 2000;

/** Repeats `step`, noting each that was acknowledged. Like a channel or a phone, it tries one again until it is. */
function startLoad(step: (label: string) => Promise<boolean>, name: string) {
  const acknowledged: string[] = [];
  let stopping = false;
  const done = (async () => {
    for (let steps = 0, isOpen = false; steps < MOST_STEPS && (isOpen || !stopping); steps++) {
      const label = `${name}-${acknowledged.length}`;
      isOpen = !(await step(label).catch(() => false));
      if (!isOpen) acknowledged.push(label);
      await sleep(isOpen ? 100 : 5);
    }
  })();
  return { acknowledged, stop: () => ((stopping = true), done) };
}

it.concurrent.for(DATABASES)(
  'repeated kill -9 under load on %s loses and doubles nothing',
  async (database, test) => {
    const { expect } = test;
    const site = await newSite(test, database);
    let server = await site.start();
    const head = await openShop(site);
    for (const name of [...CLIENTS, 'Cut off']) await clientWrites(site, name, 'first');
    const ids = await Promise.all(CLIENTS.map(async (name) => (await head.rowOf(name)).id));
    const cutOff = await head.rowOf('Cut off');

    // The first kill finds a send that the channel has not answered, and an alert that the relay has not taken.
    void head.reply(cutOff.id, 'hang there').catch(() => undefined);
    await expect.poll(() => site.outside.sends).toContain('hang there');
    site.outside.relayHangs = true;
    await clientWrites(site, 'Unalerted', 'first');
    await expect.poll(() => site.outside.hungPushes).toBeGreaterThan(0);

    const writers = CLIENTS.map((name) =>
      startLoad(async (text) => (await clientWrites(site, name, text)) === 200, name),
    );
    const repliers = ids
      .slice(0, 3)
      .map((id) =>
        startLoad(async (text) => Boolean(await head.reply(id, text, { clientId: text })), `to-${id}`),
      );
    const loads = [...writers, ...repliers];
    test.onTestFinished(() => loads.forEach(({ stop }) => void stop()));
    const progress = () => loads.reduce((sum, { acknowledged }) => sum + acknowledged.length, 0);
    for (let kill = 0; kill < KILLS; kill++) {
      const goal = progress() + 60;
      await vi.waitUntil(() => progress() >= goal, { ...LONG_WAIT, interval: 7 });
      await server.signal('SIGKILL');
      site.outside.relayHangs = false;
      server = await site.start();
    }
    await Promise.all(loads.map(({ stop }) => stop()));

    const histories = () => Promise.all([...ids, cutOff.id].map(head.allMessages));
    const pending = async () => (await histories()).flat().filter(({ status }) => status === 'pending');
    await expect.poll(pending, LONG_WAIT).toEqual([]);

    const messages = (await histories()).flat();
    const stored = messages.map(({ text }) => text).filter((text) => !['first', 'hang there'].includes(text));
    expect(stored.sort()).toEqual(loads.flatMap(({ acknowledged }) => acknowledged).sort());
    const { sends } = site.outside;
    expect(sends).toEqual([...new Set(sends)]);
    const replies = messages.filter(({ direction }) => direction === 'out');
    expect(
      replies.filter(({ status, text, failure }) =>
        status === 'sent' ? !sends.includes(text) : failure.code !== 'unconfirmed',
      ),
    ).toEqual([]);
    expect(await head.rowOf('Cut off')).toMatchObject({
      unansweredSince: cutOff.unansweredSince,
      notDelivered: true,
    });
    const unalerted = await head.rowOf('Unalerted');
    await expect.poll(() => site.outside.alertsFor(unalerted.id), LONG_WAIT).toHaveLength(1);
  },
);
