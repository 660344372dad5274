import { callerOn, noonTrip, sendFixTo, setUpDatabase, startProcess } from './production.js';
import { addDaysTo } from '../../../domain/time.js';
import { inTransaction } from '../../../server/database/query.js';
import { cutDatabaseConnections, untilQueriesWaitForALock } from '../../support/database.js';
import { STOPS } from '../../support/lines.js';
import { countBy, inParallel } from '../../support/parallel.js';
import { newRider } from '../../support/people.js';
import { server } from '../../support/server.js';
import { connect, nextEvent, watching } from '../../support/sockets.js';
import { subscribedRider } from '../../support/subscriptions.js';
import { alertsOf } from '../../support/trips.js';

setUpDatabase();

const [A] = STOPS;

const startBoth = () => inParallel(2, () => startProcess());

const stopEach = (processes) => Promise.all(processes.map(({ stop }) => stop()));

test('jobs that two processes start together alert each rider once', async () => {
  const { line, date } = await noonTrip();
  const lapsed = await subscribedRider({ line, endAt: addDaysTo(date, -2) });
  const ending = await subscribedRider({ line, endAt: addDaysTo(date, 2) });

  const processes = await inTransaction(server.pool, async (db) => {
    await db.query('LOCK subscriptions');
    const started = await startBoth();
    await untilQueriesWaitForALock(2);
    return started;
  });
  // Stopping waits for the jobs.
  await stopEach(processes);

  expect(await alertsOf(lapsed, 'subscription_expired')).toHaveLength(1);
  expect(await alertsOf(ending, 'subscription_expiring')).toHaveLength(1);
});

describe('with two processes', () => {
  let first;
  let second;

  beforeAll(async () => {
    [first, second] = await startBoth();
  });

  afterAll(() => stopEach([first, second]));

  test('a rider on one follows a bus on the other', async () => {
    const trip = await noonTrip();
    const rider = await subscribedRider({ line: trip.line });
    const pushed = nextEvent(await watching(rider, trip.line, second), 'trip:changed');

    await sendFixTo(first, trip, A);

    expect((await pushed).trip).toMatchObject({ id: trip.id, busLat: A.lat });
  });

  test('a rider on one is alerted from the other', async () => {
    const rider = await subscribedRider();
    const { id: lineId, organization } = rider.line;
    const alert = nextEvent(await connect(rider, second), 'inbox:added');

    await callerOn(first, organization.admin).call('POST /notices', { lineId, text: 'Fog.' });

    expect((await alert).body).toBe('Fog.');
  });

  test('signing out on one closes the socket on the other', async () => {
    const rider = await newRider();
    const closed = nextEvent(await connect(rider, second), 'disconnect');

    await callerOn(first).call('POST /auth/logout', rider.session);

    expect(await closed).toBe('io server disconnect');
  });

  test('signing out on one voids the access token on the other', async () => {
    const rider = await newRider();
    await callerOn(second, rider).call('GET /account');

    await callerOn(first).call('POST /auth/logout', rider.session);

    expect((await callerOn(second, rider).attempt('GET /account')).status).toBe(401);
  });

  test('wrong passwords are judged ten times between them', async () => {
    const guess = { phone: (await newRider()).phone, password: 'a wrong guess' };

    const replies = await inParallel(20, (index) =>
      callerOn(index % 2 ? first : second).attempt('POST /auth/login', guess)
    );

    expect(countBy(replies, ({ status }) => status)).toEqual({ 401: 10, 429: 10 });
  });

  test('a rider goes live again untouched after both lose their database connections', async () => {
    const trip = await noonTrip();
    const socket = await watching(await subscribedRider({ line: trip.line }), trip.line, second);
    const pushed = nextEvent(socket, 'trip:changed');

    await Promise.all([nextEvent(socket, 'line:changed'), cutDatabaseConnections()]);
    await sendFixTo(first, trip, A);

    expect((await pushed).trip.busLat).toBe(A.lat);
  });
});
