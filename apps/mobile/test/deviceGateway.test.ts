import { Platform } from 'react-native';
import { deviceGateway } from '@/services/push/deviceGateway';
import { native } from './support/nativeNotifications';
import { phoneModel } from './support/phoneModel';

// The libraries' own JavaScript runs. Only the native modules under it are stand-ins.
jest.mock('expo-modules-core', () => require('./support/nativeNotifications').withNativeModules());

const { permissions, scheduler, emitter, tokens, badge, backgroundTasks } = native;
const permissionIs = (status: string, canAskAgain: boolean) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
  expires: 'never',
});
const alert = {
  tag: 'c1',
  conversationId: 'c1',
  kind: 'alert',
  version: 3,
  title: 'Carla',
  body: 'Hi',
} as const;
const androidPush = (body: object, more = {}) => ({
  data: { tag: 'c1', title: 'Carla', message: 'Hi', ...more, body },
});

jest.spyOn(console, 'debug').mockImplementation();

beforeEach(() => void jest.clearAllMocks());
afterEach(() => void (Platform.OS = 'ios'));

test('a refusal gives no token, and is asked for once a launch', async () => {
  permissions.getPermissionsAsync.mockResolvedValue(permissionIs('denied', true));

  expect([await deviceGateway.register(), await deviceGateway.register()]).toEqual([null, null]);

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(tokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('with permission it gives the native device token and registers the clearing task', async () => {
  permissions.getPermissionsAsync.mockResolvedValue(permissionIs('granted', true));

  expect(await deviceGateway.register()).toBe('native-token');

  expect(backgroundTasks.registerTaskAsync).toHaveBeenCalledWith('clear-ended-alerts');
});

test('an alert takes its conversation’s id, so that it replaces the earlier one, and is shown at once', async () => {
  const phone = phoneModel('ios');

  await deviceGateway.present({ ...alert, silent: false });
  await deviceGateway.present({ ...alert, body: 'Hi again', silent: true });
  await phone.settle();

  expect(await deviceGateway.presented()).toMatchObject([{ ...alert, body: 'Hi again' }]);
  expect(phone.sounded).toEqual(['c1']);
});

test('a notice for later is left to the system, which keeps time while the app cannot', async () => {
  await deviceGateway.schedule({ ...alert, silent: false }, 20);

  expect(scheduler.scheduleNotificationAsync.mock.calls).toMatchObject([
    ['c1', { title: 'Carla' }, { seconds: 20 }],
  ]);
});

test('an alert that release 0.1 left in the tray is cleared, and a push that is not ours is ignored', async () => {
  const phone = phoneModel('android');
  phone.state = 'closed';
  await phone.receive(androidPush({ kind: 'alert', conversationId: 'c1' }));

  await phone.receive({ data: { body: 'not JSON' } });
  expect(phone.tags()).toEqual(['c1']);
  await phone.receive({ data: { body: { kind: 'clear', conversationId: 'c1', version: 1 } } });
  expect(phone.tags()).toEqual([]);
});

test('an open Android app learns that a push was meant to be quiet', async () => {
  const phone = phoneModel('android');
  const received = jest.fn();
  const stop = deviceGateway.onReceive(received);

  await phone.receive(
    androidPush({ kind: 'alert', conversationId: 'c1', version: 3 }, { channelId: 'waiting-clients-quiet' }),
  );
  stop();

  expect(received.mock.calls).toMatchObject([[{ ...alert, silent: true, isShown: false }]]);
});

test('the tap that launched the app is reported once, though it comes twice', () => {
  const response = (id: string) => ({
    actionIdentifier: 'default',
    notification: {
      date: 1,
      request: { identifier: id, content: { data: { kind: 'alert', conversationId: id } } },
    },
  });
  emitter.getLastNotificationResponse.mockReturnValueOnce(response('c1'));
  const opened = jest.fn();

  const stop = deviceGateway.onOpen(opened);
  emitter.emit('onDidReceiveNotificationResponse', response('c1'));
  emitter.emit('onDidReceiveNotificationResponse', response('c2'));
  stop();

  expect(opened.mock.calls).toMatchObject([[{ conversationId: 'c1' }], [{ conversationId: 'c2' }]]);
});

test('on Android a badge of zero is not set over a notice that it would wipe', async () => {
  const phone = phoneModel('ios');
  await deviceGateway.present({ ...alert, kind: 'undelivered', silent: false });
  await phone.settle();
  await deviceGateway.setBadge(0);
  Platform.OS = 'android';
  await deviceGateway.setBadge(0);
  await deviceGateway.setBadge(3);

  expect(badge.setBadgeCountAsync.mock.calls.map(([count]) => count)).toEqual([0, 3]);
});
