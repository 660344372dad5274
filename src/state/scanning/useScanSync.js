import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isOfflineAtom } from '../connection';
import { useRosterUpkeep } from './rosters';
import { scanLogAtom, sendWaitingAtom } from './scanQueue';
import { SECOND } from '../../../domain/time';
import { userAtom } from '../user';

const RETRY_INTERVAL = 20 * SECOND;

const hasWaitingAtom = atom((get) => get(scanLogAtom).waiting.length > 0);

// The server takes no scans from a rider, so a former supervisor's wait for their next appointment.
const canSendAtom = atom((get) => !get(isOfflineAtom) && get(userAtom)?.role !== 'rider');

/** Keeps the phone ready to scan with no signal, and sends what it scanned once there is one. */
export const useScanSync = () => {
  const canSend = useAtomValue(canSendAtom);
  const hasWaiting = useAtomValue(hasWaitingAtom);
  const sendWaiting = useSetAtom(sendWaitingAtom);
  useRosterUpkeep();

  useEffect(() => {
    if (canSend) sendWaiting();
  }, [canSend, sendWaiting]);

  useEffect(() => {
    if (!canSend || !hasWaiting) return undefined;
    const timer = setInterval(sendWaiting, RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [canSend, hasWaiting, sendWaiting]);
};
