import { screen, waitFor } from '@testing-library/react-native';
import { bestEffort, UnreachableError } from '@/utils/errors';
import { findRow, launchAs, open, press, world } from './support/app';

async function launchWithClient() {
  const { head } = world.company;
  const { id } = await world.company.client('Carla');
  const phone = await launchAs(head);
  await findRow('Carla');
  return { ...phone, row: await head.row(id), message: (await head.history(id)).items[0] };
}

test('an unknown kind of message gets a plain label in the Inbox and in the conversation', async () => {
  const { socket, row, message } = await launchWithClient();
  await open('Carla');

  socket.emit('message:new', { ...message, id: 'poll', seq: 2, kind: 'poll', text: '' });
  expect(await screen.findByText('A message that cannot be shown here')).toBeOnTheScreen();

  await press('Back');
  socket.emit('conversation:updated', { ...row, version: 99, lastPreviewKind: 'poll', lastPreview: '' });
  await findRow('Carla', 'A message that cannot be shown here');
});

test('an unknown failure code says that the reply was not delivered, with the channel’s words', async () => {
  const { socket, message } = await launchWithClient();
  await open('Carla');
  const failure = { code: 'unpaid', reason: 'Add a card.', partsSent: 0, partsTotal: 1 };

  socket.emit('message:new', {
    ...message,
    id: 'reply',
    seq: 2,
    direction: 'out',
    status: 'failed',
    failure,
  });

  expect(await screen.findByText('This message was not delivered. Add a card.')).toBeOnTheScreen();
});

test('an unknown event is ignored, and an alert for an unknown reason still sounds', async () => {
  const { socket, push, row } = await launchWithClient();

  socket.emit('weather:changed', {});
  socket.emit('alert:raised', { conversationId: row.id, reason: 'birthday' });

  await waitFor(() =>
    expect(push.tray.get(row.id)).toMatchObject({ body: 'Waiting for a reply: Hello', silent: false }),
  );
});

test('background work logs a bug, and not a network failure', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const bug = new TypeError('undefined is not a function');

  await bestEffort(Promise.reject(new UnreachableError()), Promise.reject(bug));

  expect(log.mock.calls).toEqual([['Unexpected error:', bug]]);
  log.mockRestore();
});
