import { bearingBetween, metresBetween } from './geometry.js';
import { addDoubt, couldDrive, isConvincing, isUsable } from './judgeFix.js';
import { markStops } from './markStops.js';

const MOVING_M_PER_S = 1;
const MOVED_M = 25;

export const NO_PROGRESS = Object.freeze({
  position: null,
  heading: null,
  reachedCount: 0,
  atStop: false,
  firstFixAt: null,
  // When reachedCount last grew.
  reachedAt: null,
  // When the bus was last seen at a stop, and that stop's place in the timetable.
  lastCall: null,
  // How near the bus has come to each stop since reachedCount last grew.
  closestM: [],
  // The latest of the fixes set aside as too far away.
  doubt: null,
});

// An unknown heading is negative on iOS and 0 on Android, and a still phone's heading wanders.
const headingAfter = (progress, from, fix) => {
  const hasMoved = metresBetween(from, fix) >= MOVED_M;
  if (fix.heading > 0 && (hasMoved || fix.speed >= MOVING_M_PER_S)) return fix.heading;
  return hasMoved ? bearingBetween(from, fix) : progress.heading;
};

const positionOf = ({ lat, lng, at }) => ({ lat, lng, at });

const moveBus = (progress, fix, route) => {
  const to = positionOf(fix);
  const from = progress.position ?? to;
  return {
    position: to,
    heading: headingAfter(progress, from, fix),
    ...markStops(progress, { from, to }, route),
    doubt: null,
  };
};

/** A trip's progress after one more fix. The fix was accepted if `position.at` changed. */
export const applyFix = (progress, fix, route) => {
  if (!isUsable(fix, progress)) return progress;
  if (!progress.position || couldDrive(progress.position, fix)) {
    return moveBus(progress, fix, route);
  }

  const doubt = addDoubt(progress.doubt, positionOf(fix));
  if (!isConvincing(doubt)) return { ...progress, doubt };
  // The old position was the wrong one, so the bus passed no stop on the way from it.
  return moveBus({ ...progress, position: null, closestM: [] }, fix, route);
};
