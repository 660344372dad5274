import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';

import { fonts } from './fonts';

export const colors = {
  ground: '#F2F4F4',
  surface: '#FFFFFF',
  text: '#14211F',
  mutedText: '#55635F',
  outline: '#7A8784',
  divider: '#DCE2E1',
  teal: '#0B5D5B',
  paleTeal: '#DDEEEC',
  amber: '#F5B335',
  paleAmber: '#FDF1D6',
  darkAmber: '#6B4700',
  green: '#1B6E37',
  paleGreen: '#DFF2E4',
  red: '#B3261E',
  paleRed: '#FBE6E4',
  paleGrey: '#E6EAE9',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(20, 33, 31, 0.5)',
};

/** Pairs of text and ground for tags and notes. */
export const tones = {
  neutral: { color: colors.mutedText, backgroundColor: colors.paleGrey },
  info: { color: colors.teal, backgroundColor: colors.paleTeal },
  good: { color: colors.green, backgroundColor: colors.paleGreen },
  warning: { color: colors.darkAmber, backgroundColor: colors.paleAmber },
  bad: { color: colors.red, backgroundColor: colors.paleRed },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, panel: 16, round: 28 };

export const TOUCH_SIZE = 48;

export const floatingShadow = { boxShadow: '0 2px 8px rgba(20, 33, 31, 0.18)' };

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground },
};

export default {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.teal,
    primaryContainer: colors.paleTeal,
    onPrimaryContainer: colors.teal,
    secondary: colors.teal,
    secondaryContainer: colors.paleTeal,
    onSecondaryContainer: colors.teal,
    background: colors.ground,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.paleGrey,
    onSurfaceVariant: colors.mutedText,
    inverseSurface: colors.text,
    inverseOnSurface: colors.white,
    inversePrimary: colors.amber,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.red,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
