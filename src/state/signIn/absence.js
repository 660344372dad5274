import { useRef } from 'react';

import { MINUTE, SECOND } from '../../../domain/time';
import { useDevice } from '../device';
import { useAppStateChange } from '../useAppStateChange';

const LONG_ABSENCE = 5 * MINUTE;
const CLOCK_CORRECTION = 5 * SECOND;

// Neither clock is enough alone: anyone can set the first, and the second stops in deep sleep.
const readClocks = () => ({ wall: Date.now(), steady: globalThis.performance.now() });

const wasAwayLong = (left, returned) => {
  const byWall = returned.wall - left.wall;
  const bySteady = returned.steady - left.steady;
  const wasSetBack = byWall < bySteady - CLOCK_CORRECTION;
  return wasSetBack || byWall >= LONG_ABSENCE;
};

/** Calls `onReturn` when the app comes back after five minutes or more in the background. */
export const useLongAbsence = (onReturn) => {
  const { system } = useDevice();
  const left = useRef(system.getAppState() === 'background' ? readClocks() : null);

  useAppStateChange((appState) => {
    if (appState === 'background') left.current ??= readClocks();
    if (appState !== 'active' || !left.current) return;
    if (wasAwayLong(left.current, readClocks())) onReturn();
    left.current = null;
  });
};
