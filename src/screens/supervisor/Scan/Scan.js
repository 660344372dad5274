import { useTranslation } from 'react-i18next';

import Scanner from './components/Scanner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import LoadedRoster from '../components/LoadedRoster';
import RefusedScans from '../components/RefusedScans';

const Scan = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { tripId } = route.params;

  return (
    <Screen
      title={t('scanning.scan')}
      actions={
        <IconButton
          icon="format-list-checks"
          label={t('scanning.roster')}
          onPress={() => navigation.navigate('Roster', { tripId })}
        />
      }
      footer={
        <Button
          kind="secondary"
          icon="magnify"
          label={t('scanning.searchByName')}
          onPress={() => navigation.navigate('Roster', { tripId, startsInSearch: true })}
        />
      }>
      <LoadedRoster tripId={tripId}>
        {(trip, roster) =>
          trip.status === 'running' ? (
            <Scanner trip={trip} roster={roster} />
          ) : (
            <StateMessage
              icon="bus-stop"
              title={t('scanning.notRunning')}
              body={t('scanning.notRunningHint')}
            />
          )
        }
      </LoadedRoster>
      <RefusedScans />
    </Screen>
  );
};

export default Scan;
