import 'react-native-gesture-handler/jestSetup';

// Hermes has none, so the app has to bring its own.
delete Intl.PluralRules;

// React records a stack for each element, which at Jest's 100 frames slows every render.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
