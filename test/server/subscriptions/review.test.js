import { passPublicKey, readPass } from '../../../domain/pass.js';
import { at, clock } from '../../support/clock.js';
import { newLine, newSupervisor } from '../../support/lines.js';
import { SECRETS, server, setUpServer } from '../../support/server.js';
import {
  approve,
  pendingReceipt,
  reject,
  subscribedRider,
  subscriptionOf,
  uploadReceipt,
} from '../../support/subscriptions.js';

setUpServer();

const attemptReview = (reviewer, receipt, status = 'approved') =>
  reviewer.attempt(`PATCH /receipts/${receipt.id}`, { status });

test("lists the pending receipts of a supervisor's lines, oldest first", async () => {
  const { line } = await pendingReceipt({ name: 'Salma' });
  await pendingReceipt({ line, name: 'Omar' });
  await pendingReceipt({ line: await newLine({ organization: line.organization }) });
  const supervisor = await newSupervisor({ line });

  const { items } = await supervisor.call('GET /receipts?status=pending');

  expect(items).toMatchObject([
    { riderName: 'Salma', amountDue: 600, planKind: 'monthly', renewal: false },
    { riderName: 'Omar' },
  ]);
});

test('lists only the receipts after a cursor', async () => {
  const { id, line } = await pendingReceipt({ name: 'Salma' });
  await pendingReceipt({ line, name: 'Omar' });
  const { rows } = await server.pool.query('SELECT serial FROM receipts WHERE id = $1', [id]);

  const { items } = await line.organization.admin.call(`GET /receipts?after=${rows[0].serial}`);

  expect(items).toMatchObject([{ riderName: 'Omar' }]);
});

test("activates a subscription from the organization's today for the plan's days", async () => {
  const receipt = await pendingReceipt();
  clock.set(at('00:30', '2027-02-08'));

  await approve(receipt.line, receipt);

  expect(await subscriptionOf(receipt.rider)).toMatchObject({
    status: 'active',
    startAt: '2027-02-08',
    endAt: '2027-03-10',
  });
});

test('issues a signed pass on approval', async () => {
  const { id, subscription, passToken } = await subscribedRider();

  const pass = readPass(passToken, passPublicKey(SECRETS.passSigningKey));

  expect(pass).toEqual({ subscriptionId: subscription.id, userId: id, endAt: '2027-03-09' });
});

test.each([
  ['en', 'Your pass for Nasr City is valid until 9 March.'],
  ['ar', 'بطاقة الركوب على خط Nasr City صالحة حتى 9 مارس.'],
])('tells the rider of the activation in %s', async (locale, body) => {
  const rider = await subscribedRider({ locale });

  const { items } = await rider.call('GET /inbox');

  const data = {
    subscriptionId: rider.subscription.id,
    lineId: rider.line.id,
    endAt: '2027-03-09',
  };
  expect(items).toMatchObject([{ kind: 'subscription_activated', body, data }]);
});

test('shows the rider why a receipt was rejected', async () => {
  const receipt = await pendingReceipt();

  await reject(receipt.line, receipt, 'Wrong amount');

  expect(await subscriptionOf(receipt.rider)).toMatchObject({
    status: 'rejected',
    receipts: [{ status: 'rejected', reason: 'Wrong amount' }],
  });
});

test('alerts the rider to a rejection', async () => {
  const receipt = await pendingReceipt();

  await reject(receipt.line, receipt, 'Wrong amount');

  const { items } = await receipt.rider.call('GET /inbox');
  expect(items).toMatchObject([
    { kind: 'receipt_rejected', body: expect.stringContaining('Wrong amount') },
  ]);
});

test('needs a reason to reject', async () => {
  const receipt = await pendingReceipt();

  const { body } = await attemptReview(receipt.line.organization.admin, receipt, 'rejected');

  expect(body.fields).toEqual({ reason: 'required' });
});

test('takes a reason that ends in half an emoji', async () => {
  const receipt = await pendingReceipt();

  const { reason } = await reject(receipt.line, receipt, 'Blurred \ud83d');

  expect(reason).toContain('Blurred');
});

test('puts a rejected subscription under review again with a new receipt', async () => {
  const receipt = await pendingReceipt();
  await reject(receipt.line, receipt);

  await uploadReceipt(receipt.rider);

  expect(await subscriptionOf(receipt.rider)).toMatchObject({
    status: 'pending_review',
    receipts: [{ status: 'pending' }, { status: 'rejected' }],
  });
});

test('lets the first decision stand', async () => {
  const receipt = await pendingReceipt();
  await reject(receipt.line, receipt);

  const { body } = await attemptReview(receipt.line.organization.admin, receipt);

  expect(body.code).toBe('already_reviewed');
});

test('keeps a supervisor from reviewing their own receipt', async () => {
  const line = await newLine();
  const supervisor = await newSupervisor({ line });
  const receipt = await pendingReceipt({ line, rider: supervisor });

  const { body } = await attemptReview(supervisor, receipt);

  expect(body.code).toBe('own_receipt');
  expect(await supervisor.call('GET /receipts')).toMatchObject({ items: [] });
});

test('takes the receipt of a cancelled subscription out of review', async () => {
  const receipt = await pendingReceipt();
  const { admin } = receipt.line.organization;
  await receipt.rider.call(`POST /subscriptions/${receipt.subscriptionId}/cancel`);

  const { body } = await attemptReview(admin, receipt);

  expect(body.code).toBe('subscription_cancelled');
  expect(await admin.call('GET /receipts')).toMatchObject({ items: [] });
});
