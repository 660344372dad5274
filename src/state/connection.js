import { focusManager, onlineManager } from '@tanstack/react-query';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { learnServerTimeAtom } from './clock';
import { deviceAtom, useDevice } from './device';
import { appStateAtom, isForegroundAtom } from './foreground';
import { SECOND } from '../../domain/time';
import { sendRequest } from '../api/sendRequest';

const PROBE_INTERVAL = 5 * SECOND;

/** True when the phone has no network, or has one that the server does not answer on. */
export const isOfflineAtom = atom(false);

export const useIsOffline = () => useAtomValue(isOfflineAtom);

/** Sends a request outside any session, and learns the signal and the time from the outcome. */
export const requestAtom = atom(null, async (get, set, route, options) => {
  const sentAt = Date.now();
  try {
    const { data, serverTime } = await sendRequest(get(deviceAtom).server, route, options);
    set(isOfflineAtom, false);
    set(learnServerTimeAtom, serverTime, sentAt);
    return data;
  } catch (error) {
    set(isOfflineAtom, error.code === 'unreachable');
    throw error;
  }
});

// A failure needs no handling here: the request has already recorded it.
export const probeServerAtom = atom(null, (get, set) =>
  set(requestAtom, 'GET /health').catch(() => {})
);

/** Follows the network and the app's state, and keeps trying the server while it is out of reach. */
export const useConnectionWatch = () => {
  const { network, system } = useDevice();
  const [isOffline, setIsOffline] = useAtom(isOfflineAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const setAppState = useSetAtom(appStateAtom);
  const probeServer = useSetAtom(probeServerAtom);

  useEffect(
    () => network.onChange((hasNetwork) => setIsOffline(!hasNetwork)),
    [network, setIsOffline]
  );
  useEffect(() => {
    // A starting app may have become active while its first screen was being drawn.
    setAppState(system.getAppState());
    return system.onAppState(setAppState);
  }, [system, setAppState]);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (!isOffline || !isForeground) return undefined;
    const timer = setInterval(probeServer, PROBE_INTERVAL);
    return () => clearInterval(timer);
  }, [isOffline, isForeground, probeServer]);
};
