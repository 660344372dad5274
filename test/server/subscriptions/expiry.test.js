import { at, clock } from '../../support/clock.js';
import { newLine } from '../../support/lines.js';
import { newOrganization } from '../../support/people.js';
import { runJobs, setUpServer } from '../../support/server.js';
import {
  pay,
  subscribe,
  subscribedRider,
  subscriptionOf,
  uploadReceipt,
} from '../../support/subscriptions.js';
import { alertsOf } from '../../support/trips.js';

setUpServer();

beforeEach(() => clock.set(at('09:05')));

const runJobsOn = (date) => {
  clock.set(at('09:05', date));
  return runJobs();
};

test('keeps a subscription active to the end of its last day', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-07' });
  clock.set(at('23:59'));

  await runJobs();

  expect(await subscriptionOf(rider)).toMatchObject({ status: 'active' });
});

test('reads as expired before the job has run', async () => {
  const { subscription } = await subscribedRider({ endAt: '2027-02-06' });

  expect(subscription.status).toBe('expired');
});

test('makes way for a new subscription before the job has run', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-06' });

  expect(await subscribe(rider, rider.line)).toMatchObject({ status: 'pending_payment' });
});

test('tells of an expiry once, though the job runs late and twice at once', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-01' });

  await Promise.all([runJobs(), runJobs()]);

  expect(await alertsOf(rider, 'subscription_expired')).toHaveLength(1);
});

test("waits for 09:00 in each organization's own time zone", async () => {
  const organization = await newOrganization({ timeZone: 'Europe/London' });
  const inLondon = await subscribedRider({
    line: await newLine({ organization }),
    endAt: '2027-02-07',
  });
  const inCairo = await subscribedRider({ endAt: '2027-02-07' });

  await runJobsOn('2027-02-08');

  expect(await alertsOf(inCairo, 'subscription_expired')).toHaveLength(1);
  expect(await alertsOf(inLondon, 'subscription_expired')).toHaveLength(0);
});

test('leaves a subscription under review if it ends while its renewal waits', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-07' });
  await uploadReceipt(rider);

  await runJobsOn('2027-02-08');

  expect(await subscriptionOf(rider)).toMatchObject({ status: 'pending_review' });
});

test.each([
  ['2027-02-11', 0],
  ['2027-02-10', 1],
  ['2027-02-07', 1],
])('on 2027-02-07, sends a subscription that ends %s %i reminder', async (endAt, count) => {
  const rider = await subscribedRider({ endAt });

  await runJobs();

  expect(await alertsOf(rider, 'subscription_expiring')).toHaveLength(count);
});

test('reminds nobody at night', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-10' });
  clock.set(at('00:05'));

  await runJobs();

  expect(await alertsOf(rider, 'subscription_expiring')).toEqual([]);
});

test('does not remind again the next day', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-10' });
  await runJobs();

  await runJobsOn('2027-02-08');

  expect(await alertsOf(rider, 'subscription_expiring')).toHaveLength(1);
});

test('reminds again before the end of the renewed period', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-08' });
  await runJobs();
  await pay(rider);

  await runJobsOn('2027-03-07');

  expect(await alertsOf(rider, 'subscription_expiring')).toHaveLength(2);
});

test('does not remind a rider who has sent their renewal', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-10' });
  await uploadReceipt(rider);

  await runJobs();

  expect(await alertsOf(rider, 'subscription_expiring')).toEqual([]);
});
