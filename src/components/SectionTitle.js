import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { colors, space } from '../styles/theme';

const SectionTitle = ({ children }) => (
  <Text variant="titleSmall" role="heading" style={styles.title}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  title: { marginHorizontal: space.xs, color: colors.mutedText },
});

export default SectionTitle;
