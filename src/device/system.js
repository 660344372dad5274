import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, I18nManager, Linking } from 'react-native';

SplashScreen.preventAutoHideAsync();

export default {
  modelName,
  language: getLocales()[0].languageCode,
  /** Fixed when the app starts: `setRightToLeft` takes effect after a reload. */
  isRightToLeft: I18nManager.isRTL,
  setRightToLeft: (isRightToLeft) => {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reload: () => reloadAppAsync(),
  hideSplash: () => SplashScreen.hide(),
  openSettings: () => Linking.openSettings(),
  newId: () => randomUUID(),
  getAppState: () => AppState.currentState,
  onAppState: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
