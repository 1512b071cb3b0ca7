import fs from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/postgres.ts';
import { useWorld } from '../support/suite.ts';

describe.runIf(hasPostgres)('on a database that others can hold up', () => {
  const world = useWorld('PostgreSQL');
  const health = async () => (await world.server.anonymous.call('GET', '/health')).status;

  it('gives up on a lock, and fails /health while messages cannot be written', async () => {
    const { id } = await world.company.client('Ana');
    await world.server.db.transaction().execute(async (stuck) => {
      await sql`lock table conversations in exclusive mode`.execute(stuck);
      const dismissal = world.company.head.call('POST', `/conversations/${id}/dismiss`);
      expect(await health()).toBe(503);
      expect((await dismissal).status).toBe(500);
    });
    expect(world.server.logs.join()).toContain('cannot store messages');
    expect(await health()).toBe(200);
    expect(await world.company.head.row(id)).toMatchObject({ state: 'unanswered' });
  });

  it('fails /health while the data folder cannot be written', async () => {
    const { dataDir } = world.server;
    fs.renameSync(dataDir, `${dataDir}-away`);
    await expect.poll(health).toBe(503);
    fs.renameSync(`${dataDir}-away`, dataDir);
    expect(await health()).toBe(200);
  });
});
