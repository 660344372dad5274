// These packages ship only as ES modules or as React Native source, so Babel has to read them.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@noble',
  'jose',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];

const shared = { transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`] };

const onNode = {
  ...shared,
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

const onPhone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.js'],
});

const withDatabase = {
  globalSetup: '<rootDir>/test/support/createTemplate.js',
  globalTeardown: '<rootDir>/test/support/dropScratchDatabases.js',
};

const testsIn = (folder) => ({ testMatch: [`<rootDir>/test/${folder}/**/*.test.js`] });

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { displayName: 'node', ...onNode, ...withDatabase, ...testsIn('{domain,server,dev,build}') },
    { displayName: 'ios', ...onPhone('ios'), ...testsIn('app') },
    { displayName: 'android', ...onPhone('android'), ...testsIn('app') },
    { displayName: 'acceptance', ...onPhone('android'), ...withDatabase, ...testsIn('acceptance') },
    {
      displayName: 'acceptance-ios',
      ...onPhone('ios'),
      ...withDatabase,
      ...testsIn('acceptance/signIn'),
    },
    { displayName: 'browser', ...onNode, ...withDatabase, ...testsIn('browser') },
  ],
};
