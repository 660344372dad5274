import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFavouriteStops } from '../../../state/favourites';
import { useSubscriptions } from '../../../state/subscriptions';
import { ownSubscriptions, stopToShow } from '../../../state/tracking/choices';

/** A line as one rider follows it: the `stop` on show, and their `pickup` and `dropOff` if any. */
export const useRide = ({ line, stops, stopId }) => {
  const navigation = useNavigation();
  const favouriteStops = useFavouriteStops();
  const subscriptions = ownSubscriptions(useSubscriptions().data);
  const subscription = subscriptions.find(({ lineId }) => lineId === line.id);
  const chooseStop = useCallback((id) => navigation.setParams({ stopId: id }), [navigation]);

  return {
    line,
    stops,
    stop: stopToShow(line, stops, [stopId, subscription?.pickupStopId, ...favouriteStops.ids]),
    pickup: stops.find(({ id }) => id === subscription?.pickupStopId),
    dropOff: stops.find(({ id }) => id === subscription?.dropStopId),
    chooseStop,
  };
};
