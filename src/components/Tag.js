import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import common from '../styles/common';
import { radius, space, tones } from '../styles/theme';

/** A status in a word or two. `tone` is one of the theme's `tones`. */
const Tag = ({ label, icon, tone = 'neutral' }) => {
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon source={icon} size={16} color={color} />}
      <Text variant="labelMedium" style={[common.shrink, { color }]}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
});

export default Tag;
