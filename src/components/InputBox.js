import { useState } from 'react';
import { I18nManager, StyleSheet, TextInput, View } from 'react-native';

import { fonts } from '../styles/fonts';
import { colors, radius, space, TOUCH_SIZE } from '../styles/theme';

/** An outlined text input. `leftToRight` is for phone numbers, codes and coordinates. */
const InputBox = ({ start, end, hasError, leftToRight = false, onBlur, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, hasError && boxStyles.wrong]}>
      {start}
      <TextInput
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.teal}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.tall, leftToRight && styles.leftToRight]}
        {...props}
      />
      {end}
    </View>
  );
};

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.teal, boxShadow: `inset 0 0 0 1px ${colors.teal}` },
  wrong: { borderColor: colors.red, boxShadow: `inset 0 0 0 1px ${colors.red}` },
});

const styles = StyleSheet.create({
  input: {
    ...fonts.default,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    fontSize: fonts.bodyLarge.fontSize,
    color: colors.text,
    // Unlike Text, TextInput does not flip 'left' in a right-to-left layout.
    textAlign: I18nManager.isRTL ? 'right' : 'left',
  },
  tall: { minHeight: 2 * TOUCH_SIZE, textAlignVertical: 'top' },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
});

export default InputBox;
