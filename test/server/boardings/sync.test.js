import { MAX_SCANS_PER_BATCH } from '../../../domain/limits.js';
import { queryAll } from '../../../server/database/query.js';
import { at, clock, START } from '../../support/clock.js';
import { inParallel } from '../../support/parallel.js';
import { runJobs, server, setUpServer } from '../../support/server.js';
import { newScan, pay, scanPass, sendScans, subscribedRider } from '../../support/subscriptions.js';
import { endTrip, runningTrip } from '../../support/trips.js';

setUpServer();

let trip;
let rider;

beforeEach(async () => {
  trip = await runningTrip({ date: '2027-02-07' });
  rider = await subscribedRider({ line: trip.line, endAt: '2027-02-07' });
  clock.set(at('07:10'));
});

const queuedScan = (fields) =>
  newScan(trip, { passToken: rider.passToken, offline: true, ...fields });

const sync = async (scans) => (await sendScans(trip, scans)).map(({ result }) => result);

const storedBoardings = () =>
  queryAll(server.pool, 'SELECT * FROM boardings WHERE trip_id = $1', [trip.id]);

test('stores that a scan was made offline, and by whom', async () => {
  await sync([queuedScan()]);

  expect(await storedBoardings()).toMatchObject([{ offline: true, scannedBy: trip.supervisor.id }]);
});

test('gives a batch sent again the same results and no second boarding', async () => {
  const batch = [queuedScan(), queuedScan(), queuedScan({ passToken: 'a menu' })];
  const first = await sendScans(trip, batch);
  clock.set(at('07:20'));

  const second = await sendScans(trip, batch);

  expect(second).toEqual(first);
  expect(await storedBoardings()).toHaveLength(1);
});

test('lets the first scan to arrive win over one made earlier', async () => {
  await sync([queuedScan({ scannedAt: at('07:05') })]);

  const [late] = await sendScans(trip, [queuedScan({ scannedAt: at('07:01') })]);

  expect(late).toMatchObject({ result: 'already_boarded', boardedAt: at('07:05').toISOString() });
});

test('makes one boarding of fifty parallel scans', async () => {
  const scans = await inParallel(50, () => scanPass(trip, rider.passToken));

  expect(scans.filter((scan) => scan.result === 'already_boarded')).toHaveLength(49);
  expect(await storedBoardings()).toHaveLength(1);
});

test('boards the first scan of a full batch of repeats', async () => {
  const [first, ...others] = await sync(Array.from({ length: MAX_SCANS_PER_BATCH }, queuedScan));

  expect(first).toBe('boarded');
  expect(new Set(others)).toEqual(new Set(['already_boarded']));
});

test('refuses a batch past the limit', async () => {
  const scans = Array.from({ length: MAX_SCANS_PER_BATCH + 1 }, queuedScan);

  const { body } = await trip.supervisor.attempt('POST /boardings', { scans });

  expect(body.fields).toEqual({ scans: 'too_many' });
});

test('lets no bad scan hold up a good one', async () => {
  const foreignTrip = await runningTrip();

  const results = await sync([
    queuedScan({ scannedAt: 'this morning' }),
    queuedScan({ passToken: 42 }),
    queuedScan({ tripId: foreignTrip.id }),
    queuedScan(),
  ]);

  expect(results).toEqual(['invalid', 'invalid', 'invalid', 'boarded']);
});

test("refuses a scan that reuses the id of another rider's boarding", async () => {
  const { passToken } = await subscribedRider({ line: trip.line });
  const { id } = await scanPass(trip, passToken);

  expect(await sync([queuedScan({ id })])).toEqual(['invalid']);
});

test("counts a scan synced after the trip's end", async () => {
  const scan = queuedScan();
  await endTrip(trip);

  expect(await sync([scan])).toEqual(['boarded']);
});

test('counts a scan synced after the subscription expired', async () => {
  const scan = queuedScan();
  clock.set(at('09:00', '2027-02-09'));
  await runJobs();

  expect(await sync([scan])).toEqual(['boarded']);
});

test('counts a scan synced after the subscription lapsed and was renewed', async () => {
  const scan = queuedScan();
  clock.set(at('09:00', '2027-02-12'));
  await pay(rider);

  expect(await sync([scan])).toEqual(['boarded']);
});

test.each([
  ['1970-01-01T00:00:00Z', "the trip's start", START],
  ['9999-12-31T23:59:59Z', 'its arrival', at('07:10')],
])('times a scan dated %s at %s', async (scannedAt, _, expected) => {
  const [scan] = await sendScans(trip, [queuedScan({ scannedAt })]);

  expect(scan).toMatchObject({ result: 'boarded', boardedAt: expected.toISOString() });
});
