import { describe, it } from 'vitest';
import { apiClient, request, signIn } from '../support/client.ts';
import { ACCOUNT, openShop } from './support/shop.ts';
import { newSite } from './support/site.ts';

const verify = (server, email, code) => apiClient(server).call('POST', '/auth/code/verify', { email, code });

describe.concurrent('modes', () => {
  it('local mode refuses proxies, other hosts and other sites, on every path and on sockets', async (test) => {
    const site = await newSite(test);
    await site.start();
    const head = await openShop(site);

    for (const headers of [
      { 'x-forwarded-for': '203.0.113.7' },
      { host: 'chat.example.com' },
      { origin: 'https://example.com' },
    ]) {
      for (const path of ['/', '/me', '/stand-in/', '/missing', '/socket.io/?EIO=4&transport=polling']) {
        const { status } = await apiClient(site, head.token, headers).call('GET', path);
        test.expect([path, headers, status]).toEqual([path, headers, 403]);
      }
      await test.expect(site.openApp(site, head.token, { extraHeaders: headers })).rejects.toThrow();
    }
    test
      .expect((await site.openApp(site, head.token, { extraHeaders: { origin: site.url } })).socket.connected)
      .toBe(true);
  });

  it('--lan has no fixed code, and prints a random one', async (test) => {
    const site = await newSite(test);
    const server = await site.start({}, ['--lan']);
    test.expect((await verify(site, 'ana@example.com', '000000')).status).toBe(400);
    const ana = await signIn(
      site,
      'ana@example.com',
      async () => (await server.printed(/ana@example\.com: (\d{6})/))[1],
    );
    test.expect((await ana.get('/me')).user.email).toBe('ana@example.com');
    test.expect((await request(site.url, 'GET', undefined, { host: 'chat.example.com' })).status).toBe(403);
  });

  it('live mode does not start without its settings, and names each', async (test) => {
    const site = await newSite(test);
    const { code, output } = await site.run([], {
      PUBLIC_URL: site.live.PUBLIC_URL,
      PUSH_RELAY_URL: undefined,
    });
    test.expect(code).toBe(1);
    test
      .expect(output.match(/\w+(?= is missing)/g))
      .toEqual(['SMTP_URL', 'MAIL_FROM', 'SECRET_KEY', 'COMPANY_CREATORS', 'PUSH_RELAY_URL']);
  });

  it('live mode has security headers, no stand-in, no fixed code, and only the listed creators', async (test) => {
    const { expect } = test;
    const site = await newSite(test);
    await site.start({ ...site.live, COMPANY_CREATORS: 'Head@Example.com' });

    for (const path of ['/', '/health', '/me']) {
      expect(
        (await request(site.url + path, 'GET', undefined, { host: 'chat.example.com', via: '1.1 proxy' }))
          .headers,
      ).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
    }
    expect((await request(`${site.url}/stand-in/`)).status).toBe(404);
    expect((await verify(site, 'head@example.com', '000000')).status).toBe(400);
    const stranger = await signIn(site, 'stranger@example.com', site.smtp.codeFor);
    expect((await stranger.call('POST', '/companies', { name: 'Mine' })).status).toBe(403);

    const head = await openShop(site, site.smtp.codeFor);
    const unset = await head.call('POST', '/channels', {
      type: 'social_dm',
      accountRef: '7',
      credential: 'any',
    });
    expect(unset.body.error.code).toBe('channel_not_set_up');
    await head.post('/team/invite', { email: 'mia@example.com', role: 'manager' });
    await expect
      .poll(() => site.smtp.mailsTo('mia@example.com'))
      .toMatchObject([{ text: expect.stringContaining(site.live.PUBLIC_URL) }]);
  });

  it('going live ends every token and stand-in channel, and local mode then refuses the data', async (test) => {
    const { expect } = test;
    const site = await newSite(test);
    const local = await site.start({ MESSENGER_API_URL: undefined });
    const trial = await openShop(site);
    await local.signal('SIGTERM');

    const live = await site.start(site.live);
    expect((await trial.call('GET', '/me')).status).toBe(401);
    const head = await signIn(site, 'head@example.com', site.smtp.codeFor);
    expect((await head.get('/channels')).items).toMatchObject([{ ...ACCOUNT, status: 'disconnected' }]);
    await live.signal('SIGTERM');

    for (const args of [[], ['--lan']]) {
      expect(await site.run(args)).toEqual({ code: 1, output: expect.stringContaining('PUBLIC_URL') });
    }
    await site.start(site.live);
    expect((await head.call('GET', '/me')).status).toBe(200);
  });
});
