import { expectedAfter, forecast, pastTrip, pastTrips } from './forecast.js';
import { HOUR, MINUTE, SECOND } from '../../../domain/time.js';
import { HISTORY_TRIPS, learnRoad } from '../../../server/tracking/arrivals/learnRoad.js';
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
  LINE_L,
  north,
  routeThrough,
} from '../progress/lineL.js';

// Twice as slow as the timetable. Leaning early, that reads 07:09, 07:19 and 07:29.
const SLOW = { '07:00': A, '07:10': B, '07:20': C, '07:30': D };
const FREAK = { '07:00': A, '07:50': B, '07:52': C, '08:40': D };
const WAITING = [fixAt(A, '07:00')];

describe('a line with history', () => {
  test('expects the times that earlier trips took', () => {
    const times = forecast(WAITING, { history: pastTrips(3, SLOW) });

    expect(times).toEqual([null, '07:09', '07:19', '07:29']);
  });

  test('errs early, by a minute at most', () => {
    const atLastStop = expectedAfter(WAITING, { history: pastTrips(3, SLOW) }).at(-1);

    expect(at('07:30') - atLastStop).toBeGreaterThanOrEqual(30 * SECOND);
    expect(at('07:30') - atLastStop).toBeLessThanOrEqual(MINUTE);
  });

  test('knows which part of a leg is the slow one', () => {
    const quickHalf = { '07:00': A, '07:01': halfway(A, B) };
    const history = pastTrips(3, { ...quickHalf, '07:10': north(A, 800), '07:11': B });

    expect(forecast(drive(quickHalf), { history })[1]).toBe('07:10');
  });

  test('counts down a usual long wait at a stop', () => {
    const history = pastTrips(3, { '07:00': A, '07:05': B, '07:15': B, '07:18': C });

    const times = forecast(drive({ '07:00': A, '07:05': B, '07:13': B }), { history });

    expect(times[2]).toBe('07:18');
  });

  test('gives a bus on a detour time to get back to the road', () => {
    const fixes = drive({ '07:00': A, '07:10': east(B, 3000) });

    expect(forecast(fixes, { history: pastTrips(3, SLOW) })[1]).toBe('07:13');
  });

  test('prefers trips at the same time of day to more recent ones', () => {
    const evenings = pastTrips(20, { '07:00': A, '07:15': D }, { ago: 10 * HOUR });

    const times = forecast(WAITING, { history: [...evenings, ...pastTrips(8, SLOW)] });

    expect(times[1]).toBe('07:08');
  });

  test('does not expect an early departure because earlier trips left early', () => {
    const history = pastTrips(3, { '06:50': A, '06:52': B });

    expect(forecast([fixAt(A, '06:45')], { history })[1]).toBe('07:02');
  });

  test('does not count the wait before departure as driving', () => {
    const history = pastTrips(3, { '06:30': A, ...SLOW });

    expect(forecast(WAITING, { history })[1]).toBe('07:09');
  });

  test('keeps no more in memory as the line ages', () => {
    const young = learnRoad(LINE_L, pastTrips(HISTORY_TRIPS, SLOW));
    const old = learnRoad(LINE_L, pastTrips(HISTORY_TRIPS * 10, SLOW));

    expect(old).toEqual(young);
  });
});

describe('history is not poisoned', () => {
  const DETOUR = { '07:00': A, '07:10': east(A, 2000), '07:25': B, '07:35': C, '07:45': D };

  test('by a freak first trip', () => {
    const times = forecast(WAITING, { history: [pastTrip(FREAK)] });

    expect(times).toEqual([null, '07:05', '07:10', '07:15']);
  });

  test('by one freak trip among three', () => {
    const times = forecast(WAITING, { history: [pastTrip(FREAK), ...pastTrips(2, SLOW)] });

    expect(times).toEqual([null, '07:09', '07:19', '07:29']);
  });

  test("by yesterday's detour", () => {
    const history = [pastTrip(DETOUR), ...pastTrips(3, SLOW)];

    const times = forecast(drive({ '07:00': A, '07:05': halfway(A, B) }), { history });

    expect(times).toEqual([null, '07:09', '07:19', '07:29']);
  });
});

describe('after the stops are edited', () => {
  const history = pastTrips(3, SLOW);

  test('the legs around a new stop follow the timetable, and the rest stay learned', () => {
    const route = routeThrough(A, B, east(B, 2000), C, D);

    expect(forecast(WAITING, { route, history })).toEqual([
      null,
      '07:09',
      '07:14',
      '07:19',
      '07:29',
    ]);
  });

  test('the leg across a removed stop follows the timetable', () => {
    const route = routeThrough(A, B, D);

    expect(forecast(WAITING, { route, history })).toEqual([null, '07:09', '07:14']);
  });

  test('a pin nudged by 20 m keeps its history', () => {
    const route = routeThrough(A, east(B, 20), C, D);

    expect(forecast(WAITING, { route, history })).toEqual([null, '07:09', '07:19', '07:29']);
  });

  test('a line turned round starts again from the timetable', () => {
    const route = routeThrough(D, C, B, A);

    const times = forecast([fixAt(D, '07:00')], { route, history });

    expect(times).toEqual([null, '07:05', '07:10', '07:15']);
  });
});
