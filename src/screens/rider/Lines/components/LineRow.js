import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import Row from '../../../../components/Row';
import { useDirectionName } from '../../../../components/useDirectionName';
import { formatMoney } from '../../../../i18n/format';
import common from '../../../../styles/common';

const LineRow = ({ line }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameDirection = useDirectionName();

  const fee = line.monthlyPrice !== null && (
    <View style={styles.fee}>
      <Text variant="titleSmall">{formatMoney(line.monthlyPrice, line.currency)}</Text>
      <Text variant="bodySmall" style={common.muted}>
        {t('rider.perMonth')}
      </Text>
    </View>
  );

  return (
    <Row
      start={<LineBadge line={line} />}
      title={line.name}
      description={`${nameDirection(line.direction)} · ${t('common.stops', { count: line.stopCount })}`}
      end={fee}
      onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
    />
  );
};

const styles = StyleSheet.create({
  fee: { alignItems: 'flex-end' },
});

export default LineRow;
