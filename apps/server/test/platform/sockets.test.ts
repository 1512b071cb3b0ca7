import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { userRoom } from '../../src/notices.ts';
import { MAX_QUEUED_EVENTS } from '../../src/realtime/sockets.ts';
import { useWorld } from '../support/suite.ts';

const world = useWorld();

/** Speaks Socket.IO by hand, as its client cannot be made to stop reading. */
async function stalledPhone(token: string) {
  const socket = new WebSocket(
    `${world.server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
  );
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');
  socket.send(`40${JSON.stringify({ token })}`);
  await once(socket, 'message');
  socket.pause();
  return socket;
}

it('drops a phone that stops reading, while another gets every event in order', async () => {
  const { head } = world.company;
  const [reading, stalled] = [await world.socketOf(head), await stalledPhone(head.token)];
  const padding = 'x'.repeat(1000);
  const numbers = Array.from({ length: 2 * MAX_QUEUED_EVENTS }, (_, index) => index);
  const to = [userRoom(head.userId)];

  for (let sent = 0; sent < numbers.length; sent += 2000) {
    const payloads = numbers.slice(sent, sent + 2000).map((number) => ({ number, padding }));
    world.server.context.publish(
      payloads.map((payload) => ({ type: 'emit', to, except: [], event: 'message:new', payload })),
    );
    await reading.drain();
  }

  expect(reading.payloads('message:new').map(({ number }) => number)).toEqual(numbers);
  let received = 0;
  stalled.on('message', () => received++).resume();
  await once(stalled, 'close');
  expect(received).toBeLessThan(MAX_QUEUED_EVENTS);
});
