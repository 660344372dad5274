import { availableParallelism } from 'node:os';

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

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  globalSetup: '<rootDir>/test/support/createTemplate.js',
  globalTeardown: '<rootDir>/test/support/dropScratchDatabases.js',
};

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

const testsIn = (...folders) => ({
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
});

// Each project compiles React Native anew, so there are as few as can be.
export default {
  testTimeout: 60_000,
  // A server under test opens up to 15 of PostgreSQL's usual 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { displayName: 'node', ...onNode, ...testsIn('domain', 'server', 'dev', 'build', 'browser') },
    { displayName: 'android', ...onPhone('android'), ...testsIn('app', 'acceptance') },
    { displayName: 'ios', ...onPhone('ios'), ...testsIn('app', 'acceptance/signIn') },
  ],
};
