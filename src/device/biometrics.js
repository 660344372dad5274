import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEY = 'fingerprintCredential';

// A service of its own, because Android voids a whole service's key when a finger is enrolled.
const GUARDED = {
  keychainService: 'fingerprint',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

// BiometricPrompt.ERROR_CANCELED: the screen went off, or the app was left.
const CANCELED_BY_ANDROID = '(code: 5)';

// Android lists a face sensor even where it is too weak to guard anything.
const hasFaceId = async () => {
  if (Platform.OS !== 'ios') return false;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
};

const findProblem = async () => {
  if (SecureStore.canUseBiometricAuthentication()) return null;
  if (await LocalAuthentication.isEnrolledAsync()) {
    return Platform.OS === 'ios' ? 'lockedOut' : 'tooWeak';
  }
  if (await LocalAuthentication.hasHardwareAsync()) return 'notEnrolled';
  // iOS reports no hardware to an app that was refused Face ID.
  return (await hasFaceId()) ? 'notAllowed' : 'noSensor';
};

// The keychain does not say why it gave nothing, so the sensor is asked whether the cause will pass.
const passingProblemOr = async (otherwise) => {
  const problem = await findProblem();
  return ['lockedOut', 'notAllowed'].includes(problem) ? problem : otherwise;
};

// Each platform has one error code for all of these, so only the message tells them apart.
const problemBehind = async ({ message }) => {
  if (message.includes('User canceled')) return 'cancelled';
  if (message.includes(CANCELED_BY_ANDROID)) return 'cancelled';
  if (message.includes('Lockout')) return 'lockedOut';
  return passingProblemOr('failed');
};

const remove = () => SecureStore.deleteItemAsync(KEY, GUARDED);

export default {
  /** `problem` is null, 'noSensor', 'notEnrolled', 'tooWeak', 'notAllowed' or 'lockedOut'. */
  check: async () => ({
    kind: (await hasFaceId()) ? 'face' : 'fingerprint',
    problem: await findProblem(),
  }),

  /** Prompts on Android only. A `problem` is 'cancelled', 'lockedOut', 'notAllowed' or 'failed'. */
  save: async (credential, authenticationPrompt) => {
    try {
      // iOS would prompt to overwrite an item, and keep its old guard.
      await remove();
      await SecureStore.setItemAsync(KEY, credential, { ...GUARDED, authenticationPrompt });
      return {};
    } catch (error) {
      return { problem: await problemBehind(error) };
    }
  },

  /** The one prompt. Gives `{ credential }`, or a `problem`: one of `save`'s, or 'changed'. */
  read: async (authenticationPrompt) => {
    try {
      const credential = await SecureStore.getItemAsync(KEY, { ...GUARDED, authenticationPrompt });
      return credential ? { credential } : { problem: await passingProblemOr('changed') };
    } catch (error) {
      return { problem: await problemBehind(error) };
    }
  },

  remove,
};
