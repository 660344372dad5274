import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import common from '../../styles/common';
import { colors, space, TOUCH_SIZE } from '../../styles/theme';
import { boxStyles } from '../InputBox';

/** Looks like an input, shows what was picked, and opens a picker. */
const PickerBox = ({ label, text, icon, hasError, onPress }) => {
  const { t } = useTranslation();

  const open = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={open}
      style={[boxStyles.box, hasError && boxStyles.wrong]}>
      <View style={[common.row, styles.content]}>
        <Text variant="bodyLarge" style={[common.fill, !text && common.muted]}>
          {text ?? t('common.choose')}
        </Text>
        <Icon source={icon} size={24} color={colors.mutedText} />
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: TOUCH_SIZE, paddingHorizontal: space.m, paddingVertical: space.s },
});

export default PickerBox;
