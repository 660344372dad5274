import { shareAlong } from '../progress/geometry.js';

/** One entry a stop: when the bus is expected, or null if it is passed or there is no position. */
export const estimateArrivals = ({ route, progress, road, now }) => {
  const { stops, departsAt } = route;
  const { position, reachedCount } = progress;
  if (!position) return stops.map(() => null);
  let expectedAt = reachedCount > 1 ? position.at : Math.max(position.at, departsAt);
  return stops.map((stop, index) => {
    if (index < reachedCount) return null;
    if (index > 0) {
      const driven = index === reachedCount ? shareAlong(stops[index - 1], stop, position) : 0;
      expectedAt += Math.max(road[index - 1], 0) * (1 - driven) * 1000;
    }
    return Math.max(Math.round(expectedAt), now);
  });
};
