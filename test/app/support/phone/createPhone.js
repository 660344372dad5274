import FakeDateTimePicker from './FakeDateTimePicker';
import { createFakeBiometrics } from './biometrics';
import { createFakeBrightness } from './brightness';
import { createFakeHaptics } from './haptics';
import { createFakeLocation } from './location';
import { createFakeMaps } from './maps';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePhotos } from './photos';
import { createFakeScanner } from './scanner';
import { createFakeSecureStore, createFakeStorage } from './stores';
import { createFakeSystem } from './system';

/** What a test hands to App in place of `src/device/phone.js`. It outlives restarts of the app. */
export const createPhone = ({ server, language = 'en' }) => {
  const basics = {
    network: createFakeNetwork(),
    secureStore: createFakeSecureStore(),
    server,
    storage: createFakeStorage(),
    system: createFakeSystem(language),
  };

  return {
    ...basics,
    biometrics: createFakeBiometrics(),
    brightness: createFakeBrightness(),
    DateTimePicker: FakeDateTimePicker,
    haptics: createFakeHaptics(),
    location: createFakeLocation(basics),
    maps: createFakeMaps(),
    notifications: createFakeNotifications(basics),
    photos: createFakePhotos(),
    reportCrash: jest.fn(),
    scanner: createFakeScanner(),
  };
};
