import { newLine } from '../../support/lines.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import {
  attemptUpload,
  pendingReceipt,
  reject,
  subscribe,
  subscribedRider,
  subscriptionForm,
  unpaidRider,
} from '../../support/subscriptions.js';

setUpServer();

const attemptToSubscribe = async (line, fields) => {
  const rider = await newRider({ organization: line.organization });
  return rider.attempt('POST /subscriptions', { ...subscriptionForm(line), ...fields });
};

const cancel = (rider) => rider.attempt(`POST /subscriptions/${rider.subscription.id}/cancel`);

test('starts a subscription as awaiting payment, with no pass', async () => {
  const { subscription, line } = await unpaidRider({ pickup: 'B' });

  expect(subscription).toMatchObject({
    status: 'pending_payment',
    passToken: null,
    line: { name: line.name },
    pickupStopName: 'B',
    dropStopName: 'D',
    amountDue: 600,
    receipts: [],
  });
});

test('points a second subscription to the first', async () => {
  const rider = await unpaidRider();

  const { body } = await rider.attempt('POST /subscriptions', subscriptionForm(rider.line));

  expect(body).toMatchObject({ code: 'already_subscribed', subscriptionId: rider.subscription.id });
});

test("lists a rider's subscriptions to two lines, newest first", async () => {
  const rider = await unpaidRider();
  const second = await subscribe(rider, await newLine({ organization: rider.line.organization }));

  const { items } = await rider.call('GET /subscriptions');

  expect(items).toEqual([second, rider.subscription]);
});

test('refuses a drop-off that is not after the pickup', async () => {
  const line = await newLine();

  const { body } = await attemptToSubscribe(line, { dropStopId: line.stops[0].id });

  expect(body.code).toBe('stops_out_of_order');
});

test.each(['planId', 'pickupStopId', 'dropStopId'])("refuses another line's %s", async (field) => {
  const line = await newLine();
  const otherForm = subscriptionForm(await newLine({ organization: line.organization }));

  const { status } = await attemptToSubscribe(line, { [field]: otherForm[field] });

  expect(status).toBe(404);
});

test('refuses an inactive line', async () => {
  const line = await newLine();
  await line.organization.admin.call(`PATCH /admin/lines/${line.id}`, { active: false });

  const { body } = await attemptToSubscribe(line);

  expect(body.code).toBe('line_inactive');
});

test('lets a rider cancel and subscribe again', async () => {
  const rider = await unpaidRider();

  await cancel(rider);
  await subscribe(rider, rider.line);

  const { items } = await rider.call('GET /subscriptions');
  expect(items).toMatchObject([{ status: 'pending_payment' }, { status: 'cancelled' }]);
});

test('answers a repeated cancel like the first', async () => {
  const rider = await unpaidRider();
  const first = await cancel(rider);

  const second = await cancel(rider);

  expect(second).toMatchObject({ status: 200, body: first.body });
});

test('does not cancel an active subscription', async () => {
  const { body } = await cancel(await subscribedRider());

  expect(body.code).toBe('not_cancellable');
});

test('takes no receipt for a cancelled subscription', async () => {
  const rider = await unpaidRider();
  await cancel(rider);

  const { body } = await attemptUpload(rider);

  expect(body.code).toBe('subscription_cancelled');
});

test('does not revive a rejected subscription beside a newer one', async () => {
  const receipt = await pendingReceipt();
  await reject(receipt.line, receipt);
  const newer = await subscribe(receipt.rider, receipt.line);

  const { body } = await attemptUpload(receipt.rider);

  expect(body).toMatchObject({ code: 'already_subscribed', subscriptionId: newer.id });
});
