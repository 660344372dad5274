import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import Row from '../../../../components/Row';
import { formatMoney } from '../../../../i18n/format';
import { useDirectionName } from '../../../../i18n/useDirectionName';

const LineRow = ({ line }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directionName = useDirectionName();

  return (
    <Row
      start={<LineBadge line={line} />}
      title={line.name}
      description={`${directionName(line.direction)} · ${t('common.stops', { count: line.stopCount })}`}
      onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}>
      {line.monthlyPrice !== null && (
        <Text variant="titleSmall">
          {t('rider.perMonth', { fee: formatMoney(line.monthlyPrice, line.currency) })}
        </Text>
      )}
    </Row>
  );
};

export default LineRow;
