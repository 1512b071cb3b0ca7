import { DAY } from '@sales-chat/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { seenSeqNow } from '@/stores/conversation/seen';
import { knownRow } from '@/stores/inbox/inbox';
import { cutNetwork, findRow, launchAs, open, press, send, world } from './support/app';

async function openConversation(text = 'Hello') {
  const { head } = world.company;
  const client = await world.company.client('Carla', { text, id: `first-${world.company.id}` });
  const phone = await launchAs(head);
  await open('Carla');
  return { ...phone, client, head, firstId: `first-${world.company.id}` };
}

test('a reply answers the client even while the socket is down', async () => {
  const { socket, client } = await openConversation();
  socket.setUp(false);

  await send('  Hi there ');

  await waitFor(() => expect(knownRow(client.id)?.state).toBe('answered'));
  expect(screen.queryByRole('button', { name: 'No reply needed' })).toBeNull();
  expect(await client.received()).toEqual(['Hi there']);
});

test('a message after a gap in the history is not claimed as seen', async () => {
  const { socket, client, head } = await openConversation();
  await screen.findByRole('button', { name: 'No reply needed', disabled: false });
  world.intercept = (call, pass) =>
    /^GET .*messages$/.test(call) ? Promise.reject(new Error('Lost')) : pass();
  await client.write('Its event is lost');
  await client.write('Its event arrives');
  socket.emit('message:new', (await head.history(client.id)).items[0]);

  await screen.findByRole('button', { name: '2 new messages' });
  expect(seenSeqNow(client.id)).toBe(1);
});

test('words that replace a placeholder must be seen again, and a deletion need not be', async () => {
  const { socket, client, head } = await openConversation();
  const [first] = (await head.history(client.id)).items;
  socket.emit('message:updated', { ...first, version: 50, kind: 'unsupported', text: '' });
  await screen.findByText('A message that cannot be shown here');
  await waitFor(() => expect(seenSeqNow(client.id)).toBe(1));
  await press('Back');
  world.intercept = () => Promise.reject(new Error('Lost'));
  expect(seenSeqNow(client.id)).toBe(1);

  socket.emit('message:updated', { ...first, version: 51, text: 'Cancel my order' });
  await waitFor(() => expect(seenSeqNow(client.id)).toBe(0));

  socket.emit('message:updated', { ...first, version: 52, kind: 'deleted', text: '' });
  await waitFor(() => expect(seenSeqNow(client.id)).toBe(1));
});

test('a bubble says when a retried reply went out, that it was a template, or that it came from a group', async () => {
  const { socket, client, head } = await openConversation();
  const [first] = (await head.history(client.id)).items;
  const reply = { ...first, direction: 'out', sentBy: head.userId, createdAt: '2026-03-02T10:00:00Z' };

  socket.emit('message:new', { ...first, id: 'group', seq: 2, fromGroup: true });
  socket.emit('message:new', {
    ...reply,
    id: 'prompt',
    seq: 3,
    sentAt: '2026-03-02T10:00:02Z',
    template: 'hello',
  });
  socket.emit('message:new', { ...reply, id: 'retried', seq: 4, sentAt: '2026-03-02T10:40:00Z' });

  expect(await screen.findByText(/^Went out /)).toHaveTextContent(/Mar 2.*:[14]0 [AP]M/);
  expect(screen.getByText('Template')).toBeOnTheScreen();
  expect(screen.getByText('From a group')).toBeOnTheScreen();
});

test('Call hands the client’s number to the dialler, and shows it where there is none', async () => {
  const { client } = await openConversation();
  const number = `+${client.bodies.client.phone}`;
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'));

  await press('Call');

  await screen.findByText(`This device cannot make calls. The number is ${number}.`);
  expect(openURL.mock.calls).toEqual([[`tel:${number}`]]);
  openURL.mockClear();
});

test('"No reply needed" is not offered while a pending reply would end the wait, and is again once the client writes', async () => {
  const { socket, client, head } = await openConversation();
  await screen.findByRole('button', { name: 'No reply needed', disabled: false });
  cutNetwork();

  await send('On its way');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'No reply needed' })).toBeNull());

  await client.write('Thanks!');
  socket.emit('message:new', (await head.history(client.id)).items[0]);
  socket.emit('conversation:updated', await head.row(client.id));
  await waitFor(() => expect(screen.getByRole('button', { name: 'No reply needed' })).toBeEnabled());
});

test('a double tap on "No reply needed" makes one request, with haptic feedback', async () => {
  await openConversation();
  const feedback = jest.spyOn(Haptics, 'notificationAsync');
  const calls: string[] = [];
  world.intercept = (call, pass) => (calls.push(call), pass());
  const button = await screen.findByRole('button', { name: 'No reply needed', disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(/marked “No reply needed”/);
  expect(calls.filter((call) => call.endsWith('/dismiss'))).toHaveLength(1);
  expect(feedback).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('text over the limit is refused and kept, and an emoji counts as one character', async () => {
  await openConversation();

  fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(4096));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(4097));

  expect(screen.getByText('A message can have at most 4,096 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await press('Back');
  expect(await findRow('Carla')).toHaveTextContent(/Draft/);
});

test('corrections, reactions, deletions and echoes each show as what they are', async () => {
  const { socket, client, firstId } = await openConversation('6 chairs');
  const { bodies } = client;
  await client.write('Oops', { id: `${firstId}-2` });
  for (const body of [
    bodies.edit(firstId, '8 chairs'),
    bodies.reaction(firstId, '👍'),
    bodies.deletion(`${firstId}-2`),
    bodies.echo('Welcome!'),
  ]) {
    await client.send(body);
  }

  socket.emit('inbox:stale', {});

  for (const words of ['8 chairs', 'Correction', 'Message deleted', /From the channel’s own app/])
    await screen.findByText(words);
  expect(screen.getByLabelText('Reacted with 👍')).toBeOnTheScreen();
  expect(screen.queryByText('Oops')).toBeNull();
});

test('only web addresses open, in text and in attachments', async () => {
  const { socket, client, head } = await openConversation(
    'See https://example.com/a?b=1, not javascript:alert(1)',
  );
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const [first] = (await head.history(client.id)).items;
  const attachments = [{ url: 'actionInput://scan', mime: 'video/mp4', size: 0 }];
  socket.emit('message:new', { ...first, id: 'video', seq: 2, kind: 'video', text: '', attachments });

  expect(await screen.findByRole('link', { name: /Video/ })).toBeDisabled();
  for (const link of screen.getAllByRole('link')) fireEvent.press(link);

  await waitFor(() => expect(openURL.mock.calls).toEqual([['https://example.com/a?b=1']]));
});

test('a draft for a conversation that is taken away can still be copied', async () => {
  const ann = await world.company.hire('Ann');
  const client = await world.company.client('Carla', { assignee: ann });
  const { socket } = await launchAs(ann);
  await open('Carla');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half an offer');

  const { version } = await world.company.head.assign(client.id, null);
  socket.emit('conversation:removed', { conversationId: client.id, version });

  await press('1 reply was not sent');
  expect(await screen.findByText('Half an offer')).toBeOnTheScreen();
});

test('"No reply needed" on yesterday’s message is dated today', async () => {
  const client = await world.company.client('Carla', { at: Date.now() - DAY });
  await world.company.head.dismiss(client.id);
  await launchAs(world.company.head);
  await open('Carla');

  expect(screen.getByTestId('timeline')).toHaveTextContent(/Yesterday.*Hello.*Today.*marked/);
});
