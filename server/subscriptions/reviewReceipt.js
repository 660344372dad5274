import { activatedAlert, rejectedAlert } from './alerts.js';
import { issuePass } from './passes.js';
import { readReceiptOwner, RECEIPT_COLUMNS } from './readReceipts.js';
import { readSubscription } from './readSubscriptions.js';
import { checkNotCancelled } from './rules.js';
import { addDaysTo } from '../../domain/time.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction, queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';
import { checkRunsLine } from '../lines/lineAccess.js';
import { dateIn } from '../localTime.js';

/** An active subscription runs on from its end; any other starts today. */
const datesOnceApproved = ({ status, startAt, endAt, durationDays }, today) =>
  status === 'active'
    ? { startAt, periodStart: addDaysTo(endAt, 1), endAt: addDaysTo(endAt, durationDays) }
    : { startAt: today, periodStart: today, endAt: addDaysTo(today, durationDays) };

const approve = async (db, { receipt, subscription, today }, services) => {
  const { id: subscriptionId, userId } = subscription;
  const { startAt, periodStart, endAt } = datesOnceApproved(subscription, today);
  await db.query(
    `UPDATE subscriptions SET status = 'active', start_at = $2, end_at = $3,
       quoted_price = NULL, quoted_currency = NULL, quoted_days = NULL
     WHERE id = $1`,
    [subscriptionId, startAt, endAt]
  );
  await issuePass(db, { subscriptionId, userId, endAt }, services);
  await db.query('UPDATE receipts SET period_start = $2, period_end = $3 WHERE id = $1', [
    receipt.id,
    periodStart,
    endAt,
  ]);
  await services.pushGateway.sendEach(db, [activatedAlert({ ...subscription, endAt })]);
};

const reject = async (db, { receipt, subscription }, { pushGateway }) => {
  if (subscription.status !== 'active') {
    await db.query("UPDATE subscriptions SET status = 'rejected' WHERE id = $1", [subscription.id]);
  }
  await pushGateway.sendEach(db, [rejectedAlert(subscription, receipt.reason)]);
};

export const reviewReceipt = ({ user, params, body }, services) =>
  inTransaction(services.pool, async (db) => {
    const { subscriptionId, userId, lineId } = await readReceiptOwner(db, params.id);
    await checkRunsLine(db, user, lineId);
    if (userId === user.id) {
      throw new Refusal(403, 'own_receipt', 'Nobody reviews their own receipt.');
    }

    await lockUsers(db, [userId, user.id]);
    const today = dateIn(user.timeZone, services.clock.now());
    const subscription = await readSubscription(db, { id: subscriptionId, userId, today });
    checkNotCancelled(subscription);

    const receipt = await queryOne(
      db,
      `UPDATE receipts SET status = $2, reason = $3, reviewed_by = $4
       WHERE id = $1 AND status = 'pending'
       RETURNING ${RECEIPT_COLUMNS}`,
      [params.id, body.status, body.reason, user.id]
    );
    if (!receipt) throw new Refusal(409, 'already_reviewed', 'The receipt was already reviewed.');

    const decide = receipt.status === 'approved' ? approve : reject;
    await decide(db, { receipt, subscription, today }, services);
    return receipt;
  });
