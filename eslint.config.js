import { defineConfig, globalIgnores } from 'eslint/config';
import universe from 'eslint-config-universe/flat/native.js';
import globals from 'globals';

const devCode = { regex: '^[./]+/(dev|test|bench)/', message: 'Product code stands without it.' };
const appCode = { regex: '^[./]+/src/', message: 'Share code through domain/.' };
const serverCode = { regex: '^[./]+/server/', message: 'Share code through domain/.' };
const adapters = { regex: '^[./]+/device/', message: 'Take it from useDevice().' };
const hardware = {
  regex:
    '^(expo(-(?!(image|font|status-bar)$).*)?|react-native-maps|@sentry/.*|@react-native-(community|async-storage)/.*)$',
  message: 'Only src/device/ talks to the hardware.',
};
const platformCode = {
  regex: '^(node:|react|expo|@react|axios|pg$|socket\\.io)',
  message: 'domain/ runs on both the phone and the server, and does no I/O.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const handTimeIn = {
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
      message: 'Time is handed in.',
    },
  ],
};
const noBrowserBranch = {
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[value="web"], Property[key.name="web"]', message: 'Build for the phone.' },
  ],
};

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'coverage/']),
  universe,
  {
    rules: {
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{server,dev,test,bench}/**/*.{js,cjs}', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  // React Native has these, but the shared config does not list them.
  {
    files: ['src/**/*.js'],
    languageOptions: {
      globals: { AbortController: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
    },
  },
  { files: ['dev/preview/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['domain/**/*.js'],
    rules: { ...forbidImports(devCode, appCode, serverCode, platformCode), ...handTimeIn },
  },
  { files: ['server/**/*.js'], rules: forbidImports(devCode, appCode) },
  { files: ['server/**/*.js'], ignores: ['server/systemClock.js'], rules: handTimeIn },
  {
    files: ['App.js', 'src/**/*.js'],
    rules: { ...forbidImports(devCode, serverCode, adapters, hardware), ...noBrowserBranch },
  },
  { files: ['index.js', 'src/device/**/*.js'], rules: forbidImports(devCode, serverCode) },
  {
    files: ['**/*.web.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Hand stand-ins in from dev/preview/ instead.' },
      ],
    },
  },
]);
