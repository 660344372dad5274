import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { colors, TOUCH_SIZE } from '../styles/theme';

const IconButton = ({ label, style, ...props }) => (
  <PaperIconButton
    accessibilityLabel={label}
    iconColor={colors.text}
    style={[styles.button, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
});

export default IconButton;
