import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isOfflineAtom } from '../connection';
import { useUser } from '../user';
import { useTellEnds } from './ending';
import { useLocationUpdates } from './locationUpdates';
import { isOnTrip, stopSharingAtom, useOwnTripId } from './ownSharing';
import { MINUTE } from '../../../domain/time';
import { showErrorAtom, useShowError } from '../toast';
import { useRereadTripsAfterSharing, useTodayTrips } from '../trips';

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

/** A rider is refused today's trips, so that list can't say that the sharing is over. */
const useStopAsRider = () => {
  const isRider = useUser().role === 'rider';
  const hasTrip = useOwnTripId() !== null;
  const stopSharing = useSetAtom(stopSharingAtom);
  const showError = useShowError();

  useEffect(() => {
    if (isRider && hasTrip) stopSharing().catch(showError);
  }, [isRider, hasTrip, stopSharing, showError]);
};

export const useSharingUpkeep = () => {
  useLocationUpdates();
  useOwnTripWatch();
  useStopAsRider();
  useRereadTripsAfterSharing();
  useTellEnds();
};
