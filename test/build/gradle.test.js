import withFreshReleaseBundle from '../../config/withFreshReleaseBundle.js';

// Node gives a CommonJS module whole as the default import. Babel does so only without the flag.
jest.mock('expo/config-plugins.js', () => ({
  ...jest.requireActual('expo/config-plugins.js'),
  __esModule: false,
}));

const edit = async (contents) => {
  const { appBuildGradle } = withFreshReleaseBundle({}).mods.android;
  const { modResults } = await appBuildGradle({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
};

test("Gradle is told never to skip a release's bundling, which checks the API address", async () => {
  expect(await edit('')).toMatch(/createBundleReleaseJsAndAssets.*upToDateWhen \{ false \}/s);
});

test('a second prebuild does not tell it again', async () => {
  const editedOnce = await edit('');

  expect(await edit(editedOnce)).toBe(editedOnce);
});
