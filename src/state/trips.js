import { useQuery, useQueryClient } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';

import { callApiAtom } from './api';
import { deviceAtom } from './device';
import { ownSharingAtom, useOwnTripId } from './onTrip/ownSharing';
import { savedForAccount } from './saved';
import { showErrorAtom } from './toast';
import { userIdAtom } from './user';

const PATH = '/trips/today';

/** The ids of trips that were ended on this phone, until the server has been told. */
export const untoldEndsAtom = savedForAccount('untoldEnds', []);

export const isOver = ({ status }) => status === 'ended' || status === 'cancelled';

const followOwnTrip = async (get, trips) => {
  const { location } = get(deviceAtom);
  const sharing = get(ownSharingAtom);
  const trip = trips.find(({ id }) => id === sharing.tripId);

  if (trip?.status !== 'running' || trip.sharedBy?.id !== get(userIdAtom)) {
    await location.sharing.stop();
  } else if (trip.endsBy !== sharing.endsBy) {
    await location.sharing.keep({ ...sharing, endsBy: trip.endsBy });
  }
};

const readTripsAtom = atom(null, async (get, set) => {
  const token = get(ownSharingAtom)?.token;
  const list = await set(callApiAtom, `GET ${PATH}`);
  // A list that was asked for before this sharing began knows nothing of it.
  if (token && token === get(ownSharingAtom)?.token) {
    await followOwnTrip(get, list.items).catch((error) => set(showErrorAtom, error));
  }
  return list;
});

/** Today's staff trips. One that was ended here is ended, with `isEndUntold` until it is sent. */
export const useTodayTrips = (options) => {
  const readTrips = useSetAtom(readTripsAtom);
  const untoldEnds = useAtomValue(untoldEndsAtom);
  const select = useCallback(
    ({ items }) =>
      items.map((trip) =>
        untoldEnds.includes(trip.id) ? { ...trip, status: 'ended', isEndUntold: true } : trip
      ),
    [untoldEnds]
  );
  return useQuery({ queryKey: [PATH], queryFn: () => readTrips(), select, ...options });
};

/** Sharing that stops by itself means that the trip was ended or taken over, so the list is old. */
export const useRereadTripsAfterSharing = () => {
  const queryClient = useQueryClient();
  const isSharing = useOwnTripId() !== null;

  useEffect(() => {
    if (!isSharing) queryClient.invalidateQueries({ queryKey: [PATH] }, { cancelRefetch: false });
  }, [isSharing, queryClient]);
};

/** Lists a change as soon as the server has made it, in case the signal fails before the next read. */
export const useListTrip = () => {
  const queryClient = useQueryClient();
  return (changed) => {
    const withChange = (trip) => (trip.id === changed.id ? changed : trip);
    queryClient.setQueryData(
      [PATH],
      (list) => list && { ...list, items: list.items.map(withChange) }
    );
  };
};
