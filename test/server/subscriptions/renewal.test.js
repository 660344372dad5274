import { at, clock } from '../../support/clock.js';
import { setUpServer } from '../../support/server.js';
import {
  approve,
  attemptUpload,
  pay,
  reject,
  subscribedRider,
  subscriptionOf,
  unpaidRider,
  uploadReceipt,
} from '../../support/subscriptions.js';

setUpServer();

const changePlan = ({ organization, plan }, fields) =>
  organization.admin.call(`PATCH /admin/plans/${plan.id}`, fields);

test('adds an early renewal to the end date', async () => {
  clock.set(at('09:00', '2027-03-28'));
  const rider = await subscribedRider({ endAt: '2027-03-31' });

  await pay(rider);

  expect(await subscriptionOf(rider)).toMatchObject({ startAt: '2027-03-01', endAt: '2027-04-30' });
});

test('changes the pass on renewal', async () => {
  const rider = await subscribedRider();

  await pay(rider);

  expect((await subscriptionOf(rider)).passToken).not.toBe(rider.passToken);
});

test('keeps a subscription active while its renewal is reviewed', async () => {
  const rider = await subscribedRider();

  await uploadReceipt(rider);

  expect(await subscriptionOf(rider)).toMatchObject({ status: 'active' });
});

test('keeps a subscription active when its renewal is rejected', async () => {
  const rider = await subscribedRider();

  await reject(rider.line, await uploadReceipt(rider));

  expect(await subscriptionOf(rider)).toMatchObject({ status: 'active', endAt: '2027-03-09' });
});

test('marks a renewal as such for its reviewer', async () => {
  const rider = await subscribedRider();
  await uploadReceipt(rider);

  const { items } = await rider.line.organization.admin.call('GET /receipts');

  expect(items).toMatchObject([{ renewal: true }]);
});

test('starts a lapsed subscription again from today', async () => {
  const rider = await subscribedRider({ endAt: '2027-01-20' });

  await pay(rider);

  expect(await subscriptionOf(rider)).toMatchObject({ startAt: '2027-02-07', endAt: '2027-03-09' });
});

test('takes no renewal on an inactive line', async () => {
  const rider = await subscribedRider();
  await rider.line.organization.admin.call(`PATCH /admin/lines/${rider.line.id}`, {
    active: false,
  });

  const { body } = await attemptUpload(rider);

  expect(body.code).toBe('line_inactive');
});

test('keeps the price and duration from when a subscription was asked for', async () => {
  const rider = await unpaidRider();
  await changePlan(rider.line, { price: 750, durationDays: 10 });

  const receipt = await pay(rider);

  expect(receipt.amountDue).toBe(600);
  expect(await subscriptionOf(rider)).toMatchObject({ endAt: '2027-03-09' });
});

test('asks the current price for a renewal', async () => {
  const rider = await subscribedRider();

  await changePlan(rider.line, { price: 750 });

  expect(await subscriptionOf(rider)).toMatchObject({
    amountDue: 750,
    receipts: [{ amountDue: 600 }],
  });
});

test('keeps the duration from when a renewal was asked for', async () => {
  const rider = await subscribedRider({ endAt: '2027-02-10' });
  await changePlan(rider.line, { durationDays: 10 });
  const receipt = await uploadReceipt(rider);
  await changePlan(rider.line, { durationDays: 5 });

  await approve(rider.line, receipt);

  expect(await subscriptionOf(rider)).toMatchObject({ endAt: '2027-02-20' });
});

test.each([
  ['its own price until the subscription ends', '2027-02-10', 600],
  ['the current price once the subscription has ended', '2027-02-11', 750],
])('asks of a rejected renewal %s', async (_, date, amountDue) => {
  const rider = await subscribedRider({ endAt: '2027-02-10' });
  await reject(rider.line, await uploadReceipt(rider));
  await changePlan(rider.line, { price: 750 });

  clock.set(at('07:00', date));

  expect(await subscriptionOf(rider)).toMatchObject({ amountDue });
});
