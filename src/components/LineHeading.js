import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineBadge from './LineBadge';
import { useDirectionName } from '../i18n/useDirectionName';
import common from '../styles/common';
import { colors, radius } from '../styles/theme';

/** A line's badge and name, over its direction and an optional `detail`. */
const LineHeading = ({ line, detail, isOnTeal = false }) => {
  const direction = useDirectionName()(line.direction);

  return (
    <View style={common.row}>
      <View style={styles.ring}>
        <LineBadge line={line} />
      </View>
      <View style={common.fill}>
        <Text variant="titleMedium" style={isOnTeal && styles.nameOnTeal}>
          {line.name}
        </Text>
        <Text variant="bodyMedium" style={isOnTeal ? styles.detailOnTeal : common.muted}>
          {detail ? `${direction} · ${detail}` : direction}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radius.round, backgroundColor: colors.white },
  nameOnTeal: { color: colors.white },
  detailOnTeal: { color: colors.paleTeal },
});

export default LineHeading;
