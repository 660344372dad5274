import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import common from '../styles/common';
import { colors, radius, space } from '../styles/theme';

/** A white rounded surface, under an optional heading. Rows bring their own padding: `holdsRows`. */
const Panel = ({ title, holdsRows = false, style, children }) => (
  <View style={common.stack}>
    {title ? (
      <Text variant="titleSmall" role="heading" style={styles.title}>
        {title}
      </Text>
    ) : null}
    <View style={[styles.panel, !holdsRows && styles.padded, style]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  title: { marginHorizontal: space.xs, color: colors.mutedText },
  panel: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.surface },
  padded: { gap: space.m, padding: space.l },
});

export default Panel;
