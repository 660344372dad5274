import { useStore } from 'jotai';
import { useState } from 'react';

import { useLongAbsence } from './absence';
import { fingerprintIdAtom } from './remembered';
import { isOnTrip } from '../onTrip/ownSharing';
import { useAppStateChange } from '../useAppStateChange';
import { isLockedAtom } from '../user';

// A supervisor at the bus door has a queue waiting, so a trip keeps the app open.
const canLock = (get) => get(fingerprintIdAtom) !== null && !get(isLockedAtom) && !isOnTrip(get);

export const useLockAfterAbsence = () => {
  const store = useStore();

  useLongAbsence(() => {
    if (canLock(store.get)) store.set(isLockedAtom, true);
  });
};

/** True from the moment that the app is left, if it may be locked when it comes back. */
export const useMayReturnLocked = () => {
  const store = useStore();
  const [mayReturnLocked, setMayReturnLocked] = useState(false);

  useAppStateChange((appState) => setMayReturnLocked(appState !== 'active' && canLock(store.get)));

  return mayReturnLocked;
};
