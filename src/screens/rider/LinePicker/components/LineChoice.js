import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import Tag from '../../../../components/Tag';
import { useDirectionName } from '../../../../i18n/useDirectionName';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';
import FavouriteLineButton from '../../components/FavouriteLineButton';

const LineChoice = ({ line, isOwn, onPress }) => {
  const { t } = useTranslation();
  const directionName = useDirectionName();
  const facts = [directionName(line.direction), isOwn && t('tracking.yourLine')];

  return (
    <View style={styles.row}>
      <TouchableRipple role="button" onPress={onPress} style={common.fill}>
        <View style={[common.row, styles.choice]}>
          <LineBadge line={line} />
          <View style={common.fill}>
            <Text variant="titleSmall">{line.name}</Text>
            <Text variant="bodyMedium" style={common.muted}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
            {line.running && (
              <View style={styles.running}>
                <Tag tone="good" icon="access-point" label={t('tracking.running')} />
              </View>
            )}
          </View>
        </View>
      </TouchableRipple>
      <FavouriteLineButton line={line} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  choice: { paddingStart: space.l, paddingVertical: space.m },
  running: { flexDirection: 'row', marginTop: space.xs },
});

export default LineChoice;
