import { SECOND } from '../../../domain/time.js';
import { at, clock } from '../../support/clock.js';
import { newLine, STOPS } from '../../support/lines.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import { drive, liveLine, liveTrip, newTrip, runningTrip } from '../../support/trips.js';

setUpServer();

const [A, B] = STOPS;
const BETWEEN_B_AND_C = { lat: 30.015, lng: 31.2 };
const ABOUT = 90 * SECOND;

const distanceFrom = (time, instant) => Math.abs(Date.parse(instant) - at(time));

test('gives only the timetable of a trip that nobody has started', async () => {
  const trip = await newTrip();
  clock.set(at('07:06'));

  const live = await liveTrip(trip);

  expect(live).toMatchObject({ status: 'scheduled', busLat: null });
  expect(live.stops[1]).toEqual({
    stopId: trip.line.stops[1].id,
    passed: false,
    scheduledAt: at('07:05').toISOString(),
    expectedAt: null,
  });
});

test("gives a late bus's estimate first, then the next trip's timetable", async () => {
  const trip = await runningTrip();
  await newTrip({ line: trip.line, departAt: '08:00' });
  await drive(trip, { '07:25': B });

  const [late, next] = (await liveLine(trip.line)).trips.map(({ stops }) => stops[2]);

  expect(distanceFrom('07:30', late.expectedAt)).toBeLessThanOrEqual(ABOUT);
  expect(next).toMatchObject({ scheduledAt: at('08:10').toISOString(), expectedAt: null });
});

test('does not expect a bus that waits at its first stop to leave early', async () => {
  const trip = await runningTrip();

  await drive(trip, { '06:45': A });

  const { stops } = await liveTrip(trip);
  expect(distanceFrom('07:05', stops[1].expectedAt)).toBeLessThanOrEqual(ABOUT);
});

test('lets the estimate of a standing bus slip with the clock', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:05': B, '07:08': BETWEEN_B_AND_C });

  await drive(trip, { '07:13': BETWEEN_B_AND_C, '07:18': BETWEEN_B_AND_C });

  const { stops } = await liveTrip(trip);
  expect(Date.parse(stops[2].expectedAt)).toBeGreaterThan(at('07:19').getTime());
});

test('gives no estimate in the past long after the last fix', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:05': B });

  clock.set(at('07:30'));

  const { stops } = await liveTrip(trip);
  expect(Date.parse(stops[2].expectedAt)).toBeGreaterThanOrEqual(at('07:30').getTime());
});

test('shows both buses of a line', async () => {
  const first = await runningTrip();
  const second = await runningTrip({ line: first.line, departAt: '07:05' });

  await drive(first, { '07:05': B });
  await drive(second, { '07:05': A });

  const { trips } = await liveLine(first.line);
  expect(trips.map((trip) => trip.busLat)).toEqual([B.lat, A.lat]);
});

test('gives as the next trip the first on a later day that is not cancelled', async () => {
  const line = await newLine();
  const cancelled = await newTrip({ line, date: '2027-02-08' });
  await newTrip({ line, date: '2027-02-10' });
  await newTrip({ line, date: '2027-02-09' });
  await line.organization.admin.call(`POST /trips/${cancelled.id}/cancel`, { reason: 'Holiday' });

  expect(await liveLine(line)).toMatchObject({ trips: [], nextTrip: { date: '2027-02-09' } });
});

test('lets a rider with no subscription follow a line', async () => {
  const line = await newLine();
  const rider = await newRider({ organization: line.organization });

  const live = await rider.call(`GET /lines/${line.id}/live`);

  expect(live).toEqual({ serverTime: clock.now().toISOString(), trips: [], nextTrip: null });
});
