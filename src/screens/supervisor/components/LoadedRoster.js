import { useTranslation } from 'react-i18next';

import Loaded from '../../../components/Loaded';
import StateMessage from '../../../components/StateMessage';
import { useRoster } from '../../../state/scanning/rosters';
import { useTodayTrips } from '../../../state/trips';

/** Calls `children` with the trip and its roster once the phone has both. */
const LoadedRoster = ({ tripId, children }) => {
  const { t } = useTranslation();
  const tripsQuery = useTodayTrips();
  const rosterQuery = useRoster(tripId);

  return (
    <Loaded queries={[tripsQuery, rosterQuery]}>
      {(trips, roster) => {
        const trip = trips.find(({ id }) => id === tripId);
        if (trip) return children(trip, roster);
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
