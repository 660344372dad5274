import { startDemoOn } from './support.js';
import { university } from '../../dev/demo/data/university.js';
import { signInAs } from '../../dev/demo/signInAs.js';
import { isStale } from '../../domain/position.js';
import { HOUR, MINUTE } from '../../domain/time.js';
import { at, clock } from '../support/clock.js';
import { runJobs, server, setUpServer } from '../support/server.js';

setUpServer();

beforeAll(async () => {
  await startDemoOn(server);
  await runJobs();
}, 3 * MINUTE);

const [line] = university.lines;

const riderWho = (story) =>
  signInAs(
    server.url,
    university.riders.find((rider) => rider.story === story)
  );

const restartAt = (instant) => {
  clock.set(instant);
  return startDemoOn(server);
};

const tripsSeenBy = async (person) => (await person.call(`GET /lines/${line.id}/live`)).trips;

test.each([
  ['awaiting payment', { status: 'pending_payment' }],
  ['in review', { status: 'pending_review' }],
  ['active', { status: 'active' }],
  ['ending in 3 days', { status: 'active', endAt: '2027-02-10' }],
  ['rejected', { status: 'rejected' }],
  ['expired', { status: 'expired' }],
  ['cancelled', { status: 'cancelled' }],
])('the test login "%s" has such a subscription', async (story, subscription) => {
  const rider = await riderWho(story);

  const { items } = await rider.call('GET /subscriptions');

  expect(items).toMatchObject([subscription]);
});

test.each([
  ['00:01', '2027-02-09'],
  ['23:59', '2027-02-14'],
])("a bus is mid-route before the main rider's stop on a start at %s on %s", async (time, date) => {
  await restartAt(at(time, date));
  const rider = await riderWho('active');

  const trips = await tripsSeenBy(rider);

  const { pickup } = university.riders[0];
  const coming = trips.find(({ stops }) => stops[1].passed && !stops[pickup].passed);
  expect(isStale(coming.busUpdatedAt, clock.now())).toBe(false);
});

test('the supervisor has a trip to start in the last minute of the day', async () => {
  await restartAt(at('23:59', '2027-02-16'));
  const supervisor = await signInAs(server.url, university.supervisors[0]);

  const trips = await tripsSeenBy(supervisor);

  expect(trips).toContainEqual(
    expect.objectContaining({ date: '2027-02-16', status: 'scheduled' })
  );
});

test('the demo buses leave alone a trip that the supervisor has taken over', async () => {
  await restartAt(at('12:10', '2027-02-18'));
  const supervisor = await signInAs(server.url, university.supervisors[0]);
  const { id } = (await tripsSeenBy(supervisor)).find((trip) => trip.departAt === '12:00');
  await supervisor.call(`POST /trips/${id}/start`);

  await restartAt(at('12:20', '2027-02-18'));

  const { items } = await supervisor.call('GET /trips/today');
  expect(items.find((trip) => trip.id === id).sharedBy.id).toBe(supervisor.id);
});

test("only the newest trip's start stays in a rider's inbox", async () => {
  await restartAt(at('12:05', '2027-02-21'));
  clock.advance(HOUR);
  await startDemoOn(server);
  const rider = await riderWho('active');

  const { items } = await rider.call('GET /inbox');

  expect(items.filter(({ kind }) => kind === 'trip_started')).toHaveLength(1);
});
