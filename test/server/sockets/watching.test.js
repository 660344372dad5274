import { MINUTE } from '../../../domain/time.js';
import { inTransaction } from '../../../server/database/query.js';
import { at, clock } from '../../support/clock.js';
import { untilQueriesWaitForALock } from '../../support/database.js';
import { newLine, newSupervisor, STOPS } from '../../support/lines.js';
import { newRider } from '../../support/people.js';
import { server, setUpServer } from '../../support/server.js';
import { connect, nextEvent, pushesDuring, watching } from '../../support/sockets.js';
import {
  drive,
  endTrip,
  liveLine,
  liveTrip,
  newTrip,
  runningTrip,
  sendFix,
  startTrip,
} from '../../support/trips.js';

setUpServer();

afterEach(() => jest.restoreAllMocks());

const [A, B] = STOPS;

const watcherOf = async (line) =>
  watching(await newRider({ organization: line.organization }), line);

test('answers a watch with the live line', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A });
  const socket = await connect(await newRider({ organization: trip.line.organization }));

  const reply = await socket.emitWithAck('line:watch', trip.line.id);

  expect(reply).toEqual(await liveLine(trip.line));
});

test('pushes the live trip once for a fix', async () => {
  const trip = await runningTrip();
  const socket = await watcherOf(trip.line);

  const pushes = await pushesDuring(socket, () => drive(trip, { '07:00': A }));

  expect(pushes).toEqual([{ serverTime: at('07:00').toISOString(), trip: await liveTrip(trip) }]);
});

test("pushes a trip's start and its end", async () => {
  const trip = await newTrip();
  const supervisor = await newSupervisor({ line: trip.line });
  const socket = await watcherOf(trip.line);

  const pushes = await pushesDuring(socket, async () => endTrip(await startTrip(trip, supervisor)));

  expect(pushes.map((push) => push.trip.status)).toEqual(['running', 'ended']);
});

test('pushes a cancellation with its reason', async () => {
  const { id, line } = await newTrip();
  const pushed = nextEvent(await watcherOf(line), 'trip:changed');

  await line.organization.admin.call(`POST /trips/${id}/cancel`, { reason: 'Fog' });

  expect((await pushed).trip).toMatchObject({ status: 'cancelled', cancelReason: 'Fog' });
});

test('tells watchers that the timetable was edited', async () => {
  const line = await newLine();
  const changed = nextEvent(await watcherOf(line), 'line:changed');

  await newTrip({ line });

  expect(await changed).toEqual({ lineId: line.id });
});

test("drops a fix whose push was overtaken by its trip's end", async () => {
  const trip = await runningTrip();
  const socket = await watcherOf(trip.line);
  const { liveFeed } = server.services;
  const heldBack = jest.spyOn(liveFeed, 'tripChanged').mockImplementationOnce(() => {});
  await sendFix(trip, A);
  await endTrip(trip);

  const pushes = await pushesDuring(socket, () => liveFeed.tripChanged(...heldBack.mock.calls[0]));

  expect(pushes.map((push) => push.trip.status)).not.toContain('running');
});

test("refuses to watch another organization's line, and pushes nothing of it", async () => {
  const trip = await runningTrip();
  await watcherOf(trip.line);
  const outsider = await connect(await newRider());

  const reply = await outsider.emitWithAck('line:watch', trip.line.id);

  expect(reply.code).toBe('not_found');
  expect(await pushesDuring(outsider, () => sendFix(trip, A))).toEqual([]);
});

test('pushes nothing to the watchers of another line', async () => {
  const trip = await runningTrip();
  const socket = await watcherOf(await newLine({ organization: trip.line.organization }));

  expect(await pushesDuring(socket, () => sendFix(trip, A))).toEqual([]);
});

test('pushes nothing after an unwatch', async () => {
  const trip = await runningTrip();
  const socket = await watcherOf(trip.line);

  await socket.emitWithAck('line:unwatch', trip.line.id);

  expect(await pushesDuring(socket, () => sendFix(trip, A))).toEqual([]);
});

test('heeds an unwatch that comes before its watch is answered', async () => {
  const trip = await runningTrip();
  const socket = await connect(trip.supervisor);

  await Promise.all([
    socket.emitWithAck('line:watch', trip.line.id),
    socket.emitWithAck('line:unwatch', trip.line.id),
  ]);

  expect(await pushesDuring(socket, () => sendFix(trip, A))).toEqual([]);
});

test('answers a watch with a fix that came just after the watch before it', async () => {
  const trip = await runningTrip();
  const socket = await watcherOf(trip.line);
  await sendFix(trip, A);

  const { trips } = await socket.emitWithAck('line:watch', trip.line.id);

  expect(trips[0].busLat).toBe(A.lat);
});

test('answers a watch with no estimate in the past', async () => {
  const trip = await runningTrip();
  await drive(trip, { '07:00': A, '07:05': B });
  clock.set(at('07:30'));
  const socket = await watcherOf(trip.line);
  clock.set(at('07:30:03'));

  const { trips } = await socket.emitWithAck('line:watch', trip.line.id);

  expect(Date.parse(trips[0].stops[2].expectedAt)).toBeGreaterThanOrEqual(clock.now().getTime());
});

test('asks the database nothing for a line that another rider has just watched', async () => {
  const { line } = await runningTrip();
  const [first, second] = [await watcherOf(line), await watcherOf(line)];
  clock.set(at('07:00'));
  await first.emitWithAck('line:watch', line.id);
  const query = jest.spyOn(server.pool, 'query');

  const { trips } = await second.emitWithAck('line:watch', line.id);

  expect(trips).toHaveLength(1);
  expect(query).not.toHaveBeenCalled();
});

describe('a watch whose reading is slow', () => {
  /** Holds the reading of the line up for a minute, during which `meanwhile` happens. */
  const watchSlowly = async ({ line, supervisor }, meanwhile) => {
    const socket = await connect(supervisor);
    let reply;
    await inTransaction(server.pool, async (db) => {
      await db.query('LOCK stops');
      reply = socket.emitWithAck('line:watch', line.id);
      await untilQueriesWaitForALock(1);
      clock.advance(MINUTE);
      await meanwhile();
    });
    return reply;
  };

  test('is answered with what changed meanwhile', async () => {
    const trip = await runningTrip();

    const { trips } = await watchSlowly(trip, () => endTrip(trip));

    expect(trips[0].status).toBe('ended');
  });

  test('does not start over for a change to another line', async () => {
    const [trip, other] = [await runningTrip(), await runningTrip()];
    const query = jest.spyOn(server.pool, 'query');

    await watchSlowly(trip, () => endTrip(other));

    const readings = query.mock.calls.filter(([statement]) => /FROM stops/.test(statement));
    expect(readings).toHaveLength(1);
  });
});

test('keeps an update for a 15-stop line under 3 KB', async () => {
  const stops = Array.from({ length: 15 }, (_, index) => ({
    ...A,
    lat: A.lat + index / 100,
    scheduledOffsetMin: index * 5,
  }));
  const trip = await runningTrip({ line: await newLine({ stops }) });
  const pushed = nextEvent(await watcherOf(trip.line), 'trip:changed');

  await sendFix(trip, { lat: 30.0000123456789, lng: 31.2000123456789 });

  expect(JSON.stringify(await pushed).length).toBeLessThan(3000);
});
