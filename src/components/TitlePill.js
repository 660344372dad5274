import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import IconButton from './IconButton';
import { colors, radius, space } from '../styles/theme';

const BACK_ICON = { source: 'arrow-left', direction: 'auto' };
// The pill does not scroll, so a larger title would leave a form no room above the keyboard.
const MAX_TITLE_SCALE = 1.4;

/** The white pill on top of every screen. `children` take the place of a plain title. */
const TitlePill = ({ title, actions, style, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0].key === key);

  return (
    <View style={[styles.pill, isFirstScreen && styles.withoutBack, style]}>
      {!isFirstScreen && (
        <IconButton icon={BACK_ICON} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      {children ?? (
        <Text
          variant="titleMedium"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}>
          {title}
        </Text>
      )}
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginHorizontal: space.l,
    marginVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  withoutBack: { paddingStart: space.l },
  title: { flex: 1, marginHorizontal: space.xs },
});

export default TitlePill;
