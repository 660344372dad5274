import { useQueryClient } from '@tanstack/react-query';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { ownTripIdAtom, stopSharingAtom } from './ownSharing';
import { SECOND } from '../../../domain/time';
import { useApi, useWrite } from '../api';
import { useIsOffline } from '../connection';
import { untoldEndsAtom, useListTrip } from '../trips';

const RETRY_INTERVAL = 20 * SECOND;
// No longer this supervisor's; deleted; cancelled meanwhile.
const FINAL_REFUSALS = [403, 404, 409];

const stopSharingOfAtom = atom(null, async (get, set, tripId) => {
  if (tripId === get(ownTripIdAtom)) await set(stopSharingAtom);
});

/** Needs no signal: `useTellEnds` takes it to the server. */
export const endTripAtom = atom(null, (get, set, tripId) =>
  Promise.all([
    set(stopSharingOfAtom, tripId),
    set(untoldEndsAtom, (tripIds) => [...tripIds, tripId]),
  ])
);

export const useCancelTrip = () => {
  const write = useWrite();
  const listTrip = useListTrip();
  const stopSharingOf = useSetAtom(stopSharingOfAtom);

  return async (tripId, reason) => {
    listTrip(await write(`POST /trips/${tripId}/cancel`, { reason }));
    await stopSharingOf(tripId);
  };
};

export const useTellEnds = () => {
  const callApi = useApi();
  const queryClient = useQueryClient();
  const listTrip = useListTrip();
  const isOffline = useIsOffline();
  const [untoldEnds, setUntoldEnds] = useAtom(untoldEndsAtom);

  const tell = useEffectEvent(async (tripId) => {
    try {
      listTrip(await callApi(`POST /trips/${tripId}/end`));
    } catch (error) {
      if (!FINAL_REFUSALS.includes(error.status)) return;
    }
    queryClient.invalidateQueries();
    // If the phone can't store this, the end is told again after a restart, which does no harm.
    setUntoldEnds((tripIds) => tripIds.filter((id) => id !== tripId)).catch(() => {});
  });

  useEffect(() => {
    if (isOffline || untoldEnds.length === 0) return undefined;
    const tellAll = () => untoldEnds.forEach((tripId) => tell(tripId));
    tellAll();
    const timer = setInterval(tellAll, RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [isOffline, untoldEnds]);
};
