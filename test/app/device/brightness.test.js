import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import brightness from '../../../src/device/brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

/** iOS changes the phone's own level. Android overrides it for the app's window. */
const displayAt = (phoneLevel) => {
  const display = { phoneLevel, windowLevel: null };
  const changed = Platform.OS === 'ios' ? 'phoneLevel' : 'windowLevel';
  Brightness.getBrightnessAsync.mockImplementation(
    async () => display.windowLevel ?? display.phoneLevel
  );
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    display[changed] = level;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    display.windowLevel = null;
  });
  return display;
};

afterEach(() => brightness.restore());

test('raises the screen to full', async () => {
  displayAt(0.3);

  await brightness.raise();

  expect(await Brightness.getBrightnessAsync()).toBe(1);
});

test.each([0, 0.3])("gives the screen back to the phone's own level of %d", async (level) => {
  const display = displayAt(level);
  await brightness.raise();

  await brightness.restore();

  expect(display).toEqual({ phoneLevel: level, windowLevel: null });
});

test('ends restored when the pass is opened and closed faster than the phone answers', async () => {
  const display = displayAt(0.3);

  await Promise.all([
    brightness.raise(),
    brightness.restore(),
    brightness.raise(),
    brightness.restore(),
  ]);

  expect(display).toEqual({ phoneLevel: 0.3, windowLevel: null });
});

test('goes on working after a change has failed', async () => {
  displayAt(0.3);
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No current activity'));
  await brightness.raise();

  await brightness.raise();

  expect(await Brightness.getBrightnessAsync()).toBe(1);
});
