import { StyleSheet } from 'react-native';

import { colors, space } from './theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  stack: { gap: space.s },
  muted: { color: colors.mutedText },
  centered: { textAlign: 'center' },
});
