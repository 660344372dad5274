import { useStore } from 'jotai';

import { endTripAtom } from './ending';
import { askForLocationAtom } from './locationUpdates';
import { ownTripIdAtom } from './ownSharing';
import { useWrite } from '../api';
import { serverNow } from '../clock';
import { useDevice } from '../device';
import { useListTrip } from '../trips';

/** Starts a trip or takes a running one over. A phone is on one bus, so its last trip then ends. */
export const useStartTrip = () => {
  const store = useStore();
  const { location } = useDevice();
  const write = useWrite();
  const listTrip = useListTrip();

  return async (tripId) => {
    const lastTripId = store.get(ownTripIdAtom);

    await location.sharing.begin(async () => {
      // Updates start only with the app in front, and it may be pocketed before the server answers.
      await store.set(askForLocationAtom);
      const { sharingToken, ...trip } = await write(`POST /trips/${tripId}/start`);
      listTrip(trip);
      const clockOffset = serverNow(store.get) - Date.now();
      return { tripId, token: sharingToken, endsBy: trip.endsBy, clockOffset };
    });

    if (lastTripId && lastTripId !== tripId) await store.set(endTripAtom, lastTripId);
  };
};
