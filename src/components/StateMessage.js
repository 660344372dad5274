import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import common from '../styles/common';
import { colors, space } from '../styles/theme';

/** Fills a place that has nothing else to show. `children` say what to do next. */
const StateMessage = ({ icon, title, body, children }) => (
  <View style={styles.message}>
    <Avatar.Icon icon={icon} size={72} color={colors.teal} style={styles.icon} />
    <Text variant="titleMedium" style={common.centered}>
      {title}
    </Text>
    {body ? (
      <Text variant="bodyMedium" style={[common.centered, common.muted]}>
        {body}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  icon: { backgroundColor: colors.paleTeal },
});

export default StateMessage;
