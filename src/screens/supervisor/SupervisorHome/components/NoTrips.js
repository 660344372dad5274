import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import StateMessage from '../../../../components/StateMessage';
import { useUser } from '../../../../state/user';

const NoTrips = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';

  return (
    <StateMessage
      icon="bus-clock"
      title={t('trips.none')}
      body={isAdmin ? t('trips.noneHintForAdmin') : t('trips.noneHint')}>
      {isAdmin && <Button label={t('trips.setUp')} onPress={() => navigation.navigate('Admin')} />}
    </StateMessage>
  );
};

export default NoTrips;
