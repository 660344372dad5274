import { findCalls } from './findCalls.js';
import { SECOND } from '../../../domain/time.js';
import { applyFix, NO_PROGRESS } from '../progress/applyFix.js';

const POINTS_PER_LEG = 16;
const COORDINATE_DECIMALS = 5;

const replayMoves = (route, trail) => {
  const moves = [];
  let before = NO_PROGRESS;
  for (const fix of trail) {
    const after = applyFix(before, fix, route);
    if (before.position && after.position.at > before.position.at) {
      moves.push({
        from: before.position,
        to: after.position,
        reachedBefore: before.reachedCount,
        reachedAfter: after.reachedCount,
      });
    }
    before = after;
  }
  return moves;
};

const thin = (points) => {
  if (points.length <= POINTS_PER_LEG) return points;
  const spacing = (points.length - 1) / (POINTS_PER_LEG - 1);
  return Array.from({ length: POINTS_PER_LEG }, (_, index) => points[Math.round(index * spacing)]);
};

const roundDegrees = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS));

// Three lists of numbers take far less room than a list of points, stored and in memory.
const pathBetween = (start, end, positions) => {
  const onTheWay = positions.filter(({ at }) => at > start.at && at < end.at);
  const points = thin([start, ...onTheWay, end]);
  return {
    lats: points.map(({ lat }) => roundDegrees(lat)),
    lngs: points.map(({ lng }) => roundDegrees(lng)),
    seconds: points.map(({ at }) => Math.max(Math.round((at - start.at) / SECOND), 0)),
  };
};

const placeOf = ({ lat, lng }) => ({ lat, lng });

/** What a finished trip teaches: its path along each stop-to-stop leg. Null if it drove none. */
export const summariseTrip = (route, trail) => {
  const { stops, departsAt } = route;
  if (stops.length < 2) return null;
  const moves = replayMoves(route, trail);
  const calls = findCalls(route, moves);
  const positions = moves.map((move) => move.to);
  const legs = stops.slice(1).flatMap((stop, index) => {
    const [start, end] = calls.slice(index, index + 2);
    if (!start || !end) return [];
    const path = pathBetween(start, end, positions);
    return [{ from: placeOf(stops[index]), to: placeOf(stop), path }];
  });
  return legs.length > 0 ? { departsAt, legs } : null;
};
