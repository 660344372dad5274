import { randomUUID } from 'node:crypto';

import { at, TODAY } from '../../support/clock.js';
import { newLine, STOPS } from '../../support/lines.js';
import { setUpServer } from '../../support/server.js';
import { nextEvent, watching } from '../../support/sockets.js';
import { subscribedRider } from '../../support/subscriptions.js';
import {
  alertsOf,
  drive,
  endTrip,
  liveTrip,
  newTrip,
  postNewTime,
  runningTrip,
} from '../../support/trips.js';

setUpServer();

const [A] = STOPS;

const post = (line, notice) =>
  line.organization.admin.attempt('POST /notices', {
    lineId: line.id,
    text: 'Use gate 2.',
    ...notice,
  });

test("sends an update to the line's riders", async () => {
  const rider = await subscribedRider();

  await post(rider.line);

  expect(await alertsOf(rider, 'notice')).toMatchObject([
    { body: 'Use gate 2.', data: { lineId: rider.line.id, tripId: null } },
  ]);
});

test('posts an update once when it is sent again', async () => {
  const rider = await subscribedRider();
  const id = randomUUID();

  const [first, second] = await Promise.all([post(rider.line, { id }), post(rider.line, { id })]);

  expect(second.body).toEqual(first.body);
  expect(await alertsOf(rider, 'notice')).toHaveLength(1);
});

test("does not answer with another organization's update of the same id", async () => {
  const id = randomUUID();
  await post(await newLine(), { id });

  expect((await post(await newLine(), { id })).status).toBe(404);
});

test('tells riders the old time and the new', async () => {
  const trip = await newTrip();
  const rider = await subscribedRider({ line: trip.line });

  await postNewTime(trip, '07:30');

  const [alert] = await alertsOf(rider, 'notice');
  expect(alert.body).toBe('The 07:00 trip now leaves at 07:30. Fog.');
});

test("moves a trip's timetable to its new time", async () => {
  const trip = await newTrip();

  await postNewTime(trip, '07:30');

  expect((await liveTrip(trip)).stops[1].scheduledAt).toBe(at('07:35').toISOString());
});

test('pushes later estimates for a waiting bus that is put off', async () => {
  const trip = await runningTrip();
  await drive(trip, { '06:55': A });
  const pushed = nextEvent(await watching(trip.supervisor, trip.line), 'trip:changed');

  await postNewTime(trip, '07:30');

  const { expectedAt } = (await pushed).trip.stops[1];
  expect(Date.parse(expectedAt)).toBeGreaterThan(at('07:30').getTime());
});

test('lets a running trip that is put off run for that much longer', async () => {
  const trip = await runningTrip();

  await postNewTime(trip, '08:00');

  const { items } = await trip.supervisor.call('GET /trips/today');
  expect(items[0].endsBy).toBe(at('10:00').toISOString());
});

test('keeps a morning trip on its day when it is put off to the evening', async () => {
  const trip = await newTrip();

  await postNewTime(trip, '22:00');

  expect(await liveTrip(trip)).toMatchObject({ date: TODAY, departAt: '22:00' });
});

test("refuses a new time that is another trip's, and tells nobody", async () => {
  const trip = await newTrip();
  await newTrip({ line: trip.line, departAt: '08:00' });
  const rider = await subscribedRider({ line: trip.line });

  const reply = await postNewTime(trip, '08:00');

  expect(reply.body.code).toBe('trip_exists');
  expect(await alertsOf(rider, 'notice')).toEqual([]);
});

test('refuses a new time for a trip that has ended', async () => {
  const trip = await runningTrip();
  await endTrip(trip);

  expect((await postNewTime(trip, '08:00')).body.code).toBe('trip_over');
});

test('refuses a trip of another line', async () => {
  const trip = await newTrip();

  expect((await post(await newLine(), { tripId: trip.id })).status).toBe(404);
});
