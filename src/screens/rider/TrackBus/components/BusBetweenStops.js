import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Rail from './Rail';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';

const BusBetweenStops = ({ text, above, below, mark }) => (
  <View style={[common.row, styles.row]}>
    <Rail above={above} below={below} mark={mark} />
    <Text variant="labelMedium" style={styles.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingHorizontal: space.l },
  text: { flex: 1, color: colors.teal },
});

export default memo(BusBetweenStops);
