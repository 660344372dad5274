import { MINUTE, SECOND } from '../../../domain/time';

const LOCK_AFTER = 5 * MINUTE;
const CLOCK_CORRECTION = 5 * SECOND;

// Neither clock is enough alone: anyone can set the first, and the second stops in deep sleep.
export const readClocks = () => ({ wall: Date.now(), steady: globalThis.performance.now() });

export const wasAwayTooLong = (left, returned) => {
  const byWall = returned.wall - left.wall;
  const bySteady = returned.steady - left.steady;
  const wasSetBack = byWall < bySteady - CLOCK_CORRECTION;
  return wasSetBack || byWall >= LOCK_AFTER;
};
