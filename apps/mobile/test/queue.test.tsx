import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '@sales-chat/core';
import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { knownRow } from '@/stores/inbox/inbox';
import { signOut } from '@/stores/lifecycle/signIn';
import { enqueue, MAX_QUEUED_ACTIONS, useQueue } from '@/stores/conversation/queue';
import {
  cutNetwork,
  findRow,
  kill,
  launch,
  launchAs,
  open,
  press,
  send,
  signInAs,
  stored,
  world,
} from './support/app';

async function openConversation() {
  const ann = await world.company.hire('Ann');
  const client = await world.company.client('Carla', { assignee: ann });
  const phone = await launchAs(ann);
  await open('Carla');
  await screen.findByRole('button', { name: 'No reply needed', disabled: false });
  return { ...phone, ann, client };
}

const isSend = (call: string) => /^POST .*messages$/.test(call);

test('a reply is on disk before it is tried', async () => {
  const { client } = await openConversation();
  let diskAtRequest = '';
  world.intercept = async (call, pass) => {
    if (isSend(call)) diskAtRequest = await stored();
    return pass();
  };

  await send('Saved first');

  await waitFor(async () => expect(await client.received()).toEqual(['Saved first']));
  expect(diskAtRequest).toContain('Saved first');
});

test('attempts made while the server is out of reach use none of the three tries', async () => {
  const { client } = await openConversation();
  let attempts = 0;
  world.intercept = (call, pass) => {
    if (isSend(call)) attempts++;
    return attempts > 4 ? pass() : Promise.reject(new Error('No route'));
  };

  await send('Patient');

  await waitFor(async () => expect(await client.received()).toEqual(['Patient']));
  expect(attempts).toBe(5);
});

test('a reply whose answer was lost is not sent twice', async () => {
  const { client } = await openConversation();
  let attempts = 0;
  world.intercept = async (call, pass) => {
    const response = await pass();
    if (isSend(call) && ++attempts === 1) throw new Error('Connection reset');
    return response;
  };

  await send('Only once');

  await screen.findByText(/^(Sent|Delivered)$/);
  expect(await client.received()).toEqual(['Only once']);
  expect(screen.getAllByText('Only once')).toHaveLength(1);
});

test('a dismissal that fails three tries leaves the client waiting, and the row says so', async () => {
  await openConversation();
  world.intercept = (call, pass) =>
    call.endsWith('/dismiss') ? Promise.resolve(new Response('', { status: 502 })) : pass();

  await press('No reply needed');
  await press('Back');

  expect(await findRow('Carla', 'not saved')).toHaveTextContent(/Unanswered/);
});

test('a queued dismissal survives the app being killed, and keeps what its author had seen', async () => {
  const { ann, client } = await openConversation();
  const restore = cutNetwork();
  await press('No reply needed');
  await screen.findByText('“No reply needed” pending');
  kill();
  await client.write('Written meanwhile');
  restore();

  await launch();

  await waitFor(async () => expect(await ann.row(client.id)).toMatchObject({ waitingFromSeq: 2 }));
});

test('after a 401 the unsent reply waits for its author to decide, and nobody else sees or sends it', async () => {
  const { ann, client, socket } = await openConversation();
  const restore = cutNetwork();
  await send('Ann’s words');
  await screen.findByText('Pending');
  await world.company.head.patch(`/team/${ann.userId}`, { status: 'deactivated' });
  restore();
  socket.setUp(true);
  await screen.findByLabelText('Email');

  await signInAs(world.company.head);
  await open('Carla');
  expect(screen.queryByText('Ann’s words')).toBeNull();
  await act(signOut);
  expect(await client.received()).toEqual([]);

  await world.company.head.patch(`/team/${ann.userId}`, { status: 'active' });
  await world.company.head.assign(client.id, ann);
  await signInAs(ann);
  await open('Carla');
  await screen.findByText(/Your sign-in ended before it left/);
  expect(await client.received()).toEqual([]);
  await press('Send now');
  await waitFor(async () => expect(await client.received()).toEqual(['Ann’s words']));
});

test('a reply over 24 hours old is listed as unsent with the one after it, and holds no new one back', async () => {
  const { client } = await openConversation();
  const restore = cutNetwork();
  await send('Old offer');
  await send('Let me know');
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
  const [offer] = useQueue.getState().actions;
  kill();
  const [key] = (await AsyncStorage.getAllKeys()).filter((name) => name.endsWith(offer.clientId));
  await AsyncStorage.setItem(key, JSON.stringify({ ...offer, queuedAt: offer.queuedAt - DAY - 60_000 }));
  restore();

  await launch();

  await screen.findByText('2 replies were not sent');
  await open('Carla');
  await screen.findByText(/^It was written over 24 hours ago/);
  await screen.findByText('It follows a reply that was not sent.');
  await send('New offer');
  await waitFor(async () => expect(await client.received()).toEqual(['New offer']));
  fireEvent.press((await screen.findAllByRole('button', { name: 'Send now', disabled: false }))[0]);
  await waitFor(async () => expect(await client.received()).toEqual(['New offer', 'Old offer']));
});

