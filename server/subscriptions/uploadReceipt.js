import { randomUUID } from 'node:crypto';

import { RECEIPT_COLUMNS } from './readReceipts.js';
import { readSubscription } from './readSubscriptions.js';
import { cleanPhoto } from './receiptPhoto.js';
import { checkLineIsActive, checkNotCancelled, checkStops, makeWayFor } from './rules.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction, queryOne } from '../database/query.js';
import { notFound, Refusal } from '../http/Refusal.js';
import { dateIn } from '../localTime.js';

const checkTakesReceipt = async (db, user, subscription) => {
  checkNotCancelled(subscription);
  if (subscription.receipts.some((receipt) => receipt.status === 'pending')) {
    throw new Refusal(409, 'receipt_pending', 'Another receipt awaits review.');
  }
  const isRenewal = subscription.endAt !== null;
  if (isRenewal) await checkLineIsActive(db, user, subscription.lineId);
  // The stops may have been reordered while nothing was paid.
  await checkStops(db, subscription);
};

const putUnderReview = (db, { id, status, amountDue, currency, durationDays }) =>
  db.query(
    `UPDATE subscriptions SET status = $2, quoted_price = $3, quoted_currency = $4, quoted_days = $5
     WHERE id = $1`,
    [id, status === 'active' ? 'active' : 'pending_review', amountDue, currency, durationDays]
  );

const storeReceipt = async (db, subscription, upload) => {
  const { id = randomUUID(), amount, reference, jpeg, uploadedAt } = upload;
  const { amountDue, currency } = subscription;
  const receipt = await queryOne(
    db,
    `INSERT INTO receipts (id, subscription_id, amount, reference, amount_due, currency, uploaded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${RECEIPT_COLUMNS}`,
    [id, subscription.id, amount, reference, amountDue, currency, uploadedAt]
  );
  if (!receipt) throw notFound('receipt');
  await db.query('INSERT INTO receipt_images (receipt_id, jpeg) VALUES ($1, $2)', [id, jpeg]);
  return receipt;
};

export const uploadReceipt = async ({ user, params, body, file }, { pool, clock, rateLimits }) => {
  await rateLimits.receiptsByUser.spend(user.id);
  const jpeg = await cleanPhoto(file);

  return inTransaction(pool, async (db) => {
    await lockUsers(db, [user.id]);
    const today = dateIn(user.timeZone, clock.now());
    const subscription = await readSubscription(db, { id: params.id, userId: user.id, today });
    const sentBefore = subscription.receipts.find((receipt) => receipt.id === body.id);
    if (sentBefore) return sentBefore;

    await checkTakesReceipt(db, user, subscription);
    await makeWayFor(db, subscription, today);
    await putUnderReview(db, subscription);
    return storeReceipt(db, subscription, { ...body, jpeg, uploadedAt: clock.now() });
  });
};
