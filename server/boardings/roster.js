import { queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { wholeList } from '../http/lists.js';
import { checkRunsLine } from '../lines/lineAccess.js';

/** What a scan is judged on, from `subscriptions` joined to `users`. */
export const PASS_HOLDER_COLUMNS = `
  subscriptions.id AS subscription_id, subscriptions.user_id, users.name, subscriptions.line_id,
  subscriptions.status, end_at,
  ARRAY(
    SELECT json_build_object('startAt', period_start, 'endAt', period_end) FROM receipts
    WHERE subscription_id = subscriptions.id AND status = 'approved'
    ORDER BY period_start
  ) AS periods`;

export const readRoster = async ({ user, params }, { pool, clock, passPublicKey }) => {
  const trip = await queryOne(pool, 'SELECT id, line_id, date FROM trips WHERE id = $1', [
    params.id,
  ]);
  if (!trip) throw notFound('trip');
  await checkRunsLine(pool, user, trip.lineId);

  const entries = await queryAll(
    pool,
    `SELECT ${PASS_HOLDER_COLUMNS},
       pickup_stop_id, stops.name AS pickup_stop_name, scanned_at AS boarded_at
     FROM subscriptions
     JOIN users ON users.id = subscriptions.user_id
     JOIN stops ON stops.id = pickup_stop_id AND stops.line_id = $2
     LEFT JOIN boardings ON trip_id = $1 AND boardings.user_id = users.id
     WHERE subscriptions.line_id = $2 AND end_at >= $3 AND status <> 'cancelled'
       AND EXISTS (
         SELECT FROM receipts
         WHERE subscription_id = subscriptions.id AND $3 BETWEEN period_start AND period_end
       )
     ORDER BY stops."order", users.name`,
    [trip.id, trip.lineId, trip.date]
  );
  return { ...wholeList(entries), passPublicKey, serverTime: clock.now() };
};
