import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAdapter } from '../../src/adapters/registry.ts';
import { fakeApi, json } from '../support/fake-api.ts';

const account = { accountRef: '1001', credential: 'secret-credential' };
const { signal } = new AbortController();
const answering = (body: object) => fakeApi((response) => json(response, 200, body));

describe('connecting', () => {
  test('messenger is named after its number, and refuses the parent account’s id', async () => {
    const connect = async (body: object) =>
      createAdapter('messenger', (await answering(body)).baseUrl).connect(account, signal);
    expect(await connect({ verified_name: 'Oak & Co', display_phone_number: '+1 555' })).toEqual({
      displayName: 'Oak & Co · +1 555',
      block: null,
    });
    await expect(connect({ id: '1001', name: 'Parent' })).rejects.toThrow('not_a_number_id');
  });

  test('social_dm checks user_id, not id, and then subscribes', async () => {
    const api = await answering({ id: '9', user_id: '1001', username: 'oak', success: true });
    expect(await createAdapter('social_dm', api.baseUrl).connect(account, signal)).toEqual({
      displayName: '@oak',
      block: null,
    });
    expect(api.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /v25.0/me?fields=user_id,username',
      'POST /v25.0/1001/subscribed_apps?subscribed_fields=messages,messaging_postbacks,messaging_seen,message_reactions,messaging_referral,standby,message_edit',
    ]);
    expect(api.requests[0]?.headers.authorization).toBe('Bearer secret-credential');
  });

  test.each(['standby', 'message_edit'])(
    'social_dm goes on without %s, and reads /me in a list',
    async (field) => {
      const api = await fakeApi((response, { url }) =>
        url.includes(field)
          ? json(response, 400, { error: { code: 100 } })
          : json(response, 200, { data: [{ user_id: '1001', username: 'oak' }], success: true }),
      );
      expect(await createAdapter('social_dm', api.baseUrl).connect(account, signal)).toMatchObject({
        displayName: '@oak',
      });
      expect(api.requests.at(-1)?.url).toContain(field === 'standby' ? 'message_edit' : 'standby');
    },
  );

  test('messenger subscribes the business account that its health names, and reports a block', async () => {
    const errors = [
      { error_code: 141000, error_description: 'Not linked.', possible_solution: 'Register it.' },
    ];
    const entities = [
      { entity_type: 'PHONE_NUMBER', id: '1001', can_send_message: 'BLOCKED', errors },
      { entity_type: 'WABA', id: '2001', can_send_message: 'AVAILABLE' },
    ];
    const health_status = { can_send_message: 'BLOCKED', entities };
    const api = await answering({ verified_name: 'Oak', health_status, success: true });
    expect(await createAdapter('messenger', api.baseUrl).connect(account, signal)).toEqual({
      displayName: 'Oak',
      businessRef: '2001',
      block: { code: 'account_blocked', reason: 'Not linked. Register it.' },
    });
    expect(api.requests.at(-1)).toMatchObject({ method: 'POST', url: '/v25.0/2001/subscribed_apps' });
  });

  test('the wrong half of a split business account is named as such', async () => {
    const api = await answering({ error: { code: 100, error_subcode: 2388339 } });
    await expect(
      createAdapter('messenger', api.baseUrl).business?.subscribe(account, '2001', signal),
    ).rejects.toMatchObject({ failure: { cause: 'wrong_business_account' } });
  });

  test('social_dm refuses another account’s credential, and names that account', async () => {
    const api = await answering({ id: '1001', user_id: '2002', success: true });
    await expect(createAdapter('social_dm', api.baseUrl).connect(account, signal)).rejects.toThrow('2002');
    expect(api.requests).toHaveLength(1);
  });

  test('social_dm is not connected without its subscription', async () => {
    const api = await answering({ user_id: '1001', success: false });
    await expect(createAdapter('social_dm', api.baseUrl).connect(account, signal)).rejects.toThrow(
      'not_subscribed',
    );
  });
});

test('a social_dm credential is renewed at an address with no version', async () => {
  const api = await answering({ access_token: 'fresh', expires_in: 60 });
  expect(await createAdapter('social_dm', api.baseUrl).renewCredential?.(account, signal)).toEqual({
    credential: 'fresh',
    lifeMs: 60_000,
  });
  expect(api.requests[0]?.url).toBe(
    '/refresh_access_token?grant_type=ig_refresh_token&access_token=secret-credential',
  );
});

test('a profile keeps only a web address as its picture', async () => {
  const api = await answering({ name: null, username: 'ana', profile_pic: 'javascript:1' });
  const profile = await createAdapter('social_dm', api.baseUrl).lookUpProfile?.(account, '88/a?', signal);
  expect(profile).toEqual({ name: null, username: 'ana', avatarUrl: null });
  expect(api.requests[0]?.url).toBe('/v25.0/88%2Fa%3F?fields=name,username,profile_pic');
});

describe('downloads', () => {
  const open = (baseUrl: string) => createAdapter('messenger', baseUrl).openMedia!(account, '300', signal);

  test('the credential goes to the address that the API returned, and not on to a redirect', async () => {
    const files = await fakeApi((response, { url }) =>
      url === '/first' ? response.writeHead(302, { location: '/second' }).end() : response.end('bytes'),
    );
    const api = await answering({
      url: `${files.origin}/first`,
      mime_type: 'Audio/OGG; codecs=opus',
      file_size: '5',
    });
    const media = await open(api.baseUrl);
    expect({ ...media, body: await text(media.body) }).toMatchObject({
      mime: 'audio/ogg',
      size: 5,
      body: 'bytes',
    });
    expect(files.requests.map(({ headers }) => headers.authorization)).toEqual([
      'Bearer secret-credential',
      undefined,
    ]);
  });

  test('endless redirects are given up', async () => {
    const files = await fakeApi((response) => response.writeHead(302, { location: '/again' }).end());
    await expect(open((await answering({ url: files.origin })).baseUrl)).rejects.toThrow('HTTP 302');
    expect(files.requests).toHaveLength(4);
  });

  test('a redirect to an insecure address is not followed', async () => {
    const redirect = Response.redirect('http://files.example.invalid/b');
    const fetched = vi.spyOn(globalThis, 'fetch').mockResolvedValue(redirect);
    fetched.mockResolvedValueOnce(Response.json({ url: 'https://files.example.invalid/a' }));
    onTestFinished(() => fetched.mockRestore());
    await expect(open('https://api.example.invalid')).rejects.toThrow('no secure address');
    expect(fetched).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['https://api.example.invalid', 'http://files.example.invalid/a'],
    ['https://api.example.invalid', 'http://127.0.0.1/a'],
    ['http://127.0.0.1', 'http://127.0.0.1.example.invalid/a'],
    ['http://127.0.0.1', 'data:text/plain,a'],
    ['http://127.0.0.1', undefined],
  ])('with the API at %s, the address %s is not opened', async (baseUrl, url) => {
    const fetched = vi.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json({ url }));
    onTestFinished(() => fetched.mockRestore());
    await expect(open(baseUrl)).rejects.toThrow('no secure address');
    expect(fetched).toHaveBeenCalledOnce();
  });
});
