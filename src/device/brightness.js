import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

const FULL = 1;

let levelBefore = null;
let lastChange = Promise.resolve();

const raise = async () => {
  if (Platform.OS === 'ios') levelBefore ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(FULL);
};

// Android's level belongs to the app's window. iOS's is the phone's own, and has to be put back.
const restore = async () => {
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  if (levelBefore !== null) await Brightness.setBrightnessAsync(levelBefore);
  levelBefore = null;
};

// Changes take turns, or a quick open and close could leave the screen at full. One fails only when
// Android has destroyed the window, and the window's level goes with it.
const inTurn = (change) => {
  lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
};

export default { raise: () => inTurn(raise), restore: () => inTurn(restore) };
