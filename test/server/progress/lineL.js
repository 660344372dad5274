import { MINUTE, SECOND } from '../../../domain/time.js';
import { applyFix, NO_PROGRESS } from '../../../server/tracking/progress/applyFix.js';
import { placePartWay } from '../../../server/tracking/progress/geometry.js';

export const at = (time) => Date.parse(`2027-02-07T${time}+02:00`);

export const A = { lat: 30.0, lng: 31.2 };
export const B = { lat: 30.01, lng: 31.2 };
export const C = { lat: 30.02, lng: 31.2 };
export const D = { lat: 30.03, lng: 31.2 };

export const north = (place, metres) => ({ ...place, lat: place.lat + metres / 111_195 });
export const south = (place, metres) => north(place, -metres);
export const east = (place, metres) => ({ ...place, lng: place.lng + metres / 96_298 });
export const halfway = (from, to) => placePartWay(from, to, 0.5);

/** A route that leaves at 07:00, with five minutes between stops. */
export const routeThrough = (...places) => ({
  departsAt: at('07:00'),
  stops: places.map((place, index) => ({
    id: `stop-${index}`,
    ...place,
    scheduledOffsetMin: index * 5,
  })),
});

export const LINE_L = routeThrough(A, B, C, D);

export const fixAt = (place, time, details) => ({ ...place, at: at(time), ...details });

/** A fix every 15 s from a bus that drives straight through `{ time: place }` waypoints. */
export const drive = (placesByTime) => {
  const waypoints = Object.entries(placesByTime).map(([time, place]) => fixAt(place, time));
  const fixes = [waypoints[0]];
  for (const to of waypoints.slice(1)) {
    const from = fixes.at(-1);
    for (let time = from.at + 15 * SECOND; time < to.at; time += 15 * SECOND) {
      fixes.push({ ...placePartWay(from, to, (time - from.at) / (to.at - from.at)), at: time });
    }
    fixes.push(to);
  }
  return fixes;
};

export const later = (fixes, milliseconds) =>
  fixes.map((fix) => ({ ...fix, at: fix.at + milliseconds }));

export const onceAMinute = (fixes) => fixes.filter((fix) => fix.at % MINUTE === 0);

export const progressAfter = (fixes, route = LINE_L) =>
  fixes.reduce((progress, fix) => applyFix(progress, fix, route), NO_PROGRESS);
