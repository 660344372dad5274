import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { serverNow } from './clock';
import { isOfflineAtom } from './connection';
import { deviceAtom } from './device';
import { useTellEnds } from './onTrip/ending';
import { useLocationUpdates } from './onTrip/locationUpdates';
import { ownSharingAtom, useOwnTripId } from './onTrip/ownSharing';
import { showErrorAtom } from './toast';
import { useRereadTripsAfterSharing, useTodayTrips } from './trips';
import { MINUTE } from '../../domain/time';
import { isForgotten } from '../api/sharingRules';

/** True during this phone's trip, also when it may not use its location. */
export const isOnTrip = (get) => {
  const sharing = get(ownSharingAtom);
  return sharing !== null && !isForgotten(sharing, serverNow(get));
};

export const isOnTripAtom = atom(isOnTrip);

/** The trip itself runs on, for a colleague to take over. */
export const stopSharingAtom = atom(null, (get) => get(deviceAtom).location.sharing.stop());

// With a signal the server decides, since it knows of any new time.
const leaveForgottenTripAtom = atom(null, (get, set) => {
  if (isOnTrip(get) || !get(isOfflineAtom)) return;
  set(stopSharingAtom).catch((error) => set(showErrorAtom, error));
});

/** The task learns of a trip's end when it sends a fix. This is for a phone that gets none. */
const useOwnTripWatch = () => {
  const hasTrip = useOwnTripId() !== null;
  const leaveForgottenTrip = useSetAtom(leaveForgottenTripAtom);
  useTodayTrips({ enabled: hasTrip, refetchInterval: MINUTE });

  useEffect(() => {
    if (!hasTrip) return undefined;
    const timer = setInterval(leaveForgottenTrip, MINUTE);
    return () => clearInterval(timer);
  }, [hasTrip, leaveForgottenTrip]);
};

export const useSharingUpkeep = () => {
  useLocationUpdates();
  useOwnTripWatch();
  useRereadTripsAfterSharing();
  useTellEnds();
};
