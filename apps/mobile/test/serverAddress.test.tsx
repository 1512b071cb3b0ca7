import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readAddress } from '@/stores/session/server';
import { signOut } from '@/stores/lifecycle/signIn';
import { useSession } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';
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

const SERVER = process.env.EXPO_PUBLIC_SERVER_URL!;
/** The same server and people under another address, as a copy made from a backup has. */
const COPY = SERVER.replace('127.0.0.1', 'localhost');

function build(serverUrl: string, { allowLan = true } = {}) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.EXPO_PUBLIC_ALLOW_LAN = String(allowLan);
}
afterEach(() => build(SERVER, { allowLan: false }));

async function enterAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await press('Continue');
}

test.each([
  ['chat.example.com', 'https://chat.example.com'],
  ['  HTTPS://Chat.Example.com/ \n', 'https://chat.example.com'],
  ['<https://chat.example.com:443/?screen=Inbox>.', 'https://chat.example.com'],
  ['https//chat.example.com:8443', 'https://chat.example.com:8443'],
  ['\u200bhttps:/chat.example.com', 'https://chat.example.com'],
  ['httpd.example.com', 'https://httpd.example.com'],
  ['192.168.1.20:3000', 'https://192.168.1.20:3000'],
  ['http://192.168.1.20:3000', 'notHttps'],
  ['http://chat.example.com', 'notHttps'],
  ['ana@example.com', 'malformed'],
  ['ftp://example.com', 'malformed'],
  ['example.com:99999', 'malformed'],
  ['https://', 'malformed'],
  ['', 'malformed'],
])('the address %j reads as %s', (typed, result) => {
  expect(Object.values(readAddress(typed, false))).toEqual([result]);
});

test.each([
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://desk.local:3000', 'http://desk.local:3000'],
  ['chat.example.com', 'https://chat.example.com'],
  ['http://10.0.0.1.example.com', 'notHttps'],
])('in a build for --lan, %j reads as %s', (typed, result) => {
  expect(Object.values(readAddress(typed, true))).toEqual([result]);
});

test('with no address built in, Sign-in asks for one, checks it and remembers it', async () => {
  await world.company.client('Maria');
  build('', { allowLan: false });
  await launch();
  await enterAddress(SERVER);
  await screen.findByText(/needs a secure address/);

  build('');
  const restoreNetwork = cutNetwork();
  await enterAddress(SERVER);
  await screen.findByText(/Nothing answered/);
  world.intercept = async () => new Response('<html>Welcome</html>');
  await enterAddress(SERVER);
  await screen.findByText(/not as a Sales Chat server/);
  restoreNetwork();
  await enterAddress(SERVER.replace('http://', ' '));
  await screen.findByLabelText('Email');
  await signInAs(world.company.head);
  await findRow('Maria');

  kill();
  await launch();
  await findRow('Maria');
  await act(signOut);
  await press(/^Change server/);
  expect((await screen.findByLabelText('Server address')).props.value).toBe(SERVER);
});

test('what 0.1 stored opens on its own server, and another gets neither its token nor its queue', async () => {
  const maria = await world.company.client('Maria');
  await launchAs(world.company.head);
  await open('Maria');
  const restoreNetwork = cutNetwork();
  await send('Queued for the first server');
  await waitFor(async () => expect(await stored()).toContain('Queued for the first server'));
  kill();
  // Release 0.1 kept no list of servers, and named its records as the first server's are named.
  const { keychain } = jest.requireMock('expo-secure-store');
  keychain.delete('sales-chat.servers.v1');
  expect([...keychain.keys()]).toEqual(['sales-chat.credentials.v1']);
  expect(await stored()).toContain(`"sales-chat/${world.company.head.userId}/me/v1/current"`);
  await launch();
  await findRow('Maria');
  kill();

  restoreNetwork();
  build(COPY);
  await launch();
  expect(useSession.getState().status).toBe('signedOut');
  await signInAs(world.company.head);
  await open('Maria');
  expect(screen.queryByText('Queued for the first server')).toBeNull();
  expect(await maria.received()).toEqual([]);
  kill();

  build(SERVER);
  await launch();
  await waitFor(async () => expect(await maria.received()).toEqual(['Queued for the first server']));
});

test('a token from 0.1 is never sent to an address that is typed in later', async () => {
  await launchAs(world.company.head);
  kill();
  const { keychain } = jest.requireMock('expo-secure-store');
  keychain.delete('sales-chat.servers.v1');

  build('');
  await launch();
  await enterAddress(COPY);
  await screen.findByLabelText('Email');
  expect(JSON.parse(keychain.get('sales-chat.credentials.v1'))).toEqual({ session: null, unrevoked: [] });
});

test('a toast does not outlive signing out', async () => {
  await launchAs(world.company.head);
  showToast({ title: 'Reply to Maria was not delivered' });
  await screen.findByText(/Reply to Maria/);
  await act(signOut);
  expect(screen.queryByText(/Reply to Maria/)).toBeNull();
});
