import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { createSightings } from './createSightings';
import { SECOND } from '../../../../domain/time';
import { isOfflineAtom } from '../../../state/connection';
import { judgePass } from '../../../state/scanning/judgePass';
import { useRoster } from '../../../state/scanning/rosters';
import {
  askServerAtom,
  newScanAtom,
  queueScanAtom,
  scanLogAtom,
} from '../../../state/scanning/scanQueue';

const WAIT_FOR_SERVER = 3 * SECOND;
// A green that stayed would seem to be the next rider's.
const GREEN_FOR = 5 * SECOND;
// A subscription approved since the roster was saved would change these.
const DOUBTFUL_RESULTS = ['expired', 'wrong_line'];

/** Turns the camera's codes into the `verdict` on show, which is null between riders. */
export const useScanner = (trip) => {
  const store = useStore();
  const { data: roster, refetch: refreshRoster } = useRoster(trip.id);
  const [sightings] = useState(createSightings);
  const [verdict, setVerdict] = useState(null);

  // A late answer must not take the place of the next rider's verdict.
  const revise = (next) => setVerdict((shown) => (shown?.id === next.id ? next : shown));

  const board = async (scan, ownVerdict) => {
    setVerdict(ownVerdict);
    const answer = await store.set(queueScanAtom, scan);
    if (answer && answer.result !== 'boarded') revise({ ...answer, riderName: scan.riderName });
  };

  const askServer = async (scan, ownVerdict) => {
    setVerdict({ id: scan.id, result: 'checking' });
    const timer = setTimeout(() => revise(ownVerdict), WAIT_FOR_SERVER);
    const answer = await store.set(askServerAtom, scan);
    clearTimeout(timer);
    revise(answer ?? ownVerdict);
    if (answer?.boardedAt) refreshRoster();
  };

  const decide = (passToken) => {
    const judged = judgePass(passToken, { trip, roster, log: store.get(scanLogAtom) });
    const { result, subscriptionId, riderName } = judged;
    const scan = store.set(newScanAtom, { tripId: trip.id, passToken, subscriptionId, riderName });
    const ownVerdict = { ...judged, id: scan.id };
    const needsServer = DOUBTFUL_RESULTS.includes(result) && !store.get(isOfflineAtom);

    if (result === 'boarded') board(scan, ownVerdict);
    else if (needsServer) askServer(scan, ownVerdict);
    else setVerdict(ownVerdict);
  };

  const takeCode = (code) => {
    const isNew = sightings.isNew(code, Date.now());
    // The next pass waits its turn: the camera will report it again.
    if (isNew && verdict?.result === 'checking') return;
    sightings.note(code, Date.now());
    if (isNew) decide(code);
  };

  useEffect(() => {
    if (verdict?.result !== 'boarded') return undefined;
    const timer = setTimeout(() => setVerdict(null), GREEN_FOR);
    return () => clearTimeout(timer);
  }, [verdict]);

  return { verdict, takeCode };
};
