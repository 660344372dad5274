import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import TripStepper from './TripStepper';
import { MINUTE, timeAt } from '../../../../../domain/time';
import Note from '../../../../components/Note';
import Panel from '../../../../components/Panel';
import { useNow } from '../../../../state/clock';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';
import StopOnRail from '../../components/StopOnRail';
import { nextToLeave, timetableOf } from '../timetable';

/** Each stop's time on a chosen trip. With no trip to go by, its minutes from the first stop. */
const StopTimes = ({ line, stops, live }) => {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const [tripId, setTripId] = useState(null);
  const trips = timetableOf(live);
  const trip = trips.find(({ id }) => id === tripId) ?? nextToLeave(trips, now);

  const timeOf = ({ scheduledOffsetMin: minutes }) => {
    if (trip) return timeAt(Date.parse(trip.departsAt) + minutes * MINUTE, trip.utcOffsetMinutes);
    return minutes === 0 ? t('rider.firstStop') : t('common.minutes', { count: minutes });
  };

  if (stops.length === 0) return <Note text={t('rider.noStops')} />;
  return (
    <Panel title={t('rider.stopsAndTimes')} holdsRows>
      {trip && <TripStepper trips={trips} trip={trip} onChoose={setTripId} />}
      {live && !trip && <Note text={t('rider.noTrips')} />}
      <View style={styles.stops}>
        {stops.map((stop) => (
          <StopOnRail
            key={stop.id}
            color={line.color}
            isFirst={stop === stops[0]}
            isLast={stop === stops.at(-1)}
            style={styles.stop}>
            <Text variant="bodyLarge" style={common.fill}>
              {stop.name}
            </Text>
            <Text variant="titleSmall">{timeOf(stop)}</Text>
          </StopOnRail>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  stops: { padding: space.s, paddingEnd: space.l },
  stop: { paddingVertical: space.s },
});

export default StopTimes;
