import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Root } from '@/shell/Root';
import { signIn } from '@/stores/lifecycle/signIn';
import { startApp } from '@/stores/lifecycle/startApp';
import { useSession } from '@/stores/session/session';
import { useConnection } from '@/stores/shared/connection';
import { hideToast } from '@/stores/shared/toast';
import { newCompany, type Company } from '../../../server/test/support/company.ts';
import { emitterTransport } from './emitterTransport';
import { scriptedGateway } from './scriptedGateway';

configure({ asyncUtilTimeout: 30_000 });

type Interceptor = (call: string, pass: () => Promise<Response>) => Promise<Response>;

const passAll: Interceptor = (_call, pass) => pass();
const realFetch = fetch;
let stopApp: (() => void) | undefined;

/** A new company on the real server for each test. `intercept` stands between it and the app alone. */
export const world = { company: undefined as unknown as Company, intercept: passAll };

// The app's requests are the ones with a time limit.
globalThis.fetch = (url, init) =>
  init?.signal
    ? world.intercept(`${init.method} ${new URL(String(url)).pathname}`, () => realFetch(url, init))
    : realFetch(url, init);

export function cutNetwork(): () => void {
  world.intercept = () => Promise.reject(new TypeError('Network request failed'));
  return () => (world.intercept = passAll);
}

/** Starts the app on whatever the phone has stored. */
export async function launch({ push = scriptedGateway(), socket = emitterTransport() } = {}) {
  stopApp = startApp({ transport: socket.transport, push: push.gateway });
  await waitFor(() => expect(useSession.getState().status).not.toBe('loading'));
  render(<Root />);
  return { push, socket };
}

export async function signInAs({ email }: { email: string }) {
  await act(() => signIn(email, '000000', 'en'));
  await waitFor(() => expect(useConnection.getState().status).toBe('online'));
}

export async function launchAs(person: { email: string }, services?: Parameters<typeof launch>[0]) {
  const phone = await launch(services);
  await signInAs(person);
  return phone;
}

export function kill() {
  if (!stopApp) return;
  screen.unmount();
  stopApp();
  stopApp = undefined;
}

export const findRow = (name: string, words = '') =>
  screen.findByRole('button', { name: new RegExp(`^${name},.*${words}`) });

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function open(name: string) {
  fireEvent.press(await findRow(name));
  await screen.findAllByTestId('message');
}

export async function send(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await press('Send');
}

export async function stored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  world.company = await newCompany(process.env.EXPO_PUBLIC_SERVER_URL!);
});

afterEach(async () => {
  kill();
  hideToast();
  world.intercept = passAll;
  jest.requireMock('expo-secure-store').keychain.clear();
  await AsyncStorage.clear();
});
