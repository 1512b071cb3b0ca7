import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  channel,
  conversationRow,
  dismissal,
  followUpMark,
  HOUR,
  member,
  message,
  savedReply,
} from '@sales-chat/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import { CACHED_SHAPES } from '@/services/storage/recordStore';
import { notesOf, seenNow } from '@/stores/conversation/seen';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { signOut } from '@/stores/lifecycle/signIn';
import { draftOf } from '@/stores/conversation/drafts';
import { useQueue } from '@/stores/conversation/queue';
import { useSession } from '@/stores/session/session';
import { queryClient } from '@/stores/shared/queries';
import firstPhone from './fixtures/phone-0.1.0.json';
import secondPhone from './fixtures/phone-0.2.0.json';
import { cutNetwork, findRow, kill, launch, launchAs, open, press, send, stored, world } from './support/app';
import { emitterTransport } from './support/emitterTransport';

function launchOffline() {
  cutNetwork();
  const socket = emitterTransport();
  socket.setUp(false);
  return launch({ socket });
}

/** A fixture is what that release's own code wrote on a phone. */
async function installFixture(phone) {
  const { keychain } = jest.requireMock('expo-secure-store');
  // The test server has another port in each run.
  for (const [name, value] of Object.entries<string>(phone.keychain))
    keychain.set(name, value.replace(/http:[^"]+/g, process.env.EXPO_PUBLIC_SERVER_URL));
  await AsyncStorage.multiSet(Object.entries(phone.storage));
}

const recordsIn = ({ storage }, name: string) =>
  Object.entries<string>(storage)
    .filter(([key]) => key.includes(`/${name}/`))
    .map(([key, json]) => ({ id: key.split('/').at(-1)!, value: JSON.parse(json) }));

afterEach(() => jest.mocked(Date.now).mockRestore?.());

test.each([
  {
    release: '0.1',
    phone: firstPhone,
    kinds: ['dismissal', 'reply', 'undo', 'retry', 'reply'],
    seenCount: 0,
  },
  {
    release: '0.2',
    phone: secondPhone,
    kinds: ['dismissal', 'reply', 'reply', 'followUp', 'reason'],
    seenCount: 2,
  },
])(
  'what release $release stored opens whole with no network, and its caches go',
  async ({ phone, kinds, seenCount }) => {
    const [[profile], outbox, drafts, seen] = ['me', 'outbox', 'drafts', 'seen'].map((name) =>
      recordsIn(phone, name),
    );
    // An hour later, as a reply that is a day old is no longer sent by itself.
    const realNow = Date.now;
    const shift = outbox[0].value.queuedAt + HOUR - realNow();
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
    await installFixture(phone);
    await launchOffline();

    expect(useSession.getState()).toMatchObject({ status: 'signedIn', me: profile.value });
    const queued = outbox.map(({ value }) => value).sort((a, b) => a.order - b.order);
    expect(queued.map(({ kind }) => kind)).toEqual(kinds);
    expect(useQueue.getState().actions).toMatchObject(queued);
    expect(drafts.map(({ value }) => value.text)).toContain('¿Mañana a las 10?');
    expect(drafts.map(({ id }) => draftOf(id))).toMatchObject(drafts.map(({ value }) => value));
    expect(seen).toHaveLength(seenCount);
    expect(seen.map(({ id }) => notesOf(id))).toEqual(seen.map(({ value }) => value.notes));

    expect(useInbox.getState().ids).toEqual([]);
    const kept = Object.keys(phone.storage).filter((key) => /\/(me|outbox|drafts|seen)\//.test(key));
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).filter((key) => key in phone.storage)).toEqual(kept),
    );
  },
);

test('the caches’ stamp changes with the shapes that they hold', () => {
  const schemas = [conversationRow, message, dismissal, followUpMark, member, channel, savedReply];
  const shapes = JSON.stringify(
    schemas.map((schema) => z.toJSONSchema(schema)),
    (key, value) => (key === 'description' ? undefined : value),
  );

  expect(CACHED_SHAPES).toBe(createHash('sha256').update(shapes).digest('hex').slice(0, 8));
});

test('a profile, Inbox and history that cannot be read are fetched again, and sign nobody out', async () => {
  await world.company.client('Carla');
  await launchAs(world.company.head);
  await open('Carla');
  kill();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => /\/(me|inbox|history)\//.test(key));
  expect(keys).toHaveLength(3);
  await AsyncStorage.multiSet(keys.map((key) => [key, key.includes('/me/') ? '{"user":{}}' : '{"rows":[{']));

  await launch();

  await open('Carla');
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test('what was seen or answered in another data epoch claims nothing, and a reply and a draft are kept', async () => {
  const { head } = world.company;
  const [carla, dora] = [await world.company.client('Carla'), await world.company.client('Dora')];
  const { socket } = await launchAs(head);
  for (const { id } of [carla, dora])
    await waitFor(async () => expect(await stored()).toContain(`/history/${id}`));
  const restoreNetwork = cutNetwork();
  act(() => socket.setUp(false));
  await open('Dora');
  await press('No reply needed');
  await waitFor(() => expect(useQueue.getState().actions).toHaveLength(1));
  await press('Back');
  await open('Carla');
  await send('It costs 90.');
  await waitFor(() => expect(useQueue.getState().actions).toMatchObject([{ seenSeq: 1 }, { seenSeq: 1 }]));
  fireEvent.changeText(screen.getByLabelText('Message'), 'And in green');
  kill();
  // To the phone, the server's present data is now a restored backup.
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.multiSet(
    records.map(([key, json]) => [key, json.replace('"dataEpoch":"0"', '"dataEpoch":"old"')]),
  );
  restoreNetwork();

  await launch();

  await waitFor(async () => expect(await carla.received()).toEqual(['It costs 90.']));
  await waitFor(() => expect(useQueue.getState().actions).toEqual([]));
  expect([(await head.row(carla.id)).state, (await head.row(dora.id)).state]).toEqual([
    'unanswered',
    'unanswered',
  ]);
  await findRow('Carla', 'Unanswered');
  expect(seenNow(knownRow(carla.id))).toMatchObject({ seenSeq: 0, unseen: [{ seq: 1 }] });
  expect(draftOf(carla.id).text).toBe('And in green');
});

test('a new install does not inherit the sign-in that the keychain kept', async () => {
  await installFixture(firstPhone);
  await AsyncStorage.clear();

  await launchOffline();

  expect(useSession.getState().status).toBe('signedOut');
});

test('the manager picker and the channel banner work after an offline launch, and go at sign-out', async () => {
  const { head, messenger } = world.company;
  await world.company.hire('Ann');
  const { socket } = await launchAs(head);
  await waitFor(async () => expect(await stored()).toMatch(/(?=.*\/team)(?=.*\/channels)/));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  socket.emit('channel:status', { ...messenger, status: 'error' });
  await screen.findByText(/has a connection error/);
  kill();

  await launchOffline();

  expect(await screen.findByText(/has a connection error/)).toBeOnTheScreen();
  await press('Manager');
  expect(await screen.findByRole('radio', { name: /Ann/ })).toBeOnTheScreen();
  await act(() => signOut());
  expect(await stored()).toBe('[]');
});
