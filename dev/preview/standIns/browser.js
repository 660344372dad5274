import AsyncStorage from '@react-native-async-storage/async-storage';

import DateTimePicker from './DateTimePicker';
import biometrics from './biometrics';
import brightness from './brightness';
import haptics from './haptics';
import location from './location';
import maps from './maps';
import network from './network';
import notifications from './notifications';
import photos from './photos';
import scanner from './scanner';
import secureStore from './secureStore';
import server from './server';
import system from './system';

/** What the preview hands to App in place of `src/device/phone.js`. */
export default {
  biometrics,
  brightness,
  DateTimePicker,
  haptics,
  location,
  maps,
  network,
  notifications,
  photos,
  reportCrash: (error) => console.error(error),
  scanner,
  secureStore,
  server,
  storage: AsyncStorage,
  system,
};
