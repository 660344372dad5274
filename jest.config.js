import { availableParallelism } from 'node:os';

// These packages ship only as ES modules or as React Native source, so they are compiled too.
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

// Sucrase compiles many times faster than Babel, which only React Native and Expo themselves need.
const NEEDS_NO_BABEL = '^(?!.*/node_modules/(@?react-native/|@?expo)).*\\.[jt]sx?$';

const shared = {
  transform: {
    [NEEDS_NO_BABEL]: ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  globalSetup: '<rootDir>/test/support/createTemplate.js',
  globalTeardown: '<rootDir>/test/support/dropScratchDatabases.js',
};

const onPhone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.js'],
});

const testsIn = (...folders) => ({
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
});

// Only the adapters and the lock differ by platform, so the app's other rules run once.
const ALSO_ON_IOS = [
  '<rootDir>/test/app/everyScreen.test.js',
  '<rootDir>/test/{app/device,app/signIn,acceptance/signIn}/*.test.js',
];

// Each project compiles React Native anew, so there are as few as can be.
export default {
  testTimeout: 60_000,
  // A server under test opens up to 15 of PostgreSQL's usual 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { displayName: 'node', ...shared, ...testsIn('domain', 'server', 'dev', 'build', 'browser') },
    { displayName: 'android', ...onPhone('android'), ...testsIn('app', 'acceptance') },
    { displayName: 'ios', ...onPhone('ios'), testMatch: ALSO_ON_IOS },
  ],
};
