import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Reply } from './client.ts';

/** A stand-in for the gorush relay, from its documented requests and responses. */
export async function startRelay() {
  const relay = {
    url: '',
    mode: 'up' as 'up' | 'down' | 'hang',
    batchLimit: 100,
    deadTokens: new Set<string>(),
    /** Those that it accepted. */
    notifications: [] as Reply['body'][],
    to: (token: string) => relay.notifications.filter(({ tokens }) => tokens.includes(token)),
    kindsTo: (token: string): string[] => relay.to(token).map(({ data }) => data.body.kind),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };

  const server = http.createServer(async (request, response) => {
    const { notifications } = (await json(request).catch(() => ({}))) as Reply['body'];
    const answer = (status: number, body: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (relay.mode === 'hang' || !notifications) return;
    if (relay.mode === 'down' || request.url !== '/api/push') return answer(503, {});
    if (notifications.length > relay.batchLimit) return answer(400, { code: 400, message: 'Over the limit' });

    relay.notifications.push(...notifications);
    const logs = notifications
      .filter(({ tokens }: Reply['body']) => relay.deadTokens.has(tokens[0]))
      .map(({ notif_id }: Reply['body']) => ({
        type: 'failed-push',
        token: '**********',
        error: 'Unregistered',
        notif_id,
      }));
    answer(200, { success: 'ok', counts: notifications.length, logs });
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  relay.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return relay;
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
