import { queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { PAGE_QUERY_LIMIT, pageBySerial } from '../http/lists.js';
import { checkRunsLine } from '../lines/lineAccess.js';

export const RECEIPT_COLUMNS = `
  receipts.id, subscription_id, amount, reference, receipts.status, reason, reviewed_by,
  uploaded_at, amount_due, receipts.currency`;

export const readReceiptsOf = (db, userId) =>
  queryAll(
    db,
    `SELECT ${RECEIPT_COLUMNS}
     FROM receipts JOIN subscriptions ON subscriptions.id = subscription_id
     WHERE user_id = $1
     ORDER BY receipts.serial DESC`,
    [userId]
  );

export const readReceiptOwner = async (db, receiptId) => {
  const owner = await queryOne(
    db,
    `SELECT subscription_id, user_id, line_id
     FROM receipts JOIN subscriptions ON subscriptions.id = subscription_id
     WHERE receipts.id = $1`,
    [receiptId]
  );
  if (!owner) throw notFound('receipt');
  return owner;
};

export const listPendingReceipts = async ({ user, query }, { pool }) => {
  // Read apart, so that the planner knows whether the next query is for one line or for hundreds.
  const lines = await queryAll(pool, 'SELECT line_id FROM line_staff WHERE user_id = $1', [
    user.id,
  ]);
  const receipts = await queryAll(
    pool,
    `SELECT ${RECEIPT_COLUMNS}, receipts.serial, users.name AS rider_name, line,
       kind AS plan_kind, end_at IS NOT NULL AS renewal
     FROM receipts
     JOIN subscriptions ON subscriptions.id = subscription_id
     JOIN line_badges USING (line_id)
     JOIN plans ON plans.id = plan_id
     JOIN users ON users.id = user_id
     WHERE receipts.status = 'pending' AND subscriptions.status <> 'cancelled'
       AND subscriptions.line_id = ANY($1) AND user_id <> $2 AND receipts.serial > $3
     ORDER BY receipts.serial
     LIMIT $4`,
    [lines.map((line) => line.lineId), user.id, query.after ?? 0, PAGE_QUERY_LIMIT]
  );
  return pageBySerial(receipts);
};

export const readReceiptImage = async ({ user, params }, { pool }) => {
  const owner = await readReceiptOwner(pool, params.id);
  if (owner.userId !== user.id) await checkRunsLine(pool, user, owner.lineId);

  const image = await queryOne(pool, 'SELECT jpeg FROM receipt_images WHERE receipt_id = $1', [
    params.id,
  ]);
  if (!image) throw notFound('receipt');
  return image.jpeg;
};
