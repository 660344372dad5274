import { applyFix, NO_PROGRESS } from '../progress/applyFix.js';

export const legKey = (from, to) => [from.lat, from.lng, to.lat, to.lng].join();

/** What a finished trip teaches: how long each leg took. Null if it drove none. */
export const summariseTrip = (route, trail) => {
  const reachedAt = [];
  let progress = NO_PROGRESS;
  for (const fix of trail) {
    progress = applyFix(progress, fix, route);
    while (reachedAt.length < progress.reachedCount) reachedAt.push(fix.at);
    if (progress.reachedCount === 1 && progress.atStop) reachedAt[0] = fix.at;
  }
  const legs = reachedAt
    .slice(1)
    .map((at, index) => ({
      key: legKey(route.stops[index], route.stops[index + 1]),
      seconds: Math.round((at - reachedAt[index]) / 1000),
    }))
    .filter((leg) => leg.seconds > 0);
  return legs.length > 0 ? { departsAt: route.departsAt, legs } : null;
};
