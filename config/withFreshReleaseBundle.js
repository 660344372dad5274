import configPlugins from 'expo/config-plugins.js';

const { withAppBuildGradle } = configPlugins;

const ALWAYS_BUNDLE = `
tasks.matching { it.name == 'createBundleReleaseJsAndAssets' }.configureEach { task ->
    task.outputs.upToDateWhen { false }
}
`;

/** Bundling is the step that checks a release's API_URL, and Gradle skips it if no code changed. */
export default function withFreshReleaseBundle(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(ALWAYS_BUNDLE)) mod.modResults.contents += ALWAYS_BUNDLE;
    return mod;
  });
}
