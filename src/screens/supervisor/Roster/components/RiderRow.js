import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';

import { timeAt } from '../../../../../domain/time';
import Button from '../../../../components/Button';
import Row from '../../../../components/Row';
import { colors } from '../../../../styles/theme';

const RiderRow = ({ rider: { name, boardedAt }, trip, onBoard }) => {
  const { t } = useTranslation();

  if (boardedAt) {
    return (
      <Row
        title={name}
        description={t('scanning.boardedAt', { time: timeAt(boardedAt, trip.utcOffsetMinutes) })}
        start={<Icon source="check-circle" size={24} color={colors.green} />}
      />
    );
  }
  return (
    <Row
      title={name}
      description={t('scanning.absent')}
      start={<Icon source="account-outline" size={24} color={colors.outline} />}
      end={
        trip.status === 'running' && (
          <Button
            kind="text"
            label={t('scanning.board')}
            aria-label={t('scanning.boardRider', { name })}
            onPress={onBoard}
          />
        )
      }
    />
  );
};

export default RiderRow;
