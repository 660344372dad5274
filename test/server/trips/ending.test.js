import { DAY } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { STOPS } from '../../support/lines.js';
import { runJobs, server, setUpServer } from '../../support/server.js';
import { pushesDuring, watching } from '../../support/sockets.js';
import { subscribedRider } from '../../support/subscriptions.js';
import {
  alertsOf,
  attemptFix,
  drive,
  endTrip,
  liveTrip,
  newTrip,
  runningTrip,
} from '../../support/trips.js';

setUpServer();

const [A, B, C, D] = STOPS;

const attempt = (action, { id, line }) =>
  line.organization.admin.attempt(`POST /trips/${id}/${action}`, { reason: 'The bus broke down.' });

const finishedTrip = async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:01': B, '07:02': C, '07:03': D });
  await endTrip(trip);
  return trip;
};

const keptOf = async (trip) => {
  const { rows } = await server.pool.query(
    `SELECT progress,
       (SELECT count(*) FROM trip_fixes WHERE trip_id = $1) AS fixes,
       (SELECT count(*) FROM trip_summaries WHERE trip_id = $1) AS summaries
     FROM trips WHERE id = $1`,
    [trip.id]
  );
  return rows[0];
};

test('answers the same when a trip is ended twice', async () => {
  const trip = await runningTrip();

  const [first, second] = await Promise.all([endTrip(trip), endTrip(trip)]);

  expect(first.status).toBe('ended');
  expect(second).toEqual(first);
});

test('refuses to end a trip that has not started', async () => {
  expect((await attempt('end', await newTrip())).body.code).toBe('trip_not_started');
});

test('refuses to cancel a trip that has ended', async () => {
  expect((await attempt('cancel', await finishedTrip())).body.code).toBe('trip_over');
});

test('tells a rider once why a trip is cancelled', async () => {
  const trip = await newTrip();
  const rider = await subscribedRider({ line: trip.line });

  await attempt('cancel', trip);
  await attempt('cancel', trip);

  expect(await alertsOf(rider, 'trip_cancelled')).toMatchObject([
    { body: 'The 07:00 trip is cancelled. The bus broke down.' },
  ]);
});

test("names a later trip's day in the rider's language", async () => {
  const trip = await newTrip({ date: '2027-02-09' });
  const rider = await subscribedRider({ line: trip.line, locale: 'ar' });

  await attempt('cancel', trip);

  const [alert] = await alertsOf(rider, 'trip_cancelled');
  expect(alert.body).toContain('أُلغيت رحلة الساعة 07:00 يوم الثلاثاء، 9 فبراير.');
});

test('serves no position of a running trip that is cancelled', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });

  await attempt('cancel', trip);

  expect(await liveTrip(trip)).toMatchObject({ status: 'cancelled', busLat: null });
});

test('serves no position of a forgotten trip, even before the job has run', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });

  clock.set(new Date(trip.endsBy));

  expect(await liveTrip(trip)).toMatchObject({ status: 'ended', busLat: null });
});

test('takes no position for a forgotten trip', async () => {
  const trip = await runningTrip();

  clock.set(new Date(trip.endsBy));

  expect((await attemptFix(trip, A)).body.code).toBe('trip_over');
});

test("pushes a forgotten trip's end once when two jobs run together", async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:01': B, '07:02': C });
  const socket = await watching(trip.supervisor, trip.line);
  clock.set(new Date(trip.endsBy));

  const pushes = await pushesDuring(socket, () => Promise.all([runJobs(), runJobs()]));

  expect(pushes.map((push) => push.trip.status)).toEqual(['ended']);
});

test('still has a trail and what it taught after 29 days', async () => {
  const trip = await finishedTrip();
  clock.advance(29 * DAY);

  await runJobs();

  expect(await keptOf(trip)).toMatchObject({ fixes: 4, summaries: 1 });
});

test("keeps none of a trip's positions after 30 days", async () => {
  const trip = await finishedTrip();
  clock.advance(30 * DAY);

  await runJobs();

  expect(await keptOf(trip)).toEqual({ fixes: 0, summaries: 0, progress: { reachedCount: 4 } });
});
