import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { readClocks, wasAwayTooLong } from './absence';
import { fingerprintIdAtom } from './remembered';
import { useDevice } from '../device';
import { isOnTripAtom } from '../sharing';
import { isLockedAtom } from '../user';

// A supervisor at the bus door has a queue waiting, so a trip keeps the app open.
const lockAtom = atom(null, (get, set) => {
  if (get(fingerprintIdAtom) && !get(isOnTripAtom)) set(isLockedAtom, true);
});

export const useLockAfterAbsence = () => {
  const { system } = useDevice();
  const lock = useSetAtom(lockAtom);

  useEffect(() => {
    let left = system.getAppState() === 'background' ? readClocks() : null;

    return system.onAppState((appState) => {
      if (appState === 'background') left ??= readClocks();
      if (appState !== 'active' || !left) return;
      if (wasAwayTooLong(left, readClocks())) lock();
      left = null;
    });
  }, [system, lock]);
};
