import * as fc from 'fast-check';

import { MINUTE } from '../../../domain/time.js';
import { estimateArrivals } from '../../../server/tracking/arrivals/estimateArrivals.js';
import { learnRoad } from '../../../server/tracking/arrivals/learnRoad.js';
import { summariseTrip } from '../../../server/tracking/arrivals/summariseTrip.js';
import { anyFixes, anyRoute, ascending, progressAtEachFix, SEEDED } from '../progress/anyTrip.js';

const anyTrip = fc.record({
  route: anyRoute,
  earlierTrails: fc.array(anyFixes, { maxLength: 12, size: 'max' }),
  fixes: anyFixes,
  fixAge: fc.integer({ min: 0, max: 10 * MINUTE }),
});

const estimatesAtEachFix = ({ route, earlierTrails, fixes, fixAge }) => {
  const summaries = earlierTrails.map((trail) => summariseTrip(route, trail)).filter(Boolean);
  const road = learnRoad(route, summaries);
  const located = progressAtEachFix(fixes, route).filter((progress) => progress.position);
  return located.map((progress) => {
    const now = progress.position.at + fixAge;
    const expected = estimateArrivals({ route, progress, road, now });
    return { route, progress, now, expected, ahead: expected.slice(progress.reachedCount) };
  });
};

const expectAtEveryFix = (holds) => {
  const checkTrip = (trip) => {
    expect(estimatesAtEachFix(trip).filter((moment) => !holds(moment))).toEqual([]);
  };
  fc.assert(fc.property(anyTrip, checkTrip), SEEDED);
};

test('an estimate is never in the past', () => {
  expectAtEveryFix(({ ahead, now }) => ahead.every((time) => time >= now));
});

test('estimates are never out of order', () => {
  expectAtEveryFix(({ ahead }) => ascending(ahead).every((time, index) => time === ahead[index]));
});

test('exactly the stops ahead have an estimate', () => {
  expectAtEveryFix(({ expected, progress }) =>
    expected.every((time, index) =>
      index < progress.reachedCount ? time === null : Number.isInteger(time)
    )
  );
});

test('a bus that has not left the first stop is expected nowhere before its departure', () => {
  expectAtEveryFix(({ ahead, progress, route }) => {
    const isWaiting =
      progress.reachedCount === 0 || (progress.reachedCount === 1 && progress.atStop);
    return !isWaiting || ahead.every((time) => time >= route.departsAt);
  });
});
