import { at, clock } from '../../support/clock.js';
import { STOPS } from '../../support/lines.js';
import { setUpServer } from '../../support/server.js';
import {
  drive,
  liveLine,
  liveTrip,
  newTrip,
  postNewTime,
  runningTrip,
  sendFix,
  startTrip,
} from '../../support/trips.js';

setUpServer();

const TOMORROW = '2027-02-08';
const [A, B, C] = STOPS;

const todaysIds = async ({ organization }) => {
  const { items } = await organization.admin.call('GET /trips/today');
  return items.map((trip) => trip.id);
};

test('follows a bus through midnight', async () => {
  const trip = await runningTrip({ departAt: '23:50' });
  await drive(trip, { '23:50': A, '23:55': B });
  clock.set(at('00:01', TOMORROW));

  await sendFix(trip, C);

  expect((await liveTrip(trip)).stops.slice(2)).toMatchObject([
    { passed: true },
    { passed: false, scheduledAt: at('00:05', TOMORROW).toISOString() },
  ]);
});

test('still lists a 23:50 trip that has not left at 00:05, for staff and riders', async () => {
  const trip = await newTrip({ departAt: '23:50' });

  clock.set(at('00:05', TOMORROW));

  expect(await todaysIds(trip.line)).toEqual([trip.id]);
  expect(await liveTrip(trip)).toMatchObject({ status: 'scheduled' });
});

test('starts a 23:50 trip at 00:05', async () => {
  const trip = await newTrip({ departAt: '23:50' });
  clock.set(at('00:05', TOMORROW));

  expect((await startTrip(trip, trip.line.organization.admin)).status).toBe('running');
});

test('starts a 00:10 trip at 23:55', async () => {
  const trip = await newTrip({ date: TOMORROW, departAt: '00:10' });
  clock.set(at('23:55'));

  expect((await startTrip(trip, trip.line.organization.admin)).status).toBe('running');
});

test("drops last night's unstarted trip by the morning", async () => {
  const trip = await newTrip({ departAt: '23:50' });

  clock.set(at('06:00', TOMORROW));

  expect(await todaysIds(trip.line)).toEqual([]);
});

test('moves a 23:50 trip to the next day when it is put off to 00:10', async () => {
  const trip = await newTrip({ departAt: '23:50' });

  await postNewTime(trip, '00:10');

  expect((await liveLine(trip.line)).nextTrip).toMatchObject({ date: TOMORROW, departAt: '00:10' });
});
