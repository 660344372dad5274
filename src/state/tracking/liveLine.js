import { replaceEqualDeep, useQuery, useQueryClient } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { SHARING_INTERVAL } from '../../../domain/position';
import { dateAt, DAY, MINUTE, SECOND } from '../../../domain/time';
import { createLineWatcher } from '../../api/createLineWatcher';
import { useApi } from '../api';
import { serverNow, useToday } from '../clock';
import { probeServerAtom } from '../connection';
import { socketAtom, useSocketEvent } from '../socket';
import { hasTrip, withAnswer, withPush } from './mergeLive';
import { useUser } from '../user';

const QUIET_LINE_INTERVAL = 5 * MINUTE;
const LONGEST_PUSH_DELAY = 10 * SECOND;
// Long enough to know the first trip after a weekend with no signal.
const SAVED_FOR = 4 * DAY;

const pathOf = (lineId) => `/lines/${lineId}/live`;

/** What the phone last heard of a line, if anything. */
export const lastKnownLine = (queryClient, lineId) => queryClient.getQueryData([pathOf(lineId)]);

const lineWatcherAtom = atom((get) => {
  const socket = get(socketAtom);
  return socket && createLineWatcher(socket);
});

// A message from another time means that the phone's clock was changed. An HTTP reply resets ours.
const checkClockAtom = atom(null, (get, set, serverTime) => {
  if (Math.abs(serverNow(get) - Date.parse(serverTime)) > LONGEST_PUSH_DELAY) set(probeServerAtom);
});

/** Writes what the socket says of a line into its query. True while the socket is doing so. */
const usePushes = (lineId) => {
  const watcher = useAtomValue(lineWatcherAtom);
  const queryClient = useQueryClient();
  const checkClock = useSetAtom(checkClockAtom);
  const [isPushed, setIsPushed] = useState(false);

  useEffect(() => {
    if (!watcher) return undefined;
    const queryKey = [pathOf(lineId)];
    // Every open screen hears the same push, and each write saves the whole cache on the phone.
    const keepPush = (line, push) => {
      const pushedLine = replaceEqualDeep(line, withPush(line, push));
      if (pushedLine !== line) queryClient.setQueryData(queryKey, pushedLine);
    };
    const leave = watcher.listen(lineId, {
      onLine: (answer) => {
        queryClient.setQueryData(queryKey, (line) => withAnswer(line, answer));
        setIsPushed(true);
        checkClock(answer.serverTime);
      },
      onTrip: (push) => {
        const line = queryClient.getQueryData(queryKey);
        if (hasTrip(line, push.trip)) keepPush(line, push);
        else watcher.ask(lineId);
        checkClock(push.serverTime);
      },
      onLost: () => setIsPushed(false),
    });
    return () => {
      leave();
      setIsPushed(false);
    };
  }, [watcher, lineId, queryClient, checkClock]);

  return isPushed;
};

const useRefetchAtMidnight = ({ data, refetch }) => {
  const { utcOffsetMinutes } = useUser().organization;
  const today = useToday();
  const isOfAnotherDay = Boolean(data) && dateAt(data.serverTime, utcOffsetMinutes) !== today;

  useEffect(() => {
    if (isOfAnotherDay) refetch({ cancelRefetch: false });
  }, [isOfAnotherDay, refetch]);
};

const useEditedStops = (lineId) => {
  const queryClient = useQueryClient();
  useSocketEvent('line:changed', (change) => {
    if (change.lineId !== lineId) return;
    queryClient.invalidateQueries(
      { queryKey: [`/lines/${lineId}/stops`] },
      { cancelRefetch: false }
    );
  });
};

/** The query of a line's live trips. The socket keeps it fresh (`isPushed`), or else polling does. */
export const useLiveLine = (lineId) => {
  const callApi = useApi();
  const isPushed = usePushes(lineId);

  const query = useQuery({
    queryKey: [pathOf(lineId)],
    queryFn: async ({ client, queryKey }) => {
      const answer = await callApi(`GET ${pathOf(lineId)}`);
      return withAnswer(client.getQueryData(queryKey), answer);
    },
    refetchInterval: isPushed ? QUIET_LINE_INTERVAL : SHARING_INTERVAL,
    meta: { savedFor: SAVED_FOR },
  });
  useRefetchAtMidnight(query);
  useEditedStops(lineId);

  return { ...query, isPushed };
};
