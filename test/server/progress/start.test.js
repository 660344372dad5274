import {
  A,
  B,
  C,
  D,
  drive,
  east,
  fixAt,
  halfway,
  north,
  progressAfter,
  routeThrough,
} from './lineL.js';

describe('a trip started mid-route', () => {
  test('at a stop has passed the stops up to it', () => {
    const progress = progressAfter([fixAt(C, '07:10')]);

    expect(progress).toMatchObject({ reachedCount: 3, atStop: true });
  });

  test('between stops has passed those behind it once it drives on', () => {
    const progress = progressAfter(drive({ '07:07': north(B, 400), '07:07:30': north(B, 600) }));

    expect(progress.reachedCount).toBe(2);
  });

  test('on the homeward half of a loop is not taken to be coming to the start', () => {
    const loop = routeThrough(A, C, east(C, 1000), east(A, 1000), A);
    const fixes = drive({ '07:12': east(B, 1000), '07:13': east(halfway(A, B), 1000) });

    expect(progressAfter(fixes, loop).reachedCount).toBe(3);
  });
});

describe('a bus that has yet to start', () => {
  test('passes no stop on its way from the depot', () => {
    const progress = progressAfter(drive({ '06:40': D, '06:55': halfway(A, B) }));

    expect(progress.reachedCount).toBe(0);
  });

  test("passes no stop before departure even if it drives the line's own way", () => {
    const progress = progressAfter(drive({ '06:30': B, '06:35': C, '06:40': D }));

    expect(progress.reachedCount).toBe(0);
  });

  test('reaches only the first stop when it comes late from the depot', () => {
    const progress = progressAfter(drive({ '07:10': halfway(C, D), '07:20': A }));

    expect(progress).toMatchObject({ reachedCount: 1, atStop: true });
  });

  test('is not finished because it is parked at the last stop', () => {
    const progress = progressAfter(drive({ '07:20': D, '07:25': D }));

    expect(progress.reachedCount).toBe(0);
  });

  test('is not put at a stop that it had no time to reach by a wrong first fix', () => {
    const progress = progressAfter([fixAt(C, '07:00'), ...drive({ '07:00:15': A, '07:01': A })]);

    expect(progress).toMatchObject({ position: A, reachedCount: 1 });
  });

  test('passes the first stop when it sets off from across the yard', () => {
    const yard = east(A, 120);
    const fixes = drive({ '06:40': D, '06:55': yard, '07:00': yard, '07:02': north(A, 400) });

    expect(progressAfter(fixes).reachedCount).toBe(1);
  });
});