test('a follow-up that the server could not be given says so, and Retry sets it', async () => {
  const { ann, client } = await openConversation();
  await send('I will check');
  let isDown = true;
  world.intercept = (call, pass) =>
    isDown && call.endsWith('/follow-up') ? Promise.resolve(new Response('', { status: 502 })) : pass();

  await press('Remind me');
  await press(/^In 1 hour/);

  await screen.findByText('Follow-up not saved');
  isDown = false;
  await press('Retry');
  await waitFor(async () => expect((await ann.row(client.id)).followUp).toMatchObject({ byName: 'Ann' }));
});

test('a follow-up whose answers were all lost is not called unsaved', async () => {
  const { socket } = await openConversation();
  await send('I will check');
  world.intercept = async (call, pass) => {
    const response = await pass();
    return call.endsWith('/follow-up') ? new Response('', { status: 502 }) : response;
  };
  await press('Remind me');
  await press(/^In 1 hour/);
  await screen.findByText('Follow-up not saved');

  act(() => socket.setUp(true));

  await waitForElementToBeRemoved(() => screen.queryByText('Follow-up not saved'));
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('a client whose reply is held back still gets their alert back, and is not passed over by Next', async () => {
  const { ann, client, push, socket } = await openConversation();
  const reply = { kind: 'reply', photos: [], documents: [], seenSeq: 1 } as const;
  await act(async () => {
    await enqueue(knownRow(client.id)!, { ...reply, text: 'The price' }, { code: 'unreachable' });
    await enqueue(knownRow(client.id)!, { ...reply, text: 'Let me know' });
  });
  await screen.findByText(/^Waits for the earlier reply/);
  push.tray.clear();
  await press('Back');
  await waitFor(() => expect(push.tray.has(client.id)).toBe(true));

  await world.company.client('Dora', { assignee: ann });
  act(() => socket.setUp(true));
  await open('Dora');
  await press('No reply needed');
  await press('Next');

  expect(await screen.findByText('Let me know')).toBeOnTheScreen();
});

test('a manager who missed an Erase is told that, and keeps no reply to that client', async () => {
  const { client } = await openConversation();
  const restore = cutNetwork();
  await send('Too late');
  await screen.findByText('Pending');
  await world.company.head.dismiss(client.id);
  await world.company.head.delete(`/conversations/${client.id}`);

  restore();

  await screen.findByText('Conversation erased');
  await waitFor(async () => expect(await stored()).not.toContain('Too late'));
  expect(screen.queryByText(/reassigned/)).toBeNull();
});

test('signing out offline erases the phone and ends its pushes, and the server is told at the next launch', async () => {
  const { push } = await openConversation();
  const { session } = JSON.parse(
    jest.requireMock('expo-secure-store').keychain.get('sales-chat.credentials.v1'),
  );
  const statusOfToken = async () =>
    (
      await fetch(`${process.env.EXPO_PUBLIC_SERVER_URL}/me`, {
        headers: { authorization: `Bearer ${session.token}` },
      })
    ).status;
  const restore = cutNetwork();
  await send('Never sent');
  await screen.findByText('Pending');

  await act(signOut);

  expect(await stored()).toBe('[]');
  expect(push.state).toMatchObject({ isRegistered: false, badge: 0 });
  expect(await statusOfToken()).toBe(200);
  kill();
  restore();
  await launch();
  await waitFor(async () => expect(await statusOfToken()).toBe(401));
});

test('a full queue drops nothing: the next reply is refused and stays in the composer', async () => {
  const { client } = await openConversation();
  cutNetwork();
  const elsewhere = { ...knownRow(client.id)!, id: 'another' };
  for (let count = 0; count < MAX_QUEUED_ACTIONS; count++)
    await enqueue(elsewhere, { kind: 'reply', text: `${count}`, photos: [], documents: [], seenSeq: 1 });

  await send('One too many');

  await screen.findByText(/too much is waiting to be sent/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One too many');
  expect(useQueue.getState().actions).toHaveLength(MAX_QUEUED_ACTIONS);
});

test('a reply queued by version 1 is sent, whatever is damaged around it', async () => {
  const { ann, client } = await openConversation();
  kill();
  const shelf = `sales-chat/${ann.userId}`;
  const queued = {
    kind: 'reply',
    text: 'From version 1',
    photos: [],
    seenSeq: 1,
    clientId: 'c1',
    conversationId: client.id,
    contactName: 'Carla',
    order: 1,
    queuedAt: Date.now(),
    tries: 0,
    attempted: false,
    failure: null,
  };
  await AsyncStorage.multiSet([
    [`${shelf}/outbox/v1/c0`, '{"kind":"rep'],
    [`${shelf}/outbox/v1/c1`, JSON.stringify(queued)],
    [`${shelf}/inbox/v1/current`, '{"rows":{}}'],
  ]);

  await launch();

  expect(await findRow('Carla', 'Answered')).toBeOnTheScreen();
  expect(await client.received()).toEqual(['From version 1']);
});
