import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import KindIcon from './KindIcon';
import Tag from '../../../../components/Tag';
import { screenOf } from '../../../../state/alerts/opening';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';
import { describeWhen } from '../describeWhen';

const AlertRow = ({ item, isNew, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { utcOffsetMinutes } = useUser().organization;
  const { name, params } = screenOf(item);

  return (
    <TouchableRipple
      role="button"
      disabled={!navigation.getState().routeNames.includes(name)}
      onPress={() => navigation.navigate(name, params)}>
      <View style={[common.row, styles.row]}>
        <KindIcon kind={item.kind} />
        <View style={styles.words}>
          <Text variant="titleSmall">{item.title}</Text>
          <Text variant="bodyMedium">{item.body}</Text>
          <View style={common.wrap}>
            {isNew && <Tag tone="warning" label={t('alerts.new')} />}
            <Text variant="bodySmall" style={common.muted}>
              {describeWhen(item.createdAt, { today, utcOffsetMinutes })}
            </Text>
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.l, paddingVertical: space.m },
  words: { flex: 1, gap: space.xs },
});

export default AlertRow;
