import { MINUTE, SECOND } from '../../../domain/time.js';
import {
  bearingBetween,
  metresBetween,
  partWay,
  placePartWay,
} from '../../../server/tracking/progress/geometry.js';
import { stopsOf } from '../data/routes.js';

export const DWELL = 35 * SECOND;
// Each half hour's bus takes the next of these multiples of its timetable.
const PACES = [1, 1.08, 1.02, 1.14];

const paceOf = (departsAt) => PACES[Math.floor(departsAt / (30 * MINUTE)) % PACES.length];

const lengthOf = (points) =>
  points.slice(1).reduce((metres, point, index) => metres + metresBetween(points[index], point), 0);

const driveSteadily = (points, leavesAt, arrivesAt) =>
  points.map(({ lat, lng }, index) => {
    const share = lengthOf(points.slice(0, index + 1)) / lengthOf(points);
    return { lat, lng, at: partWay(leavesAt, arrivesAt, share) };
  });

/** The route's points with the time at each. A stop is there twice: on arriving and on leaving. */
export const planJourney = (route, departsAt) => {
  const arrivalAt = (stop) => departsAt + stop.scheduledOffsetMin * MINUTE * paceOf(departsAt);
  const standAt = ({ lat, lng }, at) => ({ lat, lng, at });
  const stops = stopsOf(route);

  const legs = stops.slice(1).flatMap((stop, index) => {
    const previous = stops[index];
    const points = route.slice(route.indexOf(previous), route.indexOf(stop) + 1);
    return driveSteadily(points, arrivalAt(previous) + DWELL, arrivalAt(stop));
  });
  const lastStop = stops.at(-1);
  return [standAt(stops[0], departsAt), ...legs, standAt(lastStop, arrivalAt(lastStop) + DWELL)];
};

export const isOver = (journey, now) => now >= journey.at(-1).at;

export const isUnderWay = (journey, now) => now >= journey[0].at && !isOver(journey, now);

/** What a phone on the bus reports at a moment of the journey. */
export const fixAt = (journey, now) => {
  const nextIndex = journey.findIndex((point) => point.at > now);
  const [from, to] = journey.slice(nextIndex - 1);
  const speed = metresBetween(from, to) / ((to.at - from.at) / SECOND);
  return {
    ...placePartWay(from, to, (now - from.at) / (to.at - from.at)),
    speed,
    heading: speed > 0 ? bearingBetween(from, to) : null,
    accuracy: 8,
    ageMs: 0,
  };
};
