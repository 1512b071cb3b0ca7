import { describe, it } from 'vitest';
import { queryOnce } from '../support/postgres-cluster.ts';
import { hasPostgres } from '../support/postgres.ts';
import { apiClient } from '../support/client.ts';
import { newSite } from './support/site.ts';

const OFFICE = '203.0.113.7';
const wrong = (code: string) => (code === '111111' ? '222222' : '111111');

/** A live server behind a proxy, which appends the client's address to whatever the client claimed. */
async function behindProxy(test) {
  const site = await newSite(test);
  await site.start(site.live);
  let claims = 0;
  const post = async (path, body, address) =>
    (
      await apiClient(site, undefined, {
        'x-forwarded-for': `198.51.100.${claims++ % 250}, ${address}`,
      }).call('POST', path, body)
    ).status;
  return {
    site,
    ask: (email, address = OFFICE) => post('/auth/code/request', { email }, address),
    verify: (email, code, address = OFFICE) => post('/auth/code/verify', { email, code }, address),
  };
}

describe.concurrent('a mailed code', () => {
  it('works once, and dies after 5 wrong tries from any addresses', async (test) => {
    const { site, ask, verify } = await behindProxy(test);
    await Promise.all([ask(' Ana@Example.com '), ask('ben@example.com')]);
    const [anas, bens] = [
      await site.smtp.codeFor('ana@example.com'),
      await site.smtp.codeFor('ben@example.com'),
    ];

    for (let tries = 0; tries < 4; tries++) await verify('ana@example.com', wrong(anas));
    test
      .expect([await verify('ana@example.com', anas), await verify('ana@example.com', anas)])
      .toEqual([200, 400]);
    for (let tries = 0; tries < 5; tries++) await verify('ben@example.com', wrong(bens), `192.0.2.${tries}`);
    test.expect(await verify('ben@example.com', bens)).toBe(400);
  });

  it.runIf(hasPostgres)('dies after 10 minutes', async (test) => {
    const { site, ask, verify } = await behindProxy(test);
    await ask('ana@example.com');
    await queryOnce(
      site.env.DATABASE_URL,
      `update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
    );
    test.expect(await verify('ana@example.com', await site.smtp.codeFor('ana@example.com'))).toBe(400);
  });

  it('is sent to one person only so often, whatever the address', async (test) => {
    const { site, ask } = await behindProxy(test);
    const statuses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => ask('ana@example.com', `192.0.2.${index}`)),
    );
    test.expect(new Set(statuses)).toEqual(new Set([200, 429]));
    test.expect(site.smtp.mails).toHaveLength(5);
  });

  it("reaches a whole office on one address, while another address's flood is cut off", async (test) => {
    const { site, ask, verify } = await behindProxy(test);
    const flood = [];
    for (let round = 0; round < 40 && !flood.includes(429); round++) {
      flood.push(
        ...(await Promise.all(
          Array.from({ length: 25 }, (_, index) => ask(`${round}.${index}@example.net`, '192.0.2.66')),
        )),
      );
    }
    test.expect(flood).toContain(429);

    const staff = Array.from({ length: 50 }, (_, index) => `staff${index}@example.com`);
    const statuses = await Promise.all(
      staff.map(async (email) => [await ask(email), await verify(email, await site.smtp.codeFor(email))]),
    );
    test.expect(statuses).toEqual(staff.map(() => [200, 200]));
  });
});
