import { Image, StyleSheet, View } from 'react-native';

import logo from '../../../../assets/logo.png';
import { useMayReturnLocked } from '../../../state/signIn/lock';
import { colors } from '../../../styles/theme';

/** Keeps the account out of the app switcher, and out of sight until the lock has been drawn. */
const Cover = () => {
  const mayReturnLocked = useMayReturnLocked();
  if (!mayReturnLocked) return null;

  return (
    <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Image source={logo} style={styles.logo} />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.teal },
  logo: { width: 128, height: 128 },
});

export default Cover;
