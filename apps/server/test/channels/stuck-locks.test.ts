import { type RawBuilder, sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { APP_SECRET } from '../support/company.ts';
import { hasPostgres } from '../support/postgres.ts';
import { postWebhook, webhooksFrom } from '../support/stand-in.ts';
import { useWorld } from '../support/suite.ts';
import { batchOf, messagesOf, rowsOf } from './helpers.ts';

// The embedded database has one connection, so nobody else can hold a lock in it.
describe.runIf(hasPostgres)('while another transaction keeps a lock', () => {
  const world = useWorld('PostgreSQL');
  const post = (body: object) => postWebhook(world.server.url, 'messenger', APP_SECRET, body);

  async function keep(lock: RawBuilder<unknown>) {
    const tx = await world.server.db.startTransaction().execute();
    await lock.execute(tx);
    const release = async () => void (tx.isRolledBack || (await tx.rollback().execute()));
    onTestFinished(release);
    return release;
  }

  test('on one conversation, everyone else is stored meanwhile, and its own webhooks get 5xx', async () => {
    const { company, server } = world;
    const [ana, ben] = [await company.client('Ana', { id: 'a' }), await company.client('Ben')];
    const release = await keep(sql`select from conversations where id = ${ana.id} for update`);

    const mixed = batchOf([ana.bodies.text('Stuck'), ben.bodies.text('Beside it')]);
    let answered = 0;
    const stuck = [mixed, ana.bodies.reaction('a', '👍')]
      .flatMap((body) => Array.from({ length: 30 }, () => body))
      .map((body) => post(body).finally(() => answered++));
    await expect.poll(async () => (await company.head.row(ben.id)).lastPreview).toBe('Beside it');
    await ben.write('Later');
    await company.client('Cy');
    expect(answered).toBe(0);

    expect(new Set(await Promise.all(stuck))).toEqual(new Set([500]));
    expect(server.logs.find((line) => line.includes('keeps a lock'))).toContain(ana.id);
    await release();
    expect(await post(mixed)).toBe(200);
    expect((await messagesOf(company, ana.id)).map(({ text }) => text)).toEqual(['Hello', 'Stuck']);
    expect((await company.head.row(ben.id)).lastSeq).toBe(3);
  });

  test('on one company’s counts, another company in the same batch is stored, and then the first', async () => {
    const { company, server } = world;
    const other = await server.newCompany();
    await company.client('Ana');
    const release = await keep(sql`select from waiting_counts where company_id = ${company.id} for update`);

    const answer = post(
      batchOf([company, other].map(({ messenger }) => webhooksFrom(messenger, 'Ben').text('Hi'))),
    );
    await expect.poll(() => rowsOf(other)).toHaveLength(1);
    await release();
    expect(await answer).toBe(200);
    expect(await rowsOf(company)).toHaveLength(2);
  });
});
