import * as fc from 'fast-check';

import { anyFixes, anyRoute, ascending, progressAtEachFix, SEEDED } from './anyTrip.js';

const onAnyTrip = (check) => {
  const checkTrip = (route, fixes) => check(progressAtEachFix(fixes, route), route);
  fc.assert(fc.property(anyRoute, anyFixes, checkTrip), SEEDED);
};

test('progress never goes back', () => {
  onAnyTrip((steps) => {
    const counts = steps.map((progress) => progress.reachedCount);

    expect(counts).toEqual(ascending(counts));
  });
});

test('progress never goes past the last stop', () => {
  onAnyTrip((steps, route) => {
    const overshot = steps.filter((progress) => progress.reachedCount > route.stops.length);

    expect(overshot).toEqual([]);
  });
});

test('the position never gets older', () => {
  onAnyTrip((steps) => {
    const times = steps.map((progress) => progress.position?.at ?? 0);

    expect(times).toEqual(ascending(times));
  });
});

test('progress loses nothing by being stored as JSON', () => {
  onAnyTrip((steps) => {
    expect(JSON.parse(JSON.stringify(steps))).toEqual(steps);
  });
});
