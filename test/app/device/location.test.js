import { Linking, Platform } from 'react-native';

import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { aLocation } from '../support/phone/location';
import { createFakeSecureStore } from '../support/phone/stores';

const POSITION = 'PUT /trips/:id/position';
const TRIP = { tripId: 'a-trip', token: 'a-token', endsBy: '2100-01-01T00:00:00Z', clockOffset: 0 };
const NOTICE = { title: 'Sharing', body: 'Until the trip ends' };

const { Accuracy, ActivityType } = jest.requireActual('expo-location');

/** What each platform's module answers about its permission. */
const permission = (status, { isPrecise = true, canAskAgain = true } = {}) => {
  const granted = status === 'granted';
  const androidAccuracy = isPrecise ? 'fine' : 'coarse';
  const details = Platform.select({
    android: { android: { accuracy: granted ? androidAccuracy : 'none' } },
    ios: {
      ios: { scope: granted ? 'whenInUse' : 'none', accuracy: isPrecise ? 'full' : 'reduced' },
    },
  });
  return { status, granted, canAskAgain, expires: 'never', ...details };
};

const newPhone = (settings) => {
  jest.useFakeTimers();
  return {
    isLocationOn: true,
    permission: permission('granted'),
    updates: null,
    secureStore: createFakeSecureStore(),
    server: createFakeServer(),
    ...settings,
  };
};

const locationModuleOf = (phone) => ({
  Accuracy,
  ActivityType,
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  getForegroundPermissionsAsync: async () => phone.permission,
  hasStartedLocationUpdatesAsync: async () => phone.updates !== null,
  startLocationUpdatesAsync: async (name, options) => {
    phone.updates = { name, options };
  },
  stopLocationUpdatesAsync: async (name) => {
    if (phone.updates?.name !== name) throw new Error(`Task '${name}' not found`);
    phone.updates = null;
  },
});

/** Loads the adapter as a new process does, with nothing in memory and no views. */
const startProcess = (phone) => {
  const tasks = new Map();
  jest.resetModules();
  jest.doMock('react-native', () => ({ Linking, Platform }));
  jest.doMock('expo-location', () => locationModuleOf(phone));
  jest.doMock('expo-task-manager', () => ({ defineTask: (name, task) => tasks.set(name, task) }));
  jest.doMock('../../../src/device/secureStore', () => phone.secureStore);
  jest.doMock('../../../src/device/server', () => phone.server.link);
  jest.doMock('../../../src/styles/theme', () => ({ colors: {} }));

  const location = jest.requireActual('../../../src/device/location').default;
  return { location, runTask: (body) => tasks.get(phone.updates.name)(body) };
};

const startSharing = async (phone) => {
  const app = startProcess(phone);
  await app.location.sharing.begin(async () => TRIP);
  await app.location.sharing.resume(NOTICE);
  return app;
};

test.each([
  [null, permission('granted')],
  ['approximate', permission('granted', { isPrecise: false })],
  ['notAllowed', permission('undetermined')],
  ['blocked', permission('denied', { canAskAgain: false })],
])('finds the problem %s in the permission', async (problem, answer) => {
  const { location } = startProcess(newPhone({ permission: answer }));

  expect(await location.findProblem()).toBe(problem);
});

test('says that location is off, though iOS then reports a refusal and Android a grant', async () => {
  const answer = Platform.select({
    ios: permission('denied', { canAskAgain: false }),
    android: permission('granted'),
  });
  const { location } = startProcess(newPhone({ isLocationOn: false, permission: answer }));

  expect(await location.findProblem()).toBe('turnedOff');
});

test('asks for precise fixes every 15 seconds, also while the bus stands still', async () => {
  const phone = newPhone();

  await startSharing(phone);

  expect(phone.updates.options).toMatchObject({
    accuracy: Accuracy.High,
    distanceInterval: 0,
    ...Platform.select({
      android: { timeInterval: 15_000 },
      ios: { deferredUpdatesInterval: 15_000, pausesUpdatesAutomatically: false },
    }),
  });
});

test('runs as a foreground service that shows the notice and outlives the screens', async () => {
  const phone = newPhone();

  await startSharing(phone);

  expect(phone.updates.options.foregroundService).toMatchObject({
    notificationTitle: NOTICE.title,
    notificationBody: NOTICE.body,
    killServiceOnDestroy: false,
  });
});

test('posts a fix from a process that the system started for the task alone', async () => {
  const phone = newPhone();
  await startSharing(phone);

  await startProcess(phone).runTask({ data: { locations: [aLocation({ lat: 30.01 })] } });

  expect(phone.server.requestsTo(POSITION)).toMatchObject([
    { token: TRIP.token, body: { lat: 30.01 } },
  ]);
});

test('carries on when the task is given an error in place of fixes', async () => {
  const phone = newPhone();
  const { runTask } = await startSharing(phone);

  await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain error 0' } });

  expect(phone.updates).not.toBeNull();
});

test('turns off updates that have outlived their trip', async () => {
  const phone = newPhone();
  await startSharing(phone);
  phone.secureStore.values.clear();

  await startProcess(phone).runTask({ data: { locations: [aLocation()] } });

  expect(phone.updates).toBeNull();
});

test('can be stopped without having started', async () => {
  const { location } = startProcess(newPhone());

  await expect(location.sharing.stop()).resolves.toBeUndefined();
});
