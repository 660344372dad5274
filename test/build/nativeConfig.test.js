import { runExpo } from './runExpo.js';

let config, manifest, application, appTheme, ios;

beforeAll(async () => {
  const settings = { GOOGLE_MAPS_API_KEY: 'map-key' };
  config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], settings));
  const { modResults } = config._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
  application = manifest.application[0];
  appTheme = modResults.android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
});

// The dev client takes its own text out of a release.
const iosPermissions = () =>
  Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
  );

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android asks for storage only up to version 9', () => {
  const storage = manifest['uses-permission'].find(({ $ }) =>
    $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE')
  );

  expect(storage.$['android:maxSdkVersion']).toBe('28');
});

test('Android makes no backup of the app', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('Android can lay the app out right to left', () => {
  expect(application.$['android:supportsRtl']).toBe('true');
});

test("Android may not invert the app's colours in dark mode", () => {
  const forceDark = appTheme.item.find(({ $ }) => $.name === 'android:forceDarkAllowed');

  expect(forceDark._).toBe('false');
});

test('Android is given the map key', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
  });
});

test('the app is told only the settings that are set', () => {
  expect(config.extra).toEqual({ apiUrl: 'http://localhost:3000', hasAndroidMapKey: true });
});

test('iOS explains only what the app uses, and motion, which the App Store requires', () => {
  expect(iosPermissions().sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['ar', 'en'])('iOS explains every permission in %s', (language) => {
  const explained = Object.keys(config.locales[language].ios);

  expect(explained).toEqual(expect.arrayContaining(iosPermissions()));
});

test('iOS refuses plain HTTP beyond the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS keeps sharing the position in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

test('iOS starts the app in a scene, as Xcode 27 requires', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('iOS claims no remote push', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
