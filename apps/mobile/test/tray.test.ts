import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR, holdsAlert, TRAY_SIZE } from '@sales-chat/core';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { deviceGateway } from '@/services/push/deviceGateway';
import { signIn } from '@/stores/lifecycle/signIn';
import { resync } from '@/stores/lifecycle/resync';
import { startApp } from '@/stores/lifecycle/startApp';
import { useAlerts } from '@/stores/alerts/device';
import { useSession } from '@/stores/session/session';
import { newCompany } from '../../server/test/support/company.ts';
import { emitterTransport } from './support/emitterTransport';
import { native } from './support/nativeNotifications';
import { phoneModel } from './support/phoneModel';

// The real server's pushes, through the real app and libraries, into a model of the phone.
jest.mock('expo-modules-core', () => require('./support/nativeNotifications').withNativeModules());
jest.mock('expo-file-system', () => ({ File: class {}, Directory: class {}, Paths: {} }));
jest.spyOn(console, 'debug').mockImplementation();

const PATIENT = { timeout: 30_000, interval: 10 };
let server: ChildProcess;
let stopApp: (() => void) | undefined;

beforeAll(async () => {
  server = fork(require.resolve('./support/serveWithRelay.mts'), { execArgv: ['--import', 'tsx'] });
  [process.env.EXPO_PUBLIC_SERVER_URL] = await once(server, 'message');
  native.permissions.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});
afterAll(() => server.disconnect());
afterEach(uninstall);

async function uninstall() {
  stopApp?.();
  jest.requireMock('expo-secure-store').keychain.clear();
  await AsyncStorage.clear();
}

/** A head's phone, with the app open and its token on the server. No socket event reaches it. */
async function headsPhone(platform: 'ios' | 'android') {
  const company = await newCompany(process.env.EXPO_PUBLIC_SERVER_URL!);
  const phone = phoneModel(platform);
  const token = `token-${company.id}`;
  native.tokens.getDevicePushTokenAsync.mockResolvedValue(token);
  stopApp = startApp({ transport: emitterTransport().transport, push: { ...deviceGateway, platform } });
  await waitFor(() => expect(useSession.getState().status).toBe('signedOut'), PATIENT);
  await signIn(company.head.email, '000000', 'en');
  await waitFor(() => expect(useAlerts.getState().deviceToken).toBe(token), PATIENT);
  await resync();

  async function pushes(afterMs = 0) {
    server.send(afterMs);
    const [sent] = await once(server, 'message');
    return sent.filter(({ tokens }) => tokens[0] === token);
  }
  async function deliver(sent?: object[]) {
    for (const push of sent ?? (await pushes())) await phone.receive(push);
  }
  async function open() {
    phone.state = 'open';
    await resync();
    await phone.settle();
  }
  return { company, head: company.head, phone, pushes, deliver, open };
}

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  test.each(['open', 'closed'] as const)(
    'with the app %s, an alert sounds once and a reply clears it',
    async (state) => {
      const { company, head, phone, deliver } = await headsPhone(platform);
      phone.state = state;

      const { id } = await company.client('Carla', { text: 'Any news?' });
      await deliver();
      expect([phone.textOf(id), phone.sounded]).toEqual(['Any news?', [id]]);

      await head.reply(id, 'Yes');
      await deliver();
      expect([phone.tags(), phone.sounded]).toEqual([[], [id]]);
    },
  );

  test('once pushes settle and the app has opened, the tray holds the person’s alerts and nothing else', async () => {
    const step = fc.record({
      act: fc.constantFrom('write', 'write', 'reply', 'dismiss', 'undo', 'give', 'take', 'away', 'wait'),
      client: fc.nat(4),
      state: fc.constantFrom('open', 'closed', 'force-quit' as const),
      fate: fc.constantFrom('now', 'now', 'late', 'lost'),
    });
    const history = fc.asyncProperty(
      fc.array(step, { minLength: 14, maxLength: 14 }),
      fc.constantFrom(5, 17),
      async (steps, size) => {
        await uninstall();
        const { company, head, phone, pushes, deliver, open } = await headsPhone(platform);
        const ana = await company.hire('Ana');
        const clients = [];
        for (let n = 0; n < size; n++) clients.push(await company.client(`Client ${n}`));
        const late = [];
        let away = false;

        for (const { act, client, state, fate } of steps) {
          const { id, write } = clients[client];
          if (act === 'write') await write('More');
          if (act === 'reply') await head.reply(id, 'Yes');
          if (act === 'dismiss') await head.dismiss(id);
          if (act === 'undo') await head.call('DELETE', `/conversations/${id}/dismiss`);
          if (act === 'give' || act === 'take') await head.assign(id, act === 'give' ? ana : null);
          if (act === 'away') await ana.patch('/me', { away: (away = !away) });
          phone.state = state;
          const sent = await pushes(act === 'wait' ? HOUR : 0);
          if (fate === 'now') await deliver(sent);
          if (fate === 'late') late.unshift(...sent);
        }
        await deliver([...(await pushes()), ...late]);
        await open();

        const held = (await head.allRows()).filter((row) =>
          holdsAlert({ userId: head.userId, role: 'head' }, row),
        );
        const alerts = phone.tags().filter((tag) => tag !== 'summary');
        expect(held.map(({ id }) => id)).toEqual(expect.arrayContaining(alerts));
        expect(alerts).toHaveLength(Math.min(held.length, TRAY_SIZE));
        expect(alerts.map(phone.textOf).join()).not.toMatch(/Answered|No reply needed|Passed on/);
        if (held.length > TRAY_SIZE || phone.tray.has('summary'))
          expect(phone.textOf('summary')).toMatch(`${held.length} client`);
      },
    );
    await fc.assert(history, {
      seed: platform === 'ios' ? 11 : 12,
      numRuns: Number(process.env.TRAY_RUNS ?? 3),
      endOnFailure: true,
    });
  });
});

test('on Android, pushes out of order neither clear a newer alert nor bring back an answered one', async () => {
  const { company, head, phone, pushes, deliver } = await headsPhone('android');
  phone.state = 'closed';
  const carla = await company.client('Carla');
  const first = await pushes();
  await head.reply(carla.id, 'Yes');
  const clear = await pushes();

  await deliver([...clear, ...first]);
  expect(phone.tags()).toEqual([]);
  await carla.write('One more thing');
  await deliver([...(await pushes()), ...clear]);
  expect(phone.textOf(carla.id)).toBe('One more thing');
});

test('a closed Android phone keeps the 15 latest alerts and a summary, and ends empty', async () => {
  const { company, head, phone, deliver } = await headsPhone('android');
  phone.state = 'closed';
  const ids = [];
  for (let n = 0; n < 18; n++) {
    ids.push((await company.client(`Client ${n}`)).id);
    await deliver();
  }
  expect(phone.tags()).toEqual([...ids.slice(-TRAY_SIZE), 'summary'].sort());

  for (const id of ids) await head.dismiss(id);
  await deliver();
  expect(phone.tags()).toEqual([]);
});

test('a force-quit iPhone shows "Answered" in the alert’s place, with no sound, until the app opens', async () => {
  const { company, head, phone, deliver, open } = await headsPhone('ios');
  phone.state = 'force-quit';
  const { id } = await company.client('Carla');
  await deliver();

  await head.reply(id, 'Yes');
  await deliver();
  expect([phone.textOf(id), phone.sounded]).toEqual(['Answered', [id]]);

  await open();
  expect(phone.tags()).toEqual([]);
});
