import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import common from '../styles/common';
import { colors, space } from '../styles/theme';

const FORWARD_ICON = { source: 'chevron-right', direction: 'auto' };
const chevron = <Icon source={FORWARD_ICON} size={24} color={colors.outline} />;

/** A line of a list. One that can be pressed ends in a chevron, unless `end` is given or null. */
const Row = ({
  title,
  description,
  icon,
  start,
  onPress,
  end = onPress && chevron,
  children,
  ...props
}) => {
  const content = (
    <View style={[common.row, styles.row]}>
      {icon && <Icon source={icon} size={24} color={colors.teal} />}
      {start}
      <View style={common.fill}>
        <Text variant="bodyLarge">{title}</Text>
        {description ? (
          <Text variant="bodyMedium" style={common.muted}>
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...props}>
      {content}
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.l, paddingVertical: space.m },
  // With large text, a tag or a button would otherwise leave the title no room.
  end: { maxWidth: '45%' },
});

export default Row;
