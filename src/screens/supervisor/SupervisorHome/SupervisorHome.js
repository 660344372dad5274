import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import NoTrips from './components/NoTrips';
import TripList from './components/TripList';
import { SECOND } from '../../../../domain/time';
import IconButton from '../../../components/IconButton';
import InboxButton from '../../../components/InboxButton';
import Loaded from '../../../components/Loaded';
import ScanQueueNote from '../../../components/ScanQueueNote';
import Screen from '../../../components/Screen';
import { useTodayTrips } from '../../../state/trips';

const REFRESH_INTERVAL = 30 * SECOND;

const SupervisorHome = ({ navigation }) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const tripsQuery = useTodayTrips({ enabled: isFocused, refetchInterval: REFRESH_INTERVAL });

  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="cog-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen title={t('trips.title')} actions={actions} scrolls={false}>
      <TripList trips={tripsQuery.data ?? []}>
        <ScanQueueNote />
        <Loaded queries={[tripsQuery]}>{(trips) => trips.length === 0 && <NoTrips />}</Loaded>
      </TripList>
    </Screen>
  );
};

export default SupervisorHome;
