import { MINUTE, SECOND } from '../../../domain/time.js';
import { at, clock } from '../../support/clock.js';
import { newLine, STOPS } from '../../support/lines.js';
import { restartServer, setUpServer } from '../../support/server.js';
import { attemptFix, drive, endTrip, liveTrip, runningTrip, sendFix } from '../../support/trips.js';

setUpServer();

const [A, B, C] = STOPS;

const passedStops = (trip) => trip.stops.map((stop) => stop.passed);

test('shows the bus at the stop that it has reached', async () => {
  const trip = await runningTrip();

  await drive(trip, { '07:00': A, '07:05': B });

  const live = await liveTrip(trip);
  expect(live).toMatchObject({ busLat: B.lat, busLng: B.lng, atStopId: trip.line.stops[1].id });
  expect(passedStops(live)).toEqual([true, true, false, false]);
});

test('gives no position or estimate before the first fix', async () => {
  const live = await liveTrip(await runningTrip());

  expect(live).toMatchObject({ status: 'running', busLat: null, busUpdatedAt: null });
  expect(live.stops.map((stop) => stop.expectedAt)).toEqual([null, null, null, null]);
});

test('shows a bus that drives 1 km east of its stops where it really is', async () => {
  const trip = await runningTrip();

  await drive(trip, { '07:00': A, '07:03': { lat: 30.005, lng: 31.2104 } });

  expect(await liveTrip(trip)).toMatchObject({ busLat: 30.005, busLng: 31.2104 });
});

test("dates a fix by the server's clock less its age, whatever the phone's clock says", async () => {
  const trip = await runningTrip();

  await drive(trip, { '07:08': { ...A, ageMs: 6 * MINUTE, at: at('08:02').getTime() } });

  expect((await liveTrip(trip)).busUpdatedAt).toBe(at('07:02').toISOString());
});

test('keeps the newer fix when an older one arrives after it', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:05': B });

  await sendFix(trip, { ...A, ageMs: 5 * MINUTE });

  expect((await liveTrip(trip)).busLat).toBe(B.lat);
});

test.each([
  ['a vague fix', { ...C, accuracy: 2000 }],
  ['a fix at (0, 0)', { lat: 0, lng: 0 }],
  ['a jump that no bus could make', C],
])('sets %s aside without refusing it', async (_, fix) => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });
  clock.advance(15 * SECOND);

  const reply = await attemptFix(trip, fix);

  expect(reply.status).toBe(204);
  expect((await liveTrip(trip)).busLat).toBe(A.lat);
});

test('follows the good fix after two bad ones, and passes no stop for them', async () => {
  const trip = await runningTrip();

  await drive(trip, {
    '07:00:00': A,
    '07:00:15': { ...C, accuracy: 2000 },
    '07:00:30': { lat: 0, lng: 0 },
    '07:00:45': { lat: 30.0018, lng: 31.2 },
  });

  const live = await liveTrip(trip);
  expect(live.busLat).toBe(30.0018);
  expect(passedStops(live)).toEqual([true, false, false, false]);
});

test('does not get stuck on a first fix that was far off', async () => {
  const trip = await runningTrip();
  await drive(trip, { '06:59': { lat: 31.2, lng: 29.9 } });

  await drive(trip, { '06:59:15': A, '06:59:30': A, '06:59:45': A, '07:00': A });

  expect((await liveTrip(trip)).busLat).toBe(A.lat);
});

test('reaches only the first visit of a gate where a loop starts and ends', async () => {
  const line = await newLine({ stops: [A, B, { ...A, scheduledOffsetMin: 10 }] });
  const trip = await runningTrip({ line });

  await drive(trip, { '07:00': A });

  expect(passedStops(await liveTrip(trip))).toEqual([true, false, false]);
});

test('ends on the newest of fifty fixes that arrive together', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });
  clock.set(at('07:10'));
  const fixes = Array.from({ length: 50 }, (_, index) => ({
    lat: C.lat - index * 0.0004,
    lng: C.lng,
    ageMs: index * 12 * SECOND,
  }));

  await Promise.all(fixes.toReversed().map((fix) => sendFix(trip, fix)));

  const live = await liveTrip(trip);
  expect(live.busLat).toBe(C.lat);
  expect(passedStops(live)).toEqual([true, true, true, false]);
});

test("keeps a loop's progress through a restart", async () => {
  const line = await newLine({ stops: [A, B, { ...A, scheduledOffsetMin: 10 }] });
  const trip = await runningTrip({ line });
  await drive(trip, { '07:00': A, '07:05': B });

  await restartServer();
  await drive(trip, { '07:10': A });

  expect(passedStops(await liveTrip(trip))).toEqual([true, true, true]);
});

test('serves no position after the end', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:05': B });

  await endTrip(trip);

  expect(await liveTrip(trip)).toMatchObject({
    status: 'ended',
    busLat: null,
    busLng: null,
    busUpdatedAt: null,
    heading: null,
    atStopId: null,
  });
});
