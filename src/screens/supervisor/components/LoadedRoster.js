import { useTranslation } from 'react-i18next';

import { MINUTE } from '../../../../domain/time';
import Loaded from '../../../components/Loaded';
import StateMessage from '../../../components/StateMessage';
import { useNow } from '../../../state/clock';
import { useOwnTripId } from '../../../state/onTrip/ownSharing';
import { useRoster } from '../../../state/scanning/rosters';
import { useTodayTrips } from '../../../state/trips';
import { tripAsOfNow } from '../tripAsOfNow';

/** Calls `children` with the trip and its roster once the phone has both. */
const LoadedRoster = ({ tripId, children }) => {
  const { t } = useTranslation();
  const tripsQuery = useTodayTrips();
  const rosterQuery = useRoster(tripId);
  const ownTripId = useOwnTripId();
  const now = useNow(MINUTE);

  return (
    <Loaded queries={[tripsQuery, rosterQuery]}>
      {(trips, roster) => {
        const trip = trips.find(({ id }) => id === tripId);
        if (trip) return children(tripAsOfNow(trip, { ownTripId, now }), roster);
        return (
          <StateMessage
            icon="bus-clock"
            title={t('scanning.tripGone')}
            body={t('scanning.tripGoneHint')}
          />
        );
      }}
    </Loaded>
  );
};

export default LoadedRoster;
