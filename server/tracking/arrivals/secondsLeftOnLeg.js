import { FEWEST_VALUES, typical } from './typical.js';
import { metresFromStretch, partWay, shareAlong } from '../progress/geometry.js';

const SAME_ROAD_M = 100;
// Where a path stands still or doubles back, the time spent on the leg tells its points apart.
const MISMATCH_M_PER_SECOND = 0.5;
const UNKNOWN_ROAD_M_PER_S = 15;

/** A brisk guess, so an early one, for ground that no earlier trip has covered. */
export const secondsToCross = (metres) => metres / UNKNOWN_ROAD_M_PER_S;

const matchPath = ({ lats, lngs, seconds }, position, secondsOnLeg) => {
  const points = lats.map((lat, index) => ({ lat, lng: lngs[index], seconds: seconds[index] }));
  const candidates = points.slice(1).map((to, index) => {
    const from = points[index];
    const metres = metresFromStretch(from, to, position);
    const secondsThere = partWay(from.seconds, to.seconds, shareAlong(from, to, position));
    return {
      metres,
      mismatch: metres + Math.abs(secondsThere - secondsOnLeg) * MISMATCH_M_PER_SECOND,
      secondsLeft: seconds.at(-1) - secondsThere,
    };
  });
  return candidates.reduce((best, other) => (other.mismatch < best.mismatch ? other : best));
};

/** How long earlier trips typically took from where the bus is to the end of its leg. */
export const secondsLeftOnLeg = ({ paths }, position, secondsOnLeg) => {
  const matches = paths.map((path) => matchPath(path, position, secondsOnLeg));
  const onSameRoad = matches.filter(({ metres }) => metres <= SAME_ROAD_M);
  if (onSameRoad.length >= FEWEST_VALUES) {
    return typical(onSameRoad.map(({ secondsLeft }) => secondsLeft));
  }
  return typical(matches.map(({ metres, secondsLeft }) => secondsToCross(metres) + secondsLeft));
};
