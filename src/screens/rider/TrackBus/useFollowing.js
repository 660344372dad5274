import { useCallback, useState } from 'react';

/** The map follows the bus until a touch holds it still. */
export const useFollowing = ({ stop, chooseStop }) => {
  const [heldAtStopId, setHeldAtStopId] = useState(null);
  // A stop that is chosen anywhere but on the map may be out of sight, so the map follows again.
  if (heldAtStopId && heldAtStopId !== stop.id) setHeldAtStopId(null);

  const chooseOnMap = useCallback(
    (stopId) => {
      chooseStop(stopId);
      setHeldAtStopId(stopId);
    },
    [chooseStop]
  );

  return {
    isFollowing: !heldAtStopId,
    follow: () => setHeldAtStopId(null),
    hold: () => setHeldAtStopId(stop.id),
    chooseOnMap,
  };
};
