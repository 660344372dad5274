import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import Row from '../../../components/Row';
import StateMessage from '../../../components/StateMessage';
import Tag from '../../../components/Tag';
import { formatDay } from '../../../i18n/format';
import { useScrolledList } from '../../../state/queries';
import ListScreen from '../components/ListScreen';

const LineTrips = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();
  const tripsQuery = useScrolledList(`/admin/lines/${lineId}/trips`);

  return (
    <ListScreen
      title={t('admin.trips')}
      query={tripsQuery}
      pagedQuery={tripsQuery}
      addLabel={t('admin.addTrips')}
      onAdd={() => navigation.navigate('AddTrips', { lineId })}
      empty={
        <StateMessage
          icon="calendar-clock-outline"
          title={t('admin.noTrips')}
          body={t('admin.noTripsHint')}
        />
      }
      renderRow={(trip) => {
        const status = <Tag label={t(`common.tripStatuses.${trip.status}`)} />;
        return (
          <Row
            start={<Text variant="titleMedium">{trip.departAt}</Text>}
            title={formatDay(trip.date)}
            end={trip.status === 'scheduled' ? undefined : status}
            onPress={() => navigation.navigate('EditTrip', { trip })}
            disabled={trip.status === 'running' || trip.status === 'ended'}
          />
        );
      }}
    />
  );
};

export default LineTrips;
