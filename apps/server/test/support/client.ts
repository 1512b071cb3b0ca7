import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export interface Reply {
  status: number;
  body: any;
}

/** Calls the REST API. `get` and its kin give the body and throw on an error; `call` gives any answer. */
export function apiClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const expectingSuccess = (method: string) => async (path: string, body?: unknown) => {
    const reply = await call(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const [get, post, put, patch, del] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(expectingSuccess);

  return {
    call,
    get,
    post,
    put,
    patch,
    delete: del,
    inbox: (query = '') => get(`/conversations?${query}`),
    row: (id: string) => get(`/conversations/${id}`),
    history: (id: string) => get(`/conversations/${id}/messages`),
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
      form.set('file', new Blob([bytes], { type }), name);
      return call('POST', '/attachments', form);
    },
  };
}

/** Opens a real socket and records every event. Rejects with the server's reason if it is refused. */
export async function listen(url: string, token: string, options: { reconnection?: boolean } = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const events: { name: string; payload: Reply['body'] }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(null)).once('connect_error', reject),
  );
  return {
    socket,
    events,
    payloads: (name: string) => events.filter((event) => event.name === name).map(({ payload }) => payload),
    close: () => void socket.close(),
  };
}

/** Signs in with the fixed code, unless `readCode` gives the one that was mailed. */
export async function signIn(url: string, email: string, readCode = async () => '000000') {
  await apiClient(url).post('/auth/code/request', { email });
  const { token, user } = await apiClient(url).post('/auth/code/verify', { email, code: await readCode() });
  return {
    ...apiClient(url, token),
    token: token as string,
    userId: user.userId as string,
    email,
    listen: () => listen(url, token),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;
