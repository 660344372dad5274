import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import NoTrips from './components/NoTrips';
import ScanQueueNote from './components/ScanQueueNote';
import TripList from './components/TripList';
import { SECOND } from '../../../../domain/time';
import HomeActions from '../../../components/HomeActions';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useTodayTrips } from '../../../state/trips';

const REFRESH_INTERVAL = 30 * SECOND;

const SupervisorHome = () => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const tripsQuery = useTodayTrips({ enabled: isFocused, refetchInterval: REFRESH_INTERVAL });

  return (
    <Screen title={t('trips.title')} actions={<HomeActions />} scrolls={false}>
      <TripList trips={tripsQuery.data ?? []}>
        <ScanQueueNote />
        <Loaded queries={[tripsQuery]}>{(trips) => trips.length === 0 && <NoTrips />}</Loaded>
      </TripList>
    </Screen>
  );
};

export default SupervisorHome;
