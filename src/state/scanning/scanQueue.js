import { atom } from 'jotai';

import { EMPTY_LOG, withBoarding, withoutOldBoardings, withResults, withScan } from './scanLog';
import { MAX_SCANS_PER_BATCH } from '../../../domain/limits';
import i18n from '../../i18n';
import { callApiAtom } from '../api';
import { serverNow } from '../clock';
import { isOfflineAtom } from '../connection';
import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';
import { toastAtom } from '../toast';

export const scanLogAtom = savedForAccount('scans', EMPTY_LOG);

// The log lives in memory too, so a phone that can't store it says so and goes on syncing.
const changeLog = (set, change) =>
  set(scanLogAtom, change).catch(() => set(toastAtom, i18n.t('scanning.notSaved')));

/** Gives the server's results, or none if the call failed. Sending a scan twice is harmless. */
const postScans = (set, scans, { offline }) => {
  const toInput = ({ id, tripId, passToken, subscriptionId, scannedAt }) => ({
    id,
    tripId,
    passToken,
    subscriptionId,
    scannedAt,
    offline,
  });
  return set(callApiAtom, 'POST /boardings', { scans: scans.map(toInput) })
    .then(({ results }) => results)
    .catch(() => []);
};

const deliver = async (get, set, scans, { offline }) => {
  const results = await postScans(set, scans, { offline });
  if (results.length > 0) {
    await changeLog(set, (log) => withoutOldBoardings(withResults(log, results), serverNow(get)));
  }
  return results;
};

/** Stamps `{ tripId, subscriptionId, riderName, passToken }` as a scan. One by name has no token. */
export const newScanAtom = atom(null, (get, set, fields) => ({
  ...fields,
  id: get(deviceAtom).system.newId(),
  scannedAt: new Date(serverNow(get)).toISOString(),
}));

/** Stores a scan that the phone accepted, then tries it once. Gives the server's result, if any. */
export const queueScanAtom = atom(null, async (get, set, scan) => {
  await changeLog(set, (log) => withScan(log, scan));
  if (get(isOfflineAtom)) return undefined;
  const [answer] = await deliver(get, set, [scan], { offline: false });
  return answer;
});

/** Puts a scan that the phone would refuse to the server. It is never queued. */
export const askServerAtom = atom(null, async (get, set, scan) => {
  const [answer] = await postScans(set, [scan], { offline: false });
  if (answer?.boardedAt) await changeLog(set, (log) => withBoarding(log, scan, answer.boardedAt));
  return answer;
});

/** Whatever still waits was not delivered at once, so it goes as an offline scan. */
export const sendWaitingAtom = atom(null, async (get, set) => {
  const { waiting } = get(scanLogAtom);
  for (let start = 0; start < waiting.length; start += MAX_SCANS_PER_BATCH) {
    const batch = waiting.slice(start, start + MAX_SCANS_PER_BATCH);
    const results = await deliver(get, set, batch, { offline: true });
    if (results.length === 0) return;
  }
});

export const dismissRefusedAtom = atom(null, (get, set) =>
  changeLog(set, (log) => ({ ...log, refused: [] }))
);
