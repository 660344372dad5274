import Constants from 'expo-constants';
import { AccessibilityInfo, Platform } from 'react-native';

import LineMap from './mapParts/LineMap';
import PlaceMap from './mapParts/PlaceMap';

export default {
  // Google Maps crashes the app if it is drawn without a key. Apple Maps needs none.
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapKey,
  onScreenReader: (listener) => {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  LineMap,
  PlaceMap,
};
