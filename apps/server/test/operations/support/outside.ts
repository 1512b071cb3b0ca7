import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../support/ports.ts';
import { APP_SECRET, VERIFY_TOKEN } from './shop.ts';

const answer = (response, body) =>
  response.setHeader('content-type', 'application/json').end(JSON.stringify(body));

/** A messenger API and a push relay that outlive the servers under test, and record what reaches them. */
export async function startOutsideWorld() {
  const held: (() => void)[] = [];
  const hold = () => new Promise<void>((resolve) => held.push(resolve));
  const server = http.createServer(async (request, response) => {
    const received = await text(request).catch(() => null);
    if (received === null) return;
    if (request.url === '/relay/api/push') {
      if (world.relayHangs) return void (world.hungPushes += 1);
      const { notifications } = JSON.parse(received);
      for (const { tokens, data } of notifications)
        world.pushes.push(...tokens.map((token) => ({ token, ...data.body })));
      return answer(response, { success: 'ok', counts: notifications.length, logs: [] });
    }
    if (!request.url.endsWith('/messages')) return answer(response, { id: '1', verified_name: 'Shop' });
    const sent = JSON.parse(received);
    const body = sent.text?.body ?? sent.image.caption;
    world.sends.push(body);
    if (body.startsWith('hang')) await hold();
    answer(response, { messages: [{ id: `wamid.${randomUUID()}` }] });
  });
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const world = {
    settings: {
      MESSENGER_API_URL: `${origin}/messenger`,
      MESSENGER_APP_SECRET: APP_SECRET,
      WEBHOOK_VERIFY_TOKEN: VERIFY_TOKEN,
      PUSH_RELAY_URL: `${origin}/relay`,
    },
    /** The texts of replies. One that starts with "hang" gets no answer until `releaseSends`. */
    sends: [] as string[],
    releaseSends: () => held.splice(0).forEach((release) => release()),
    pushes: [] as { token: string; kind: string; conversationId: string }[],
    alertsFor: (id: string) =>
      world.pushes.filter(({ kind, conversationId }) => kind === 'alert' && conversationId === id),
    relayHangs: false,
    hungPushes: 0,
    close: () => server.close().closeAllConnections(),
  };
  return world;
}
