import { randomUUID } from 'node:crypto';

import { newLine } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import {
  attemptUpload,
  pendingReceipt,
  subscriptionForm,
  subscriptionOf,
  unpaidRider,
} from '../../support/subscriptions.js';

setUpServer();

const ONE_ACCEPTED = [200, ...Array(49).fill(409)];

const statusesOfFifty = async (attempt) => {
  const replies = await inParallel(50, attempt);
  return replies.map((reply) => reply.status).sort();
};

test('makes one subscription of fifty parallel requests', async () => {
  const line = await newLine();
  const rider = await newRider({ organization: line.organization });

  const statuses = await statusesOfFifty(() =>
    rider.attempt('POST /subscriptions', subscriptionForm(line))
  );

  expect(statuses).toEqual(ONE_ACCEPTED);
  expect((await rider.call('GET /subscriptions')).items).toHaveLength(1);
});

test('makes one receipt of a draft sent fifty times at once', async () => {
  const rider = await unpaidRider();
  const id = randomUUID();

  const statuses = await statusesOfFifty(() => attemptUpload(rider, { id }));

  expect(statuses).toEqual(Array(50).fill(200));
  expect((await subscriptionOf(rider)).receipts).toHaveLength(1);
});

test('grants one period for fifty parallel approvals', async () => {
  const { id, rider, line } = await pendingReceipt();

  const statuses = await statusesOfFifty(() =>
    line.organization.admin.attempt(`PATCH /receipts/${id}`, { status: 'approved' })
  );

  expect(statuses).toEqual(ONE_ACCEPTED);
  expect(await subscriptionOf(rider)).toMatchObject({ endAt: '2027-03-09' });
});

test('lets either a subscription or the deletion of its stop win', async () => {
  const line = await newLine();
  const rider = await newRider({ organization: line.organization });

  const [subscribing, deleting] = await Promise.all([
    rider.attempt('POST /subscriptions', subscriptionForm(line)),
    line.organization.admin.attempt(`DELETE /admin/stops/${line.stops[0].id}`),
  ]);

  expect(['200 409', '404 204']).toContain(`${subscribing.status} ${deleting.status}`);
});
