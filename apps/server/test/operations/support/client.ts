import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { postWebhook, webhooksFrom } from '../../support/webhook-bodies.ts';

export const APP_SECRET = 'app-secret-of-the-test';
export const CREDENTIAL = 'channel-credential-of-the-test';
export const SECRET_KEY = 'secret-key-of-the-test-0123456789';
export const VERIFY_TOKEN = 'verify-token-of-the-test';
export const PUSH_TOKEN = 'device-token-of-the-head';
export const ACCOUNT = { type: 'messenger', accountRef: '1001' } as const;

/** Unlike fetch, it can set any header, Host included. */
export async function request(url: string, method = 'GET', body?: unknown, headers = {}) {
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    const type = body === undefined ? {} : { 'content-type': 'application/json' };
    http
      .request(url, { method, agent: false, headers: { ...type, ...headers } }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
  const bytes = await buffer(response);
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? JSON.parse(`${bytes}`) : bytes,
  };
}

/** Calls the API as one person. `server.url` is read at each call, as a restart changes it. */
export function clientOf(server: { url: string }, token?: string, headers = {}) {
  const call = (method: string, path: string, body?: unknown) =>
    request(server.url + path, method, body, {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
    });
  async function ok(method: string, path: string, body?: unknown) {
    const response = await call(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  }
  async function allPages(path: string) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok('GET', `${path}?${new URLSearchParams({ cursor })}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
  return {
    token,
    call,
    ok,
    inbox: () => allPages('/conversations'),
    history: (id: string) => allPages(`/conversations/${id}/messages`),
    rowOf: async (name: string) =>
      (await allPages('/conversations')).find(({ contact }) => contact.name === name),
    reply: (id: string, text: string, clientId: string = randomUUID(), attachments = []) =>
      ok('POST', `/conversations/${id}/messages`, { text, attachments, clientId }),
    async upload(photo: Buffer) {
      const body = new FormData();
      body.set('file', new Blob([photo]), 'photo.png');
      const response = await fetch(`${server.url}/attachments`, {
        method: 'POST',
        body,
        headers: { authorization: `Bearer ${token}` },
      });
      return { status: response.status, body: await response.json() };
    },
  };
}

/** `readCode` gives the code once it has been asked for. */
export async function signIn(server, email: string, readCode: (email: string) => unknown = () => '000000') {
  await clientOf(server).ok('POST', '/auth/code/request', { email });
  const { token } = await clientOf(server).ok('POST', '/auth/code/verify', {
    email,
    code: await readCode(email),
  });
  return clientOf(server, token);
}

/** A head with a company, a messenger channel and a phone that takes pushes. */
export async function openShop(server, readCode?) {
  const head = await signIn(server, 'head@example.com', readCode);
  await head.ok('POST', '/companies', { name: 'Shop' });
  await head.ok('POST', '/channels', { ...ACCOUNT, credential: CREDENTIAL });
  await head.ok('PUT', '/me/push-token', { token: PUSH_TOKEN, platform: 'android' });
  return head;
}

/** Gives the webhook's status. The text is also the message's id, so writing it again is a redelivery. */
export function clientWrites(server, name: string, text: string, account: { type; accountRef } = ACCOUNT) {
  return postWebhook(
    server.url,
    account.type,
    APP_SECRET,
    webhooksFrom(account, name).text(text, { id: `wamid.${name}.${text}` }),
  );
}
