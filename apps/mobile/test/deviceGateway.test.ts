import { Platform } from 'react-native';
import { deviceGateway } from '@/services/push/deviceGateway';
import { native, remotePush } from './support/nativeNotifications';

// The libraries' own JavaScript runs. Only the native modules under it are stand-ins.
jest.mock('expo-modules-core', () => require('./support/nativeNotifications').withNativeModules());

const { permissions, presenter, scheduler, emitter, handler, tokens, badge, tasks, backgroundTasks } = native;
const permissionIs = (status: string, canAskAgain: boolean) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
  expires: 'never',
});
const settle = () => new Promise((resolve) => setTimeout(resolve));

jest.spyOn(console, 'debug').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  presenter.tray = [];
});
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
  await deviceGateway.present({
    conversationId: 'c1',
    kind: 'alert',
    title: 'Carla',
    body: 'Hi',
    silent: true,
  });

  const content = {
    title: 'Carla',
    sound: false,
    data: expect.objectContaining({ kind: 'alert', conversationId: 'c1' }),
  };
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'c1',
    expect.objectContaining(content),
    null,
  );
});

test('the tray is read and cleared by conversation, in both platforms’ shapes', async () => {
  presenter.tray = [remotePush('ios', 'n1', 'alert', 'c1'), remotePush('android', 'n2', 'undelivered', 'c2')];
  expect(await deviceGateway.presented()).toEqual(['c1', 'c2']);

  await deviceGateway.clear('c2');

  expect(presenter.dismissNotificationAsync.mock.calls).toEqual([['n2']]);
});

test('in the foreground an alert is shown, and a clearing push is not', async () => {
  handler.emit('onHandleNotification', {
    id: 'shown',
    notification: remotePush('android', 'n1', 'alert', 'c1'),
  });
  handler.emit('onHandleNotification', {
    id: 'hidden',
    notification: remotePush('android', 'n2', 'clear', 'c1'),
  });
  await settle();

  expect(Object.fromEntries(handler.handleNotificationAsync.mock.calls)).toMatchObject({
    shown: { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true },
    hidden: { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: false },
  });
});

test('the background task clears on a clearing push, and on nothing else', async () => {
  presenter.tray = [remotePush('ios', 'n1', 'alert', 'c1'), remotePush('ios', 'n2', 'alert', 'c2')];
  const run = (dataString: string | null) =>
    tasks.emit(tasks.EVENT_NAME, {
      data: { notification: null, data: { dataString } },
      error: null,
      executionInfo: { eventId: 'e', taskName: 'clear-ended-alerts' },
    });

  [
    '{"kind":"clear","conversationId":"c1"}',
    '{"kind":"alert","conversationId":"c2"}',
    'not JSON',
    null,
  ].forEach(run);
  await settle();

  expect(presenter.dismissNotificationAsync.mock.calls).toEqual([['n1']]);
  expect(tasks.notifyTaskFinishedAsync).toHaveBeenCalledTimes(4);
});

test('the tap that launched the app is reported once, though it comes twice', () => {
  const response = (id: string) => ({
    actionIdentifier: 'default',
    notification: remotePush('android', id, 'alert', id),
  });
  emitter.getLastNotificationResponse.mockReturnValueOnce(response('c1'));
  const opened = jest.fn();

  const stop = deviceGateway.onOpen(opened);
  emitter.emit('onDidReceiveNotificationResponse', response('c1'));
  emitter.emit('onDidReceiveNotificationResponse', response('c2'));
  stop();

  expect(opened.mock.calls).toEqual([['c1'], ['c2']]);
});

test('on Android a badge of zero is not set over a notice that it would wipe', async () => {
  presenter.tray = [remotePush('android', 'n1', 'undelivered', 'c1')];
  await deviceGateway.setBadge(0);
  Platform.OS = 'android';
  await deviceGateway.setBadge(0);
  await deviceGateway.setBadge(3);

  expect(badge.setBadgeCountAsync.mock.calls.map(([count]) => count)).toEqual([0, 3]);
});
