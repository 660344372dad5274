import { blockedPermissions } from './config/blockedPermissions.js';
import { locales, permissionTexts } from './config/locales.js';
import { readSettings } from './config/readSettings.js';

const APP_ID = 'app.mahatta';
const TEAL = '#0B5D5B';
const GROUND = '#F2F4F4';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const pickerColors = {
  datePicker: { colorAccent: { light: TEAL } },
  timePicker: { headerBackground: { light: TEAL }, numbersSelectorColor: { light: TEAL } },
};

const locationWhileInUse = {
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: NOTIFICATION_ICON,
  isIosBackgroundLocationEnabled: true,
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
};

const listPlugins = ({ androidMapKey, canUploadToSentry }) => [
  // Expo applies the first plugin's edits last.
  './config/withFewerPermissions.js',
  './config/withFreshReleaseBundle.js',
  './config/withoutForcedDark.js',
  'expo-background-task',
  // iOS kills an app at launch if it was built with Xcode 27 and has no scenes.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  'expo-dev-client',
  ['expo-image-picker', { microphonePermission: false }],
  'expo-local-authentication',
  // With supportsRTL or forcesRTL, iOS would undo the user's choice of direction at every start.
  ['expo-localization', { supportedLocales: Object.keys(locales) }],
  ['expo-location', locationWhileInUse],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: TEAL }],
  'expo-secure-store',
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: TEAL },
  ],
  ['@react-native-community/datetimepicker', { android: pickerColors }],
  ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  // This one only uploads source maps, and fails a release build that has no token for it.
  ...(canUploadToSentry ? ['@sentry/react-native/expo'] : []),
];

export default function appConfig() {
  const settings = readSettings(process);

  return {
    name: 'Mahatta',
    slug: 'mahatta',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    primaryColor: TEAL,
    backgroundColor: GROUND,
    locales,
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: TEAL,
      },
      // Without it, Android 12 and later may show the bus reminder minutes late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions,
    },
    ios: {
      bundleIdentifier: APP_ID,
      infoPlist: {
        ...permissionTexts.en,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    plugins: listPlugins(settings),
    extra: {
      apiUrl: settings.apiUrl,
      hasAndroidMapKey: Boolean(settings.androidMapKey),
      sentryDsn: settings.sentryDsn,
    },
  };
}
