import { once } from 'node:events';
import http from 'node:http';
import { MAX_PHOTO_BYTES } from '@sales-chat/core';
import { it } from 'vitest';
import { request, signIn } from '../support/client.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { newSite } from './support/site.ts';

it.concurrent('an oversized body gets 413 before it has been sent', async (test) => {
  const site = await newSite(test);
  await site.start();
  const head = await openShop(site);

  for (const path of ['/auth/code/request', '/webhooks/messenger', '/companies']) {
    const headers = {
      'content-type': 'application/json',
      'content-length': 2 ** 30,
      authorization: `Bearer ${head.token}`,
    };
    const unfinished = http.request(site.url + path, { method: 'POST', headers });
    unfinished.on('error', () => undefined).write('{');
    const [response] = await once(unfinished, 'response');
    unfinished.destroy();
    test.expect([path, response.statusCode]).toEqual([path, 413]);
  }
  test
    .expect(await head.upload(Buffer.alloc(MAX_PHOTO_BYTES + 1)))
    .toMatchObject({ status: 413, body: { error: { code: 'photo_too_large' } } });
  test.expect((await request(`${site.url}/health`)).status).toBe(200);
});

it.concurrent(
  "one user's flood gets 429, and limits neither a colleague nor signed webhooks",
  async (test) => {
    const { expect } = test;
    const site = await newSite(test);
    await site.start({ RATE_LIMIT_PER_MINUTE: '20' });
    const head = await openShop(site);
    const flooder = await signIn(site, 'flood@example.com');
    const times = (work) => Promise.all(Array.from({ length: 60 }, (_, index) => work(index)));

    const refused = (await times(() => flooder.call('GET', '/me'))).filter(({ status }) => status !== 200);
    expect(refused).toHaveLength(40);
    expect(refused[0]).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
      body: { error: { code: 'too_many_requests' } },
    });
    expect(new Set(await times((index) => clientWrites(site, 'Ana', `Message ${index}`)))).toEqual(
      new Set([200]),
    );
    expect(await head.allRows()).toHaveLength(1);
  },
);
