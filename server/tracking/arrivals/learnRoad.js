import { FEWEST_VALUES, typical } from './typical.js';
import { DAY } from '../../../domain/time.js';
import { metresBetween } from '../progress/geometry.js';
import { STOP_RADIUS_M } from '../progress/stopRules.js';

export const HISTORY_TRIPS = 60;
const LATEST_TRIPS = 4;
const SAME_HOUR_TRIPS = 8;

const timeOfDayGap = (first, second) => {
  const gap = Math.abs(first - second) % DAY;
  return Math.min(gap, DAY - gap);
};

const isSamePlace = (first, second) => metresBetween(first, second) <= STOP_RADIUS_M;

// Legs are known by their ends, so an edit to the line loses only the legs that it changes.
const drivesBetween = (from, to, summaries) =>
  summaries.flatMap(({ departsAt, legs }) => {
    const driven = legs.find((leg) => isSamePlace(leg.from, from) && isSamePlace(leg.to, to));
    return driven ? [{ departsAt, path: driven.path }] : [];
  });

const mostTelling = (drives, departsAt) => {
  const gapOf = (drive) => timeOfDayGap(drive.departsAt, departsAt);
  const byHour = drives.slice(LATEST_TRIPS).sort((a, b) => gapOf(a) - gapOf(b));
  return [...drives.slice(0, LATEST_TRIPS), ...byHour.slice(0, SAME_HOUR_TRIPS)];
};

/**
 * One entry for each leg of the route: its usual seconds and the paths that earlier trips took,
 * or null if too few have driven it. `summaries` are newest first.
 */
export const learnRoad = ({ stops, departsAt }, summaries) => {
  const recent = summaries.slice(0, HISTORY_TRIPS);
  return stops.slice(1).map((stop, index) => {
    const drives = drivesBetween(stops[index], stop, recent);
    if (drives.length < FEWEST_VALUES) return null;
    const paths = mostTelling(drives, departsAt).map((drive) => drive.path);
    return { seconds: typical(paths.map((path) => path.seconds.at(-1))), paths };
  });
};
