import { EventEmitter, once } from 'node:events';

import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createFakeSecureStore, createFakeStorage } from '../support/phone/stores';

// The JavaScript of expo-notifications and expo-background-task runs as it is. These stand in for
// their native modules, and answer in the shapes of their Kotlin and Swift source.

const core = jest.requireMock('expo-modules-core');
const { Platform } = jest.requireActual('react-native');

export const newPhone = (settings) => {
  jest.useFakeTimers();
  const phone = {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    channels: {},
    shown: [],
    waiting: [],
    lastResponse: null,
    task: null,
    definedTasks: new Map(),
    events: new EventEmitter(),
    secureStore: createFakeSecureStore(),
    storage: createFakeStorage(),
    server: createFakeServer(),
    showWaiting: () => phone.shown.push(...phone.waiting.splice(0)),
    runTask: () => phone.definedTasks.get(phone.task.name)({ data: null, error: null }),
    ...settings,
  };
  return phone;
};

/** Taps the newest notification. Android hands its `data` back as text. */
export const tapOn = (phone) => {
  const request = phone.shown.at(-1);
  const { data, ...words } = request.content;
  const content = Platform.select({
    android: { ...words, dataString: JSON.stringify(data) },
    ios: { ...words, data },
  });
  phone.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request: { ...request, content } },
  };
  phone.events.emit('onDidReceiveNotificationResponse', phone.lastResponse);
};

/** What the system asks of an open app before it shows a notification. */
export const askHowToShow = async ({ events, shown }) => {
  events.emit('onHandleNotification', { id: 'an-id', notification: { request: shown.at(-1) } });
  const [behavior] = await once(events, 'handled');
  return behavior;
};

const nativeModulesOf = (phone) => ({
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => Object.assign(phone, { task: { name, options } }),
    unregisterTaskAsync: async () => Object.assign(phone, { task: null }),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id) => phone.channels[id] ?? null,
    setNotificationChannelAsync: async (id, channel) =>
      Object.assign(phone.channels, { [id]: channel }),
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => phone.permission },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => Object.assign(phone, { shown: [] }),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) => {
      const list = trigger?.type === 'date' ? phone.waiting : phone.shown;
      list.push({ identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => phone.waiting,
    cancelScheduledNotificationAsync: async (id) => {
      phone.waiting = phone.waiting.filter(({ identifier }) => identifier !== id);
    },
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => Object.assign(phone, { lastResponse: null }),
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (id, behavior) => phone.events.emit('handled', behavior),
  },
  ExpoPushTokenManager: emitterOf(phone),
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
});

const emitterOf = ({ events }) => ({
  addListener: (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  emit: (name, event) => events.emit(name, event),
});

/** Loads the adapter as a new process does, with nothing in memory and no views. */
export const startProcess = (phone) => {
  const nativeModules = nativeModulesOf(phone);
  const expo = {
    ...core,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => nativeModules[name] ?? {},
    LegacyEventEmitter: jest.fn(() => emitterOf(phone)),
  };

  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform }));
  jest.doMock('expo', () => expo);
  jest.doMock('expo-modules-core', () => expo);
  jest.doMock('expo-task-manager', () => ({
    defineTask: (name, task) => phone.definedTasks.set(name, task),
    isTaskDefined: (name) => phone.definedTasks.has(name),
    isTaskRegisteredAsync: async (name) => phone.task?.name === name,
  }));
  jest.doMock('expo-application', () => ({}));
  jest.doMock('expo-constants', () => ({}));
  jest.doMock('@react-native-async-storage/async-storage', () => phone.storage);
  jest.doMock('../../../src/device/secureStore', () => phone.secureStore);
  jest.doMock('../../../src/device/server', () => phone.server.link);
  return jest.requireActual('../../../src/device/notifications').default;
};
