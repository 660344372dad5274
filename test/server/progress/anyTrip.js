import * as fc from 'fast-check';

import { A, at, east, north } from './lineL.js';
import { MINUTE, SECOND } from '../../../domain/time.js';
import { applyFix, NO_PROGRESS } from '../../../server/tracking/progress/applyFix.js';

export const SEEDED = { seed: 20270207, numRuns: 200 };

// A coarse grid makes loops, shared roads and fixes right at a stop common.
const anyBlockM = fc.integer({ min: 0, max: 3 }).map((blocks) => blocks * 300);
const anyPlace = fc.tuple(anyBlockM, anyBlockM).map(([up, across]) => east(north(A, up), across));
const anyWildPlace = fc.constantFrom({ lat: 0, lng: 0 }, { lat: -90, lng: 180 }, north(A, 50_000));

export const anyRoute = fc
  .array(fc.tuple(anyPlace, fc.integer({ min: 0, max: 20 })), { maxLength: 8 })
  .map((stops) => ({
    departsAt: at('07:00'),
    stops: stops.map(([place, scheduledOffsetMin], id) => ({ id, ...place, scheduledOffsetMin })),
  }));

const anyReport = fc.record({
  place: fc.oneof({ arbitrary: anyPlace, weight: 12 }, { arbitrary: anyWildPlace, weight: 1 }),
  accuracy: fc.constantFrom(undefined, 5, 10, 30, 2000),
  secondsLater: fc.integer({ min: -20, max: 160 }),
});

export const anyFixes = fc.array(anyReport, { maxLength: 40, size: 'max' }).map((reports) => {
  let time = at('07:00') - 3 * MINUTE;
  return reports.map(({ place, accuracy, secondsLater }) => {
    time += secondsLater * SECOND;
    return { ...place, accuracy, at: time };
  });
});

export const progressAtEachFix = (fixes, route) => {
  let progress = NO_PROGRESS;
  return fixes.map((fix) => {
    progress = applyFix(progress, fix, route);
    return progress;
  });
};

export const ascending = (numbers) => numbers.toSorted((first, second) => first - second);
