import { createCaller } from '../../../dev/createCaller.js';
import { queryServer } from '../../../dev/databases.js';
import { SECOND } from '../../../domain/time.js';
import { userRoom } from '../../../server/sockets/rooms.js';
import { at, clock } from '../../support/clock.js';
import { STOPS } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { newRider } from '../../support/people.js';
import { serveDatabase, server, setUpServer } from '../../support/server.js';
import { signOut } from '../../support/signIn.js';
import { connect, nextEvent, watching } from '../../support/sockets.js';
import { subscribedRider } from '../../support/subscriptions.js';
import { drive, liveTrip, runningTrip, sendFix } from '../../support/trips.js';

setUpServer();

const [A, , C] = STOPS;

let other;

beforeEach(async () => {
  other = await serveDatabase(server.databaseUrl);
});

afterEach(() => other.stop());

const cutDatabaseConnections = () =>
  queryServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    new URL(server.databaseUrl).pathname.slice(1),
  ]);

test('lets a rider on one server follow a bus on the other', async () => {
  const trip = await runningTrip();
  const pushed = nextEvent(await watching(trip.supervisor, trip.line, other), 'trip:changed');

  await sendFix(trip, A);

  expect((await pushed).trip).toEqual(await liveTrip(trip));
});

test('alerts a rider on the other server', async () => {
  const rider = await subscribedRider();
  const alert = nextEvent(await connect(rider, other), 'inbox:added');

  await runningTrip({ line: rider.line });

  expect((await alert).kind).toBe('trip_started');
});

test('closes the socket of a session that was ended on the other server', async () => {
  const rider = await newRider();
  const closed = nextEvent(await connect(rider, other), 'disconnect');

  await signOut(rider.session);

  expect(await closed).toBe('io server disconnect');
});

test("passes on a message of every size around NOTIFY's limit", async () => {
  const rider = await newRider();
  const socket = await connect(rider, other);

  for (let length = 7700; length <= 8000; length++) {
    const received = nextEvent(socket, 'inbox:added');
    server.services.io.to(userRoom(rider.id)).emit('inbox:added', 'x'.repeat(length));
    expect(await received).toHaveLength(length);
  }
});

test('ends on the newest fix when both servers take fixes together', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });
  clock.set(at('07:10'));
  const phones = [server, other].map(({ url }) => createCaller(url, trip.sharingToken));
  const send = (index) =>
    phones[index % 2].call(`PUT /trips/${trip.id}/position`, {
      lat: C.lat - (19 - index) * 0.001,
      lng: C.lng,
      ageMs: (19 - index) * 30 * SECOND,
    });

  await inParallel(20, send);

  expect(await liveTrip(trip)).toMatchObject({ busLat: C.lat, atStopId: trip.line.stops[2].id });
});

describe('after the database connections are cut', () => {
  test('a rider on the other server goes live again untouched', async () => {
    const trip = await runningTrip();
    const socket = await watching(trip.supervisor, trip.line, other);
    const pushed = nextEvent(socket, 'trip:changed');

    await Promise.all([nextEvent(socket, 'line:changed'), cutDatabaseConnections()]);
    await sendFix(trip, A);

    expect((await pushed).trip.busLat).toBe(A.lat);
  });

  test('a socket whose session ended unheard is closed', async () => {
    const { line, supervisor } = await runningTrip();
    const closed = nextEvent(await watching(supervisor, line, other), 'disconnect');
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [supervisor.id]);

    await cutDatabaseConnections();

    expect(await closed).toBe('io server disconnect');
  });
});
