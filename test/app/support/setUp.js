import 'react-native-gesture-handler/jestSetup';

// Hermes has none, so the app has to bring its own.
delete Intl.PluralRules;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
