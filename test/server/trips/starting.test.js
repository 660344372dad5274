import { at } from '../../support/clock.js';
import { newLine, newSupervisor, STOPS } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { setUpServer } from '../../support/server.js';
import { subscribedRider, unpaidRider } from '../../support/subscriptions.js';
import {
  alertsOf,
  drive,
  endTrip,
  liveTrip,
  newTrip,
  runningTrip,
  startTrip,
} from '../../support/trips.js';

setUpServer();

const [A, B] = STOPS;

const attemptStart = ({ id, line }) => line.organization.admin.attempt(`POST /trips/${id}/start`);

test("lists today's trips of the supervisor's own lines, in order", async () => {
  const line = await newLine();
  const supervisor = await newSupervisor({ line });
  await newTrip({ line, departAt: '15:00' });
  await newTrip({ line, departAt: '07:00' });
  await newTrip({ line, date: '2027-02-08' });
  await newTrip({ line: await newLine({ organization: line.organization }) });

  const { items } = await supervisor.call('GET /trips/today');

  expect(items.map((trip) => trip.departAt)).toEqual(['07:00', '15:00']);
});

test("lists for an admin the trips of all the organization's lines, and no others", async () => {
  const { line } = await newTrip();
  await newTrip({ line: await newLine({ organization: line.organization, name: 'Maadi' }) });
  await newTrip();

  const { items } = await line.organization.admin.call('GET /trips/today');

  expect(items.map((trip) => trip.line.name)).toEqual(['Nasr City', 'Maadi']);
});

test('says who shares a started trip and when it ends itself', async () => {
  const trip = await runningTrip();

  expect(trip).toMatchObject({
    status: 'running',
    sharedBy: { id: trip.supervisor.id, name: 'Karim Fathy' },
    endsBy: at('09:00').toISOString(),
  });
});

test('alerts a rider once, however often the trip is started', async () => {
  const trip = await newTrip();
  const rider = await subscribedRider({ line: trip.line });

  await inParallel(50, () => startTrip(trip, trip.line.organization.admin));

  expect(await alertsOf(rider, 'trip_started')).toMatchObject([
    { body: 'The 07:00 trip has started.', expiresAt: at('07:10').toISOString() },
  ]);
});

test('does not alert a rider who has not paid', async () => {
  const rider = await unpaidRider();

  await runningTrip({ line: rider.line });

  expect(await alertsOf(rider, 'trip_started')).toEqual([]);
});

test('does not alert a rider whose subscription ended yesterday', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-06' });

  await runningTrip({ line: rider.line });

  expect(await alertsOf(rider, 'trip_started')).toEqual([]);
});

test("refuses to start tomorrow's trip", async () => {
  const trip = await newTrip({ date: '2027-02-08' });

  expect((await attemptStart(trip)).body.code).toBe('trip_not_today');
});

test('refuses to start a trip on a line with one stop', async () => {
  const trip = await newTrip({ line: await newLine({ stops: [A] }) });

  expect((await attemptStart(trip)).body.code).toBe('line_has_no_stops');
});

test('refuses to start a trip that has ended', async () => {
  const trip = await runningTrip();
  await endTrip(trip);

  expect((await attemptStart(trip)).body.code).toBe('trip_over');
});

test("keeps a running trip's stops when the line's are reordered", async () => {
  const trip = await runningTrip();
  const { id, organization, stops } = trip.line;
  const stopIds = stops.map((stop) => stop.id);
  await organization.admin.call(`PUT /admin/lines/${id}/stop-order`, {
    stopIds: stopIds.toReversed(),
  });

  await drive(trip, { '07:00': A, '07:05': B });

  const passed = (await liveTrip(trip)).stops.filter((stop) => stop.passed);
  expect(passed.map((stop) => stop.stopId)).toEqual(stopIds.slice(0, 2));
});
