import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR } from '@sales-chat/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/stores/lifecycle/signIn';
import { draftOf } from '@/stores/conversation/drafts';
import { useQueue } from '@/stores/conversation/queue';
import { useSession } from '@/stores/session/session';
import { queryClient } from '@/stores/shared/queries';
import phone from './fixtures/phone-0.1.0.json';
import { cutNetwork, findRow, kill, launch, launchAs, open, press, stored, world } from './support/app';
import { emitterTransport } from './support/emitterTransport';

function launchOffline() {
  cutNetwork();
  const socket = emitterTransport();
  socket.setUp(false);
  return launch({ socket });
}

/** The fixture is what release 0.1's own code wrote on a phone. */
async function installFixture() {
  const { keychain } = jest.requireMock('expo-secure-store');
  Object.entries(phone.keychain).forEach(([name, value]) => keychain.set(name, value));
  await AsyncStorage.multiSet(Object.entries(phone.storage));
}

const recordsIn = (name: string) =>
  Object.entries(phone.storage)
    .filter(([key]) => key.includes(`/${name}/`))
    .map(([key, json]) => ({ id: key.split('/').at(-1)!, value: JSON.parse(json) }));

afterEach(() => jest.mocked(Date.now).mockRestore?.());

test('what release 0.1 stored opens whole, with no network', async () => {
  // An hour later, as a reply that is a day old is no longer sent by itself.
  const realNow = Date.now;
  const shift = recordsIn('outbox')[0].value.queuedAt + HOUR - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
  await installFixture();
  await launchOffline();

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', me: recordsIn('me')[0].value });
  const queued = recordsIn('outbox')
    .map(({ value }) => value)
    .sort((a, b) => a.order - b.order);
  expect(queued.map(({ kind }) => kind)).toEqual(['dismissal', 'reply', 'undo', 'retry', 'reply']);
  expect(useQueue.getState().actions).toMatchObject(queued);
  expect(recordsIn('drafts').map(({ id }) => draftOf(id))).toMatchObject([
    { text: 'And in green: ', photos: recordsIn('drafts')[0].value.photos },
    { text: '¿Mañana a las 10?', photos: [] },
  ]);

  await findRow('Carla', 'Unanswered');
  await open('Dora');
  expect(await screen.findByText('It costs 90.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('¿Mañana a las 10?');
});

test('a profile, Inbox and history that cannot be read are fetched again, and sign nobody out', async () => {
  await world.company.client('Carla');
  await launchAs(world.company.head);
  await open('Carla');
  kill();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => /\/(me|inbox|history)\//.test(key));
  expect(keys).toHaveLength(3);
  await AsyncStorage.multiSet(keys.map((key) => [key, '{"user":{},"rows":[{}],"messages":[{}]}']));

  await launch();

  await open('Carla');
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test('a new install does not inherit the sign-in that the keychain kept', async () => {
  await installFixture();
  await AsyncStorage.clear();

  await launchOffline();

  expect(useSession.getState().status).toBe('signedOut');
});

test('the manager picker and the channel banner work after an offline launch, and go at sign-out', async () => {
  const { head, messenger } = world.company;
  await world.company.hire('Ann');
  const { socket } = await launchAs(head);
  await waitFor(async () => expect(await stored()).toMatch(/(?=.*\/team\/)(?=.*\/channels\/)/));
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
