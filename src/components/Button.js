import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { colors, radius, space, tones, TOUCH_SIZE } from '../styles/theme';

const KINDS = {
  primary: { color: colors.white, backgroundColor: colors.teal },
  accent: { color: colors.text, backgroundColor: colors.amber },
  secondary: tones.info,
  danger: tones.bad,
  text: { color: colors.teal },
};

// Paper's own Button cuts its label to one line, which large text does not fit.
const Button = ({ label, icon, kind = 'primary', isBusy, disabled, onPress, style, ...props }) => {
  const { color, backgroundColor } = KINDS[kind];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
      {...props}>
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={color} />}
        {icon && !isBusy && <Icon source={icon} size={20} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
