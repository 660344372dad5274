import { createCaller } from '../../../dev/createCaller.js';
import { SECOND } from '../../../domain/time.js';
import { userRoom } from '../../../server/sockets/rooms.js';
import { at, clock } from '../../support/clock.js';
import { cutDatabaseConnections } from '../../support/database.js';
import { STOPS } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { newRider } from '../../support/people.js';
import { serveDatabase, server, setUpServer } from '../../support/server.js';
import { connect, nextEvent, watching } from '../../support/sockets.js';
import { drive, liveTrip, runningTrip } from '../../support/trips.js';

setUpServer();

const [A, , C] = STOPS;

let other;

beforeEach(async () => {
  other = await serveDatabase(server.databaseUrl);
});

afterEach(() => other.stop());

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

test('closes a socket whose session ended unheard, while the database was cut off', async () => {
  const { line, supervisor } = await runningTrip();
  const closed = nextEvent(await watching(supervisor, line, other), 'disconnect');
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [supervisor.id]);

  await cutDatabaseConnections();

  expect(await closed).toBe('io server disconnect');
});
