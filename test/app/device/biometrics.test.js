import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import biometrics from '../../../src/device/biometrics';
import secureStore from '../../../src/device/secureStore';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;

// These results and messages are those of the two libraries' Kotlin and Swift.
const READY = { canGuard: true, isEnrolled: true, hasHardware: true, types: [FINGERPRINT] };
const NOT_ENROLLED = { canGuard: false, isEnrolled: false };
const NO_SENSOR = { ...NOT_ENROLLED, hasHardware: false, types: [] };
const IOS_LOCKED_OUT = { canGuard: false };
const FACE_ID_REFUSED = { ...NO_SENSOR, types: [FACIAL_RECOGNITION] };
const WITH_FACE_UNLOCK = { types: [FINGERPRINT, FACIAL_RECOGNITION] };

const { code, preamble } = Platform.select({
  android: {
    code: 'ERR_AUTHENTICATION',
    preamble:
      "Call to function 'ExpoSecureStore.getValueWithKeyAsync' has been rejected.\n→ Caused by: Could not Authenticate the user: ",
  },
  ios: {
    code: 'ERR_KEY_CHAIN',
    preamble: "Calling the 'getValueWithKeyAsync' function has failed\n→ Caused by: ",
  },
});
const refusal = (reason) => Object.assign(new Error(preamble + reason), { code });
const CANCELED = Platform.select({
  android: 'User canceled the authentication. إلغاء',
  ios: 'User canceled the operation.',
});
const IOS_FAILED = 'Authentication failed. Provided passphrase/PIN is incorrect';

const setSensor = (differences) => {
  const sensor = { ...READY, ...differences };
  SecureStore.canUseBiometricAuthentication.mockReturnValue(sensor.canGuard);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(sensor.isEnrolled);
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(sensor.hasHardware);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(sensor.types);
};

beforeEach(() => {
  jest.resetAllMocks();
  setSensor(READY);
});

test.each([
  ['an enrolled finger', READY, 'fingerprint', null],
  ['nothing enrolled', NOT_ENROLLED, 'fingerprint', 'notEnrolled'],
  ['no sensor', NO_SENSOR, 'fingerprint', 'noSensor'],
  ...Platform.select({
    android: [
      ['a finger beside face unlock', WITH_FACE_UNLOCK, 'fingerprint', null],
      ['only weak face unlock', { ...WITH_FACE_UNLOCK, canGuard: false }, 'fingerprint', 'tooWeak'],
    ],
    ios: [
      ['Face ID', { types: [FACIAL_RECOGNITION] }, 'face', null],
      ['Face ID refused to the app', FACE_ID_REFUSED, 'face', 'notAllowed'],
      ['a lock-out', IOS_LOCKED_OUT, 'fingerprint', 'lockedOut'],
    ],
  }),
])('recognizes a phone with %s', async (description, sensor, kind, problem) => {
  setSensor(sensor);

  expect(await biometrics.check()).toEqual({ kind, problem });
});

test('saves the credential behind the sensor, in a service of its own', async () => {
  await biometrics.save('secret', 'Turn on');

  expect(SecureStore.setItemAsync.mock.lastCall).toMatchObject([
    'fingerprintCredential',
    'secret',
    {
      requireAuthentication: true,
      keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      keychainService: 'fingerprint',
      authenticationPrompt: 'Turn on',
    },
  ]);
});

test('deletes an old credential before it saves a new one', async () => {
  await biometrics.save('secret', 'Turn on');

  const [deletedAt] = SecureStore.deleteItemAsync.mock.invocationCallOrder;
  const [savedAt] = SecureStore.setItemAsync.mock.invocationCallOrder;
  expect(deletedAt).toBeLessThan(savedAt);
});

test('says that saving was cancelled', async () => {
  SecureStore.setItemAsync.mockRejectedValue(refusal(CANCELED));

  expect(await biometrics.save('secret', 'Turn on')).toEqual({ problem: 'cancelled' });
});

test('gets the credential from one guarded read', async () => {
  SecureStore.getItemAsync.mockResolvedValue('secret');

  expect(await biometrics.read('Sign in')).toEqual({ credential: 'secret' });
  expect(SecureStore.getItemAsync.mock.calls).toMatchObject([
    ['fingerprintCredential', { keychainService: 'fingerprint', authenticationPrompt: 'Sign in' }],
  ]);
});

test.each([
  ['a finger was added', READY, 'changed'],
  ['every finger was removed', NOT_ENROLLED, 'changed'],
  ...Platform.select({ android: [], ios: [['the sensor is locked', IOS_LOCKED_OUT, 'lockedOut']] }),
])('explains an empty read when %s', async (description, sensor, problem) => {
  setSensor(sensor);
  SecureStore.getItemAsync.mockResolvedValue(null);

  expect(await biometrics.read('Sign in')).toEqual({ problem });
});

test.each([
  [CANCELED, 'cancelled', READY],
  ...Platform.select({
    android: [
      ['Lockout. Too many attempts.', 'lockedOut', READY],
      ['Lockout permanent. Too many attempts.', 'lockedOut', READY],
      ['Authentication is already in progress', 'failed', READY],
      ['Unknown error (code: 5). Fingerprint operation canceled.', 'cancelled', READY],
      ['Cannot display biometric prompt when the app is not in the foreground', 'failed', READY],
    ],
    ios: [
      [IOS_FAILED, 'failed', READY],
      [IOS_FAILED, 'lockedOut', IOS_LOCKED_OUT],
      [IOS_FAILED, 'notAllowed', FACE_ID_REFUSED],
      ['User interaction is not allowed.', 'failed', READY],
    ],
  }),
])('takes "%s" as %s', async (reason, problem, sensor) => {
  setSensor(sensor);
  SecureStore.getItemAsync.mockRejectedValue(refusal(reason));

  expect(await biometrics.read('Sign in')).toEqual({ problem });
});

test('stores an unguarded value where a locked phone reads it and no backup carries it', async () => {
  await secureStore.set('sharing', 'a-token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sharing', 'a-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
