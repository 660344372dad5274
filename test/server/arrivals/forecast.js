import { DAY, MINUTE } from '../../../domain/time.js';
import { estimateArrivals } from '../../../server/tracking/arrivals/estimateArrivals.js';
import { learnRoad } from '../../../server/tracking/arrivals/learnRoad.js';
import { summariseTrip } from '../../../server/tracking/arrivals/summariseTrip.js';
import { drive, later, LINE_L, progressAfter } from '../progress/lineL.js';

const cairoClock = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Africa/Cairo',
});

/** The summary of a trip that drove through these waypoints, `ago` before today's. */
export const pastTrip = (placesByTime, { ago = DAY, route = LINE_L } = {}) =>
  summariseTrip({ ...route, departsAt: route.departsAt - ago }, later(drive(placesByTime), -ago));

export const pastTrips = (count, placesByTime, options) =>
  Array(count).fill(pastTrip(placesByTime, options));

export const expectedAfter = (fixes, { route = LINE_L, history = [], now } = {}) =>
  estimateArrivals({
    route,
    progress: progressAfter(fixes, route),
    road: learnRoad(route, history),
    now: now ?? fixes.at(-1).at,
  });

/** The expected time at each stop, to the nearest minute. */
export const forecast = (fixes, options) =>
  expectedAfter(fixes, options).map((time) => time && cairoClock.format(time + MINUTE / 2));
