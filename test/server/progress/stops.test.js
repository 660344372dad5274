import {
  A,
  at,
  B,
  C,
  D,
  drive,
  east,
  fixAt,
  halfway,
  later,
  LINE_L,
  north,
  onceAMinute,
  progressAfter,
  routeThrough,
  south,
} from './lineL.js';

describe('along the line', () => {
  test('a stop is not reached from 100 m away', () => {
    const progress = progressAfter(drive({ '07:00': A, '07:05': south(B, 100) }));

    expect(progress).toMatchObject({ reachedCount: 1, atStop: false });
  });

  test('a stop is reached from 40 m away', () => {
    const progress = progressAfter(drive({ '07:00': A, '07:05': south(B, 40) }));

    expect(progress).toMatchObject({ reachedCount: 2, atStop: true });
  });

  test('a bus that turns back keeps the stops it has passed', () => {
    const progress = progressAfter(drive({ '07:00': A, '07:05': B, '07:10': A }));

    expect(progress).toMatchObject({ reachedCount: 2, atStop: false });
  });

  test('a stop left out on a detour is passed once the next is reached', () => {
    const route = routeThrough(A, B, east(B, 3000), C, D);

    const progress = progressAfter(drive({ '07:00': A, '07:05': B, '07:07': C }), route);

    expect(progress.reachedCount).toBe(4);
  });

  test('several stops left out are passed when the bus rejoins the line', () => {
    const route = routeThrough(A, east(A, 3000), east(B, 3000), C, D);

    const progress = progressAfter(drive({ '07:00': A, '07:12': halfway(C, D) }), route);

    expect(progress.reachedCount).toBe(4);
  });

  test('a stop pinned 120 m off the road is passed soon after the bus goes by', () => {
    const route = routeThrough(A, east(B, 120), C);

    const progress = progressAfter(drive({ '07:00': A, '07:06': north(B, 300) }), route);

    expect(progress.reachedCount).toBe(2);
  });

  test('a bus 1 km beside its stops passes those that it has left behind', () => {
    const progress = progressAfter(drive({ '07:00': east(A, 1000), '07:10': east(C, 1000) }));

    expect(progress.reachedCount).toBe(2);
  });

  test('a trip that crosses midnight passes every stop', () => {
    const route = { ...LINE_L, departsAt: at('23:55') };
    const fixes = later(drive({ '07:00': A, '07:15': D }), at('23:55') - at('07:00'));

    expect(progressAfter(fixes, route).reachedCount).toBe(4);
  });
});

describe('with few fixes', () => {
  test('stops driven through in a gap in the signal are passed at the next fix', () => {
    const progress = progressAfter([fixAt(A, '07:00'), fixAt(halfway(C, D), '07:12')]);

    expect(progress.reachedCount).toBe(3);
  });

  test('a gap in the signal passes no stop that is still ahead', () => {
    const progress = progressAfter([fixAt(A, '07:00'), fixAt(south(B, 200), '07:20')]);

    expect(progress.reachedCount).toBe(1);
  });

  test('a highway stop on a bend is passed between two fixes a minute apart', () => {
    const bend = north(A, 20_000);
    const end = east(bend, 20_000);
    const fixes = drive({ '07:00': A, '07:12:30': bend, '07:13': east(bend, 800) });

    const progress = progressAfter(onceAMinute(fixes), routeThrough(A, bend, end));

    expect(progress.reachedCount).toBe(2);
  });
});

describe('on a loop', () => {
  const loop = routeThrough(A, B, east(B, 1000), A);

  test('a first fix at the gate reaches only the first visit', () => {
    expect(progressAfter([fixAt(A, '07:00')], loop).reachedCount).toBe(1);
  });

  test('a long wait at the gate does not end the trip', () => {
    expect(progressAfter(drive({ '07:00': A, '07:30': A }), loop).reachedCount).toBe(1);
  });

  test('coming round to the gate reaches the last visit', () => {
    const fixes = drive({ '07:00': A, '07:05': B, '07:10': east(B, 1000), '07:15': A });

    expect(progressAfter(fixes, loop).reachedCount).toBe(4);
  });

  test('a late bus that comes to the gate along the last leg is at the start', () => {
    const fixes = drive({ '07:10': halfway(east(B, 1000), A), '07:12': A });

    expect(progressAfter(fixes, loop).reachedCount).toBe(1);
  });

  test('a slow first lap of two is not taken for the second', () => {
    const twoLaps = routeThrough(A, B, east(B, 1000), A, B, east(B, 1000), A);
    const fixes = drive({ '07:00': A, '07:20': B, '07:40': east(B, 500) });

    expect(progressAfter(fixes, twoLaps).reachedCount).toBe(2);
  });
});

describe('on a road used out and back', () => {
  const acrossFromB = east(B, 20);
  const outAndBack = routeThrough(A, C, acrossFromB, east(A, 20));

  test('a stop across the road is not reached on the way out, however late the bus', () => {
    const fixes = drive({ '07:00': A, '07:30': halfway(B, C) });

    expect(progressAfter(fixes, outAndBack).reachedCount).toBe(1);
  });

  test('that stop is reached on the way back', () => {
    const fixes = drive({ '07:00': A, '07:05': C, '07:10': acrossFromB });

    expect(progressAfter(fixes, outAndBack).reachedCount).toBe(3);
  });

  test('a gap in the signal on the way out does not reach it', () => {
    const fixes = [fixAt(A, '07:00'), fixAt(C, '07:05')];

    expect(progressAfter(fixes, outAndBack).reachedCount).toBe(2);
  });

  test('a bus that turns just short of the far stop has passed it', () => {
    const fixes = drive({ '07:00': A, '07:05': south(C, 120), '07:07': halfway(B, C) });

    expect(progressAfter(fixes, outAndBack).reachedCount).toBe(2);
  });

  test('doubling back for a U-turn is not taken for the way home', () => {
    const route = routeThrough(A, B, C, acrossFromB, east(A, 20));
    const fixes = drive({ '07:00': A, '07:05': B, '07:06:30': south(B, 400) });

    expect(progressAfter(fixes, route).reachedCount).toBe(2);
  });

  test('coming by the same stop again after a U-turn is not taken for the way home', () => {
    const route = routeThrough(A, B, C, acrossFromB, east(A, 20));
    const fixes = drive({ '07:00': A, '07:05': B, '07:06': south(B, 400), '07:08': north(B, 400) });

    expect(progressAfter(fixes, route).reachedCount).toBe(2);
  });
});
