import { atom, useAtomValue } from 'jotai';

import { isForgotten } from '../../api/sharingRules';
import { serverNow } from '../clock';
import { deviceAtom } from '../device';

// The task owns this state, since it outlives the screens. The inner atom follows it.
const followerAtom = atom((get) => {
  const { location, reportCrash } = get(deviceAtom);
  const latestAtom = atom(null);
  latestAtom.onMount = (setLatest) => {
    location.sharing.read().catch(reportCrash);
    return location.sharing.watch(setLatest);
  };
  return latestAtom;
});

/** `{ tripId, endsBy, sentAt }` while this is the phone that shares a trip, or else null. */
export const ownSharingAtom = atom((get) => get(get(followerAtom)));

export const useOwnSharing = () => useAtomValue(ownSharingAtom);

export const ownTripIdAtom = atom((get) => get(ownSharingAtom)?.tripId ?? null);

export const useOwnTripId = () => useAtomValue(ownTripIdAtom);

/** True during this phone's trip, also when it may not use its location. */
export const isOnTrip = (get) => {
  const sharing = get(ownSharingAtom);
  return sharing !== null && !isForgotten(sharing, serverNow(get));
};

export const isOnTripAtom = atom(isOnTrip);

/** The trip itself runs on, for a colleague to take over. */
export const stopSharingAtom = atom(null, (get) => get(deviceAtom).location.sharing.stop());
