import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import common from '../../../../styles/common';
import { colors, floatingShadow, radius, space, TOUCH_SIZE } from '../../../../styles/theme';

/** A chip that starts with a line's badge or an icon. It is drawn smaller than it is to the touch. */
const Shortcut = ({ label, line, icon, isChosen = false, onPress }) => (
  <Pressable role="button" aria-selected={isChosen} onPress={onPress} style={styles.target}>
    {({ pressed }) => (
      <View style={[styles.chip, isChosen && styles.chosen, pressed && styles.pressed]}>
        {line && <LineBadge line={line} size={24} />}
        {icon && <Icon source={icon} size={20} color={colors.teal} />}
        <Text variant="labelMedium" numberOfLines={1} style={common.shrink}>
          {label}
        </Text>
      </View>
    )}
  </Pressable>
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, paddingTop: 2, paddingBottom: space.s },
  chip: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 38,
    maxWidth: 220,
    paddingStart: space.s,
    paddingEnd: space.m,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.teal, backgroundColor: colors.paleTeal },
  pressed: { backgroundColor: colors.divider },
});

export default Shortcut;
