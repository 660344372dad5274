import { summariseTrip } from '../../../server/tracking/arrivals/summariseTrip.js';
import { A, B, C, D, drive, halfway, LINE_L, north, south } from '../progress/lineL.js';

const legsTaughtBy = (trail) => summariseTrip(LINE_L, trail).legs.map(({ from, to }) => [from, to]);

test('a trip with no fixes teaches nothing', () => {
  expect(summariseTrip(LINE_L, [])).toBeNull();
});

test('a trip that never left the first stop teaches nothing', () => {
  expect(summariseTrip(LINE_L, drive({ '07:00': A, '07:20': A }))).toBeNull();
});

test('a trip ended early teaches the legs that it finished', () => {
  expect(legsTaughtBy(drive({ '07:00': A, '07:08': halfway(B, C) }))).toEqual([[A, B]]);
});

test('a trip started mid-route teaches the legs that it drove whole', () => {
  expect(legsTaughtBy(drive({ '07:08': halfway(B, C), '07:15': D }))).toEqual([[C, D]]);
});

test('a stop passed in a gap in the signal teaches neither of its legs', () => {
  const before = drive({ '07:00': A, '07:02': halfway(A, B) });
  const after = drive({ '07:08': halfway(B, C), '07:15': D });

  expect(legsTaughtBy([...before, ...after])).toEqual([[C, D]]);
});

test('a gap in the signal between two stops still teaches that leg', () => {
  const before = drive({ '07:00': A, '07:01': north(A, 200) });
  const after = drive({ '07:05': south(B, 200), '07:06': B });

  expect(legsTaughtBy([...before, ...after])).toEqual([[A, B]]);
});

test('a summary stays small however long the trip took', () => {
  const summary = summariseTrip(LINE_L, drive({ '07:00': A, '15:00': D }));

  expect(JSON.stringify(summary).length).toBeLessThan(1500);
});
