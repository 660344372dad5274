import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { boardingTimeOf, indexRoster } from './judgePass';
import { scanLogAtom } from './scanQueue';
import { tripsToKeep } from './tripsToKeep';
import { DAY, MINUTE, SECOND } from '../../../domain/time';
import { useApi } from '../api';
import { useTodayTrips } from '../trips';
import { useUser } from '../user';

const REFRESH_ON_SHOW = 30 * SECOND;
const REFRESH_BEHIND = 2 * MINUTE;
const RETRY_MISSING = 10 * SECOND;
const MAX_SPARE_ROSTERS = 2;

const rosterQuery = (callApi, tripId) => ({
  queryKey: [`/trips/${tripId}/roster`],
  queryFn: ({ queryKey: [path] }) => callApi(`GET ${path}`),
  meta: { savedFor: DAY, rosterOf: tripId },
});

export const useRoster = (tripId) =>
  useQuery({
    ...rosterQuery(useApi(), tripId),
    select: indexRoster,
    refetchInterval: REFRESH_ON_SHOW,
  });

/** Gives a function from a rider to when they boarded, counting scans that the roster lacks. */
export const useBoardingTime = (trip) => {
  const log = useAtomValue(scanLogAtom);
  return (rider) => boardingTimeOf(rider, { trip, log });
};

// The last few stay, so that a trip which has just ended can still be looked at with no signal.
const dropSpareRosters = (cache, keptTrips) => {
  const isSpare = ({ meta }) => meta?.rosterOf && !keptTrips.some(({ id }) => id === meta.rosterOf);
  const spare = cache.findAll({ type: 'inactive', predicate: isSpare });
  spare.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  spare.slice(MAX_SPARE_ROSTERS).forEach((query) => cache.remove(query));
};

/** Saves the roster of each trip that the user runs as it starts, and keeps it fresh. */
export const useRosterUpkeep = () => {
  const user = useUser();
  const callApi = useApi();
  const queryClient = useQueryClient();
  const { data: trips } = useTodayTrips({ enabled: user.role !== 'rider' });

  useQueries({
    queries: tripsToKeep(trips ?? [], user).map(({ id }) => ({
      ...rosterQuery(callApi, id),
      enabled: user.role !== 'rider',
      refetchInterval: ({ state }) => (state.data ? REFRESH_BEHIND : RETRY_MISSING),
    })),
  });

  useEffect(() => {
    if (trips) dropSpareRosters(queryClient.getQueryCache(), tripsToKeep(trips, user));
  }, [queryClient, trips, user]);
};
