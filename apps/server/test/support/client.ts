import { randomUUID } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { io, type ManagerOptions } from 'socket.io-client';

export interface Reply {
  status: number;
  headers: http.IncomingHttpHeaders;
  body: any;
}

/** An address, or an object whose `url` is read at each call, as a restart changes it. */
export type ServerAddress = string | { url: string };

const urlOf = (server: ServerAddress) => (typeof server === 'string' ? server : server.url);

async function encode(body: unknown): Promise<{ type?: string; bytes: Buffer }> {
  if (body === undefined) return { bytes: Buffer.alloc(0) };
  if (!(body instanceof FormData))
    return { type: 'application/json', bytes: Buffer.from(JSON.stringify(body)) };
  const form = new Response(body);
  return { type: form.headers.get('content-type')!, bytes: Buffer.from(await form.arrayBuffer()) };
}

/** Unlike fetch, it can set any header, Host included. */
export async function request(url: string, method = 'GET', body?: unknown, extra = {}): Promise<Reply> {
  const { type, bytes } = await encode(body);
  const headers = { ...(type && { 'content-type': type, 'content-length': bytes.length }), ...extra };
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    (url.startsWith('https:') ? https : http)
      .request(url, { method, headers }, resolve)
      .on('error', reject)
      .end(bytes);
  });
  const answer = await buffer(response);
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode!,
    headers: response.headers,
    body: isJson ? JSON.parse(`${answer}`) : answer,
  };
}

/** Calls the REST API. `get` and its kin give the body and throw on an error; `call` gives any answer. */
export function apiClient(server: ServerAddress, token?: string, headers = {}) {
  const call = (method: string, path: string, body?: unknown) =>
    request(urlOf(server) + path, method, body, {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
    });

  const expectingSuccess = (method: string) => async (path: string, body?: unknown) => {
    const reply = await call(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const get = expectingSuccess('GET');
  const post = expectingSuccess('POST');
  const del = expectingSuccess('DELETE');

  async function allPages(path: string) {
    const items: Reply['body'][] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(`${path}?${new URLSearchParams({ cursor })}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  return {
    call,
    get,
    post,
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: del,
    inbox: (query = '') => get(`/conversations?${query}`),
    allRows: () => allPages('/conversations'),
    row: (id: string) => get(`/conversations/${id}`),
    rowOf: async (name: string) =>
      (await allPages('/conversations')).find(({ contact }) => contact.name === name),
    history: (id: string) => get(`/conversations/${id}/messages`),
    allMessages: (id: string) => allPages(`/conversations/${id}/messages`),
    reply: (id: string, text: string, extra: object = {}) =>
      post(`/conversations/${id}/messages`, { text, attachments: [], clientId: randomUUID(), ...extra }),
    retry: (message: { id: string; conversationId: string }, clientId: string = randomUUID()) =>
      post(`/conversations/${message.conversationId}/messages/${message.id}/retry`, { clientId }),
    dismiss: (id: string, tap?: object) => post(`/conversations/${id}/dismiss`, tap),
    undo: (id: string, dismissalId = '') => del(`/conversations/${id}/dismiss?dismissalId=${dismissalId}`),
    assign: (id: string, to: { userId: string } | null) =>
      post(`/conversations/${id}/assign`, { userId: to?.userId ?? null }),
    upload(bytes: Uint8Array, name = 'photo.jpg', type = 'image/jpeg') {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(bytes)], { type }), name);
      return call('POST', '/attachments', form);
    },
  };
}

/** Opens a real socket and records every event. Rejects with the server's reason if it is refused. */
export async function listen(server: ServerAddress, token: string, options: Partial<ManagerOptions> = {}) {
  const socket = io(urlOf(server), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const events: { name: string; payload: Reply['body'] }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  ).catch((refusal) => {
    socket.close();
    throw refusal;
  });
  return {
    socket,
    events,
    payloads: (name: string) => events.filter((event) => event.name === name).map(({ payload }) => payload),
    close: () => void socket.close(),
  };
}

/** Signs in with the fixed code, unless `readCode` gives the one that was mailed. */
export async function signIn(
  server: ServerAddress,
  email: string,
  readCode = (_email: string): unknown => '000000',
) {
  await apiClient(server).post('/auth/code/request', { email });
  const { token, user } = await apiClient(server).post('/auth/code/verify', {
    email,
    code: await readCode(email),
  });
  return {
    ...apiClient(server, token),
    token: token as string,
    userId: user.userId as string,
    email,
    listen: () => listen(server, token),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;
