import { StyleSheet, View } from 'react-native';

import SystemNotification from './SystemNotification';
import SystemPrompt from './SystemPrompt';
import { direction } from './direction';
import { colors } from '../../src/styles/theme';

/** Holds the app to a phone's width in a wide window. */
const PhoneFrame = ({ children }) => (
  <View style={styles.desk}>
    <View dir={direction} style={styles.phone}>
      {children}
      <SystemNotification />
      <SystemPrompt />
    </View>
  </View>
);

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  phone: { flex: 1, width: '100%', maxWidth: 430, maxHeight: 932, overflow: 'hidden' },
});

export default PhoneFrame;
