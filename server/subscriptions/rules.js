import { queryOne } from '../database/query.js';
import { notFound, Refusal } from '../http/Refusal.js';
import { readLine } from '../lines/readLines.js';
import { readStops } from '../lines/stops.js';

export const checkLineIsActive = async (db, user, lineId) => {
  const line = await readLine(db, user, lineId);
  if (!line.active) {
    throw new Refusal(409, 'line_inactive', 'The line takes no new subscriptions or renewals.');
  }
};

export const checkStops = async (db, { lineId, pickupStopId, dropStopId }) => {
  const stops = await readStops(db, lineId);
  const pickup = stops.find((stop) => stop.id === pickupStopId);
  const dropOff = stops.find((stop) => stop.id === dropStopId);
  if (!pickup || !dropOff) throw notFound('stop');
  if (dropOff.order <= pickup.order) {
    throw new Refusal(400, 'stops_out_of_order', 'The drop-off must come after the pickup.');
  }
};

export const checkNotCancelled = (subscription) => {
  if (subscription.status === 'cancelled') {
    throw new Refusal(409, 'subscription_cancelled', 'The subscription was cancelled.');
  }
};

/**
 * A rider has at most one active or pending subscription to a line. Refuses if another holds that
 * place, unless it is past its end and only waits for the expiry job.
 */
export const makeWayFor = async (db, { id, userId, lineId }, today) => {
  const other = await queryOne(
    db,
    `SELECT id, status_on(subscriptions, $4) AS status FROM subscriptions
     WHERE id <> $1 AND user_id = $2 AND line_id = $3
       AND status IN ('pending_payment', 'pending_review', 'active')`,
    [id, userId, lineId, today]
  );
  if (!other) return;
  if (other.status !== 'expired') {
    throw new Refusal(409, 'already_subscribed', 'You already have a subscription to this line.', {
      subscriptionId: other.id,
    });
  }
  await db.query("UPDATE subscriptions SET status = 'expired' WHERE id = $1", [other.id]);
};
