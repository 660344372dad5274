import configPlugins from 'expo/config-plugins.js';

const { withAndroidManifest, withEntitlementsPlist, withPlugins } = configPlugins;

const ANDROID_9 = '28';

// The image picker's camera refuses to open without this permission, but only up to Android 9.
const withStorageOnOldAndroidOnly = (config) =>
  withAndroidManifest(config, (mod) => {
    const permission = mod.modResults.manifest['uses-permission'].find(
      (entry) => entry.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE'
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });

// expo-notifications claims Apple's push service, though every notification here is local.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default function withFewerPermissions(config) {
  return withPlugins(config, [withStorageOnOldAndroidOnly, withoutRemotePush]);
}
