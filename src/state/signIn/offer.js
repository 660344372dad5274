import { atom } from 'jotai';

import { fingerprintIdAtom } from './remembered';
import { sensorAtom } from './sensor';
import { savedForAccount } from '../saved';

const hasDeclinedAtom = savedForAccount('hasDeclinedFingerprint', false);

/** `{ password }` while fingerprint is on offer, so that it need not be typed a second time. */
export const offerAtom = atom(null);

export const offerFingerprintAtom = atom(null, (get, set, password) => {
  if (get(fingerprintIdAtom) || get(hasDeclinedAtom) || get(sensorAtom).problem) return;
  set(offerAtom, { password });
});

// If the phone can't store the answer, the worst is to be asked once more.
export const settleOfferAtom = atom(null, (get, set, { isWanted }) => {
  set(offerAtom, null);
  return set(hasDeclinedAtom, !isWanted).catch(() => {});
});
