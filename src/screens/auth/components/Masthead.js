import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LanguageButton from './LanguageButton';
import logo from '../../../../assets/logo.png';
import { colors, space } from '../../../styles/theme';

const SIGN_SIZE = 128;
const STOP_SIZE = 20;
const ROAD_WIDTH = 4;

/** The name and what the app is for, beside the logo's sign, which stands at a route's last stop. */
const Masthead = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.masthead}>
      <LanguageButton />
      <View style={styles.scene}>
        <View style={styles.words}>
          <Text
            variant="displaySmall"
            role="heading"
            maxFontSizeMultiplier={1.2}
            style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="bodyMedium" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </View>
        <Image source={logo} style={styles.sign} />
      </View>
      <View style={styles.route}>
        <View style={styles.road} />
        <View style={styles.stop} />
        <View style={styles.stop} />
        <View style={styles.stop} />
        <View style={[styles.stop, styles.ownStop]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  masthead: { flexGrow: 1, paddingBottom: space.xl },
  scene: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: space.xl,
    paddingEnd: space.s,
  },
  words: { flex: 1, paddingBottom: space.m },
  name: { color: colors.white },
  tagline: { color: colors.paleTeal },
  sign: { width: SIGN_SIZE, height: SIGN_SIZE, marginBottom: -STOP_SIZE },
  route: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.xl,
    paddingEnd: space.s + (SIGN_SIZE - STOP_SIZE) / 2,
  },
  road: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: ROAD_WIDTH,
    backgroundColor: colors.white,
  },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: STOP_SIZE / 2,
    borderWidth: ROAD_WIDTH,
    borderColor: colors.white,
    backgroundColor: colors.teal,
  },
  ownStop: { backgroundColor: colors.amber },
});

export default Masthead;
