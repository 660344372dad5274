import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';

const TrackBusButton = ({ lineId, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      kind="secondary"
      icon="bus-marker"
      label={t('rider.trackBus')}
      onPress={() => navigation.navigate('TrackBus', { lineId })}
      style={style}
    />
  );
};

export default TrackBusButton;
