import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setFollowUp } from '@/stores/conversation/followUps';
import { useQueue } from '@/stores/conversation/queue';
import { cutNetwork, kill, launch, launchAs, open, press, send, stored, world } from './support/app';

async function openConversation() {
  const ann = await world.company.hire('Ann');
  const client = await world.company.client('Carla', { assignee: ann });
  const phone = await launchAs(ann);
  await open('Carla');
  await screen.findByRole('button', { name: 'No reply needed', disabled: false });
  return { ...phone, ann, client, head: world.company.head };
}

/** Gives the function that connects it again. */
function goOffline(socket) {
  const restore = cutNetwork();
  act(() => socket.setUp(false));
  return () => {
    restore();
    act(() => socket.setUp(true));
  };
}

test('case 58: a reply queued before a colleague’s is listed as unsent, and later ones wait behind it', async () => {
  const { client, head, socket } = await openConversation();
  const reconnect = goOffline(socket);
  await send('100');
  await send('Shall I keep one?');
  await screen.findByText('Offline · 2 waiting to be sent');
  await head.reply(client.id, '120');

  reconnect();

  await screen.findByText('A colleague replied first: head');
  await screen.findByText(/^Waits for the earlier reply/);
  expect(screen.queryByText(/just replied/)).toBeNull();
  expect(await client.received()).toEqual(['120']);
  await press('Back');
  await press('1 reply was not sent');
  await press('Send now');
  await waitFor(async () => expect(await client.received()).toEqual(['120', '100', 'Shall I keep one?']));
});

test('a reply that release 0.2 queued is stopped by a colleague’s after its seenSeq', async () => {
  const { client, head, socket } = await openConversation();
  const reconnect = goOffline(socket);
  await send('100');
  await screen.findByText('Pending');
  const [{ unlessRepliedAfter: _, ...asQueuedThen }] = useQueue.getState().actions as any[];
  kill();
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith(asQueuedThen.clientId))!;
  await AsyncStorage.setItem(key, JSON.stringify(asQueuedThen));
  await head.reply(client.id, '120');
  reconnect();

  await launch();

  await screen.findByText('1 reply was not sent');
  expect(await client.received()).toEqual(['120']);
});

test('Send asks about a colleague’s reply that the phone had not heard of, and Cancel keeps the text', async () => {
  const { client, head } = await openConversation();
  await head.reply(client.id, '120');

  await send('100');

  await screen.findByText('head just replied. Send anyway?');
  await press('Cancel');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('100'));
  expect(await client.received()).toEqual(['120']);
  await press('Send');
  await waitFor(async () => expect(await client.received()).toEqual(['120', '100']));
});

test('Retry asks too', async () => {
  const { client, head } = await openConversation();
  await world.company.standIn.script(client.channel, ['permanent']);
  await send('100');
  await screen.findByText('Failed');
  await head.reply(client.id, '120');

  await press('Retry');

  await screen.findByText('head just replied. Send anyway?');
  expect(await client.received()).toEqual(['120']);
  await press('Send anyway');
  await waitFor(async () => expect(await client.received()).toEqual(['120', '100']));
});

test('case 61: a follow-up that a reassignment stops is listed with its note and time until it is discarded', async () => {
  const { client, head, socket } = await openConversation();
  const reconnect = goOffline(socket);
  const dueAt = new Date(Date.now() + 3 * 24 * 3600_000).setHours(9, 41);
  await act(() => setFollowUp(client.id, dueAt, 'Ask about the chairs'));
  await press('Back');
  await head.assign(client.id, await world.company.hire('Bob'));

  reconnect();

  await screen.findByText('1 follow-up was not saved');
  kill();
  await launch();
  await press('1 follow-up was not saved');
  for (const words of [
    'Follow-up for Carla',
    'Ask about the chairs',
    /9:41/,
    'The conversation was reassigned.',
  ])
    expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
  await press('Discard');
  await screen.findByText('Discard this follow-up?');
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Discard', disabled: false })).toHaveLength(2),
  );
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[1]);
  await waitFor(async () => expect(await stored()).not.toContain('Ask about the chairs'));
});

test('Send acts once for each draft, with no delay, and not for one with nothing visible', async () => {
  const { client } = await openConversation();
  const field = screen.getByLabelText('Message');
  fireEvent.changeText(field, '\u200B\u3164 ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  for (const text of ['Yes', 'Yes']) {
    fireEvent.changeText(field, text);
    const button = screen.getByRole('button', { name: 'Send' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  await waitFor(async () => expect(await client.received()).toEqual(['Yes', 'Yes']));
  await waitFor(() => expect(useQueue.getState().actions).toEqual([]));
  expect(await client.received()).toHaveLength(2);
});
