import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidStyles } = configPlugins;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** In dark mode, Xiaomi's phones invert a light app that has not refused it, the QR pass too. */
export default function withoutForcedDark(config) {
  return withAndroidStyles(config, (mod) => {
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return mod;
  });
}
