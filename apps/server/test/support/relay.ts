import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Reply } from './client.ts';

type Notification = Reply['body'];

const AS_INSTALLED = {
  /** `garbled` is a proxy's page with status 200. */
  mode: 'up' as 'up' | 'down' | 'hang' | 'garbled',
  /** gorush's `max_notification`. */
  batchLimit: 100,
  /** 1 is iOS and 2 is Android. */
  platforms: [1, 2],
  perSecond: Infinity,
};

/**
 * A stand-in for the gorush relay in its `sync` mode, after its `router/server.go`: it answers when all of a
 * request has been tried, with 200 whatever Apple or Google said, and goes on if the caller hangs up.
 */
export async function startRelay() {
  const relay = {
    ...AS_INSTALLED,
    url: '',
    deadTokens: new Set<string>(),
    /** What Apple or Google answers to the next pushes for a token. Such a push is not delivered. */
    errors: new Map<string, string[]>(),
    /** Those that it passed on. */
    notifications: [] as Notification[],
    to: (token: string) => relay.notifications.filter(({ tokens }) => tokens.includes(token)),
    kindsTo: (token: string): string[] => relay.to(token).map(({ data }) => data.body.kind),
    reset: () => void Object.assign(relay, AS_INSTALLED),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };

  // All requests share its workers.
  let workers = Promise.resolve();

  function passOn(notification: Notification) {
    const { tokens, notif_id, platform } = notification;
    const error = relay.errors.get(tokens[0])?.shift();
    if (!error) relay.notifications.push(notification);
    const reported = error ?? (relay.deadTokens.has(tokens[0]) && 'Unregistered');
    const entry = { type: 'failed-push', platform: platform === 1 ? 'ios' : 'android', token: '**********' };
    return reported ? [{ ...entry, notif_id, error: reported }] : [];
  }

  const server = http.createServer(async (request, response) => {
    const { notifications } = (await json(request).catch(() => ({}))) as Notification;
    const answer = (status: number, body: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (relay.mode === 'hang' || !notifications) return;
    if (relay.mode === 'garbled') return response.writeHead(200).end('<html>Sign in to continue</html>');
    if (relay.mode === 'down' || request.url !== '/api/push') return answer(503, {});
    if (notifications.length > relay.batchLimit) return answer(400, { code: 400, message: 'Over the limit' });

    const taken = notifications.filter(({ platform }: Notification) => relay.platforms.includes(platform));
    if (relay.perSecond < Infinity)
      await (workers = workers.then(() => sleep((taken.length * 1000) / relay.perSecond)));
    const counts = taken.length + taken.filter(({ topic }: Notification) => topic).length;
    answer(200, { success: 'ok', counts, logs: taken.flatMap(passOn) });
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  relay.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return relay;
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
