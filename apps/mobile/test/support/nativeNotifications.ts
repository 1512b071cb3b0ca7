import { EventEmitter } from 'node:events';

function nativeModule<Members extends object>(members: Members) {
  const events = new EventEmitter();
  return {
    ...members,
    emit: (name: string, payload: unknown) => events.emit(name, payload),
    addListener(name: string, listener: (payload: unknown) => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
}

/** The native halves of expo-notifications and expo-task-manager. phoneModel.ts gives them their behaviour. */
export const native = {
  permissions: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn(async () => ({})) },
  presenter: { getPresentedNotificationsAsync: jest.fn(), dismissNotificationAsync: jest.fn() },
  scheduler: { scheduleNotificationAsync: jest.fn(), cancelScheduledNotificationAsync: jest.fn() },
  badge: { setBadgeCountAsync: jest.fn() },
  backgroundTasks: { registerTaskAsync: jest.fn() },
  tokens: nativeModule({
    getDevicePushTokenAsync: jest.fn(async () => 'native-token'),
    unregisterForNotificationsAsync: jest.fn(),
  }),
  emitter: nativeModule({ getLastNotificationResponse: jest.fn(), clearLastNotificationResponse: jest.fn() }),
  handler: nativeModule({ handleNotificationAsync: jest.fn() }),
  tasks: nativeModule({ EVENT_NAME: 'TaskManager.executeTask', notifyTaskFinishedAsync: jest.fn() }),
};

const BY_NAME: Record<string, object> = {
  ExpoNotificationPermissionsModule: native.permissions,
  ExpoNotificationPresenter: native.presenter,
  ExpoNotificationScheduler: native.scheduler,
  ExpoBadgeModule: native.badge,
  ExpoBackgroundNotificationTasksModule: native.backgroundTasks,
  ExpoPushTokenManager: native.tokens,
  ExpoNotificationsEmitter: native.emitter,
  ExpoNotificationsHandlerModule: native.handler,
  ExpoTaskManager: native.tasks,
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};

export function withNativeModules() {
  const core = jest.requireActual('expo-modules-core');
  const find = (name: string) => BY_NAME[name] ?? core.requireOptionalNativeModule(name) ?? {};
  return {
    ...core,
    requireNativeModule: find,
    LegacyEventEmitter: function (module: object) {
      return module;
    },
  };
}
