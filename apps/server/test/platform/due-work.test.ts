import { DAY, HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { afterEach, describe, expect, it } from 'vitest';
import { plus } from '../../src/common/time.ts';
import { DueWork, nextRetryAt } from '../../src/work/due-work.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

const NOW = new Date('2100-01-01T00:00:00Z');

describe.each(DATABASES)('due work on %s', (kind) => {
  const world = useWorld(kind);
  // Any table with a time will do, and the server leaves this one's rows alone until they end.
  const options = {
    name: 'Test',
    table: 'throttles',
    dueColumn: 'ends_at',
    pollMs: HOUR,
    leaseMs: MINUTE,
  } as const;
  const work = new DueWork(options);
  const keysOf = (rows) => rows.map(({ key }) => key);

  const add = (waitsMs: Record<string, number>) =>
    world.server.db
      .insertInto('throttles')
      .values(Object.entries(waitsMs).map(([key, wait]) => ({ key, hits: 0, ends_at: plus(NOW, wait) })))
      .execute();
  afterEach(() => world.server.db.deleteFrom('throttles').execute());

  /** The keys that the first round of a new process finds due. */
  async function firstRound(queue: typeof work) {
    let due;
    const loop = queue.start({ ...world.server.context, now: () => NOW }, async () => {
      due = await queue.findDue(world.server.db, NOW, 10);
    });
    await loop.stop();
    return keysOf(due);
  }

  it('finds what is due, the longest overdue first', async () => {
    await add({ now: 0, later: 1, overdue: -HOUR });

    expect(keysOf(await work.findDue(world.server.db, NOW, 10))).toEqual(['overdue', 'now']);
    expect(keysOf(await work.findDue(world.server.db, NOW, 10, { key: 'now' }))).toEqual(['now']);
  });

  it('gives a row to one of many who claim it, and to another only when the lease ends', async () => {
    const { db } = world.server;
    await add({ job: 0 });

    const claims = await Promise.all([1, 2, 3, 4].map(() => work.claim(db, NOW, { set: { hits: 1 } })));

    expect(claims.flat()).toEqual([{ key: 'job', hits: 1, ends_at: plus(NOW, MINUTE) }]);
    expect(await work.claim(db, plus(NOW, MINUTE - 1))).toEqual([]);
    expect(keysOf(await work.claim(db, plus(NOW, MINUTE)))).toEqual(['job']);
  });

  it('recovers from a step back made while it was stopped, and allows for another machine’s clock', async () => {
    await add({ backingOff: MINUTE, skewed: MINUTE + 5 * SECOND, beforeTheStep: HOUR });

    expect(await firstRound(new DueWork({ ...options, longestWaitMs: MINUTE }))).toEqual(['beforeTheStep']);
  });

  it('never brings forward work that is due at a chosen time', async () => {
    await add({ nextYear: 365 * DAY });

    expect(await firstRound(work)).toEqual([]);
  });
});

it('backs off by each delay in turn, and then gives up', () => {
  const times = [1, 2, 3].map((tries) => nextRetryAt(NOW, [SECOND, HOUR], tries));
  expect(times).toEqual([plus(NOW, SECOND), plus(NOW, HOUR), null]);
});
