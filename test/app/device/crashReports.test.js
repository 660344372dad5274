import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const DSN = 'https://key@sentry.test/1';

// Sentry's own JavaScript runs. Only its native half, which would do the sending, is replaced.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'an-install-id' },
    contexts: { device: { name: "Mona's iPhone", model: 'iPhone14,5' } },
    breadcrumbs: [{ category: 'touch', message: 'Mona Adel' }],
  }),
  fetchNativeRelease: async () => ({ id: 'app.mahatta', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: () => {},
  addBreadcrumb: () => {},
  setContext: () => {},
};

// Without Hermes, Sentry replaces Promise with one that stands still under Jest's fake timers.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => {} };

// Sentry looks for its native module and starts a timer as it loads.
NativeModules.RNSentry = native;
jest.useFakeTimers();
const { reportCrash, startCrashReports } = jest.requireActual('../../../src/device/crashReports');

beforeEach(() => {
  jest.clearAllMocks();
  // In development Sentry would ask Metro for source maps.
  jest.replaceProperty(global, '__DEV__', false);
});

const reportsOf = async (error, sentryDsn) => {
  Constants.expoConfig.extra = { sentryDsn };
  startCrashReports();
  reportCrash(error);
  await jest.advanceTimersByTimeAsync(0);
  return native.captureEnvelope.mock.calls.map(([bytes]) =>
    Buffer.from(bytes, 'base64').toString()
  );
};

test('is off without a DSN', async () => {
  const reports = await reportsOf(new Error('Broken'));

  expect(reports).toEqual([]);
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

test('reports what broke and on which model of phone', async () => {
  const [report] = await reportsOf(new TypeError("Cannot read property 'id' of null"), DSN);

  expect(report).toContain("Cannot read property 'id' of null");
  expect(report).toContain('iPhone14,5');
});

test.each([
  ['an error that quotes a user', new Error('No pass for Mona Adel, +201000000001')],
  ['a thrown record', { name: 'Mona Adel', phone: '+201000000001' }],
])('sends no personal data with %s', async (description, thrown) => {
  const [report] = await reportsOf(thrown, DSN);

  expect(report).not.toMatch(/Mona|201000000001|an-install-id/);
});

test('tells the native half to collect no breadcrumbs', async () => {
  await reportsOf(new Error('Broken'), DSN);

  expect(native.initNativeSdk).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0 }));
});
