import { metresBetween } from './geometry.js';
import { WORST_ACCURACY_M } from '../../../domain/position.js';
import { SECOND } from '../../../domain/time.js';

const TOP_SPEED_M_PER_S = 45;
const GPS_SCATTER_M = 250;
const FIXES_TO_BELIEVE_A_JUMP = 3;

// A receiver with no lock reports latitude 0, longitude 0.
const isBlank = (fix) => fix.lat === 0 && fix.lng === 0;

const isNewer = (fix, earlier) => !earlier || fix.at > earlier.at;

export const isUsable = (fix, { position }) =>
  isNewer(fix, position) && !isBlank(fix) && (fix.accuracy ?? 0) <= WORST_ACCURACY_M;

export const couldDrive = (from, to) => {
  const seconds = (to.at - from.at) / SECOND;
  return metresBetween(from, to) <= Math.max(TOP_SPEED_M_PER_S * seconds, GPS_SCATTER_M);
};

/** Counts the fixes in a row that agree with each other but not with the bus's position. */
export const addDoubt = (doubt, position) => {
  if (!isNewer(position, doubt)) return doubt;
  const agrees = doubt !== null && couldDrive(doubt, position);
  return { ...position, count: agrees ? doubt.count + 1 : 1 };
};

export const isConvincing = (doubt) => doubt.count >= FIXES_TO_BELIEVE_A_JUMP;
