import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import TitlePill from '../../../../components/TitlePill';
import { useDirectionName } from '../../../../i18n/useDirectionName';
import common from '../../../../styles/common';
import { colors, floatingShadow, radius, space, TOUCH_SIZE } from '../../../../styles/theme';
import FavouriteLineButton from '../../components/FavouriteLineButton';

const LinePill = ({ line }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directionName = useDirectionName();
  if (!line) return <TitlePill title={t('tracking.title')} />;

  return (
    <TitlePill style={floatingShadow}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('tracking.changeLine', { name: line.name })}
        onPress={() => navigation.navigate('LinePicker')}
        style={styles.button}>
        <View style={styles.line}>
          <LineBadge line={line} size={36} />
          <View style={common.shrink}>
            <Text variant="titleSmall" numberOfLines={1}>
              {line.name}
            </Text>
            <View style={styles.direction}>
              <Text variant="bodySmall" numberOfLines={1} style={[common.muted, common.shrink]}>
                {directionName(line.direction)}
              </Text>
              <Icon source="menu-down" size={20} color={colors.mutedText} />
            </View>
          </View>
        </View>
      </TouchableRipple>
      <FavouriteLineButton line={line} />
    </TitlePill>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: radius.field },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: TOUCH_SIZE },
  direction: { flexDirection: 'row', alignItems: 'center' },
});

export default LinePill;
