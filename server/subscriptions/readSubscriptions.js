import { readReceiptsOf } from './readReceipts.js';
import { queryAll } from '../database/query.js';
import { notFound } from '../http/Refusal.js';

/** A rider's subscriptions as they stand on `today`, newest first. */
export const readSubscriptions = async (db, { userId, today }) => {
  const subscriptions = await queryAll(
    db,
    `SELECT subscriptions.id, user_id, subscriptions.line_id, plan_id, pickup_stop_id, drop_stop_id,
       status_on(subscriptions, $2) AS status, start_at, end_at, pass_token, created_at, line,
       pickup.name AS pickup_stop_name, drop_off.name AS drop_stop_name, kind AS plan_kind,
       coalesce(quote.price, plans.price) AS amount_due,
       coalesce(quote.currency, plans.currency) AS currency,
       coalesce(quote.days, plans.duration_days) AS duration_days
     FROM subscriptions
     JOIN line_badges USING (line_id)
     JOIN plans ON plans.id = plan_id
     JOIN stops AS pickup ON pickup.id = pickup_stop_id
     JOIN stops AS drop_off ON drop_off.id = drop_stop_id
     LEFT JOIN LATERAL (VALUES (quoted_price, quoted_currency, quoted_days))
       AS quote (price, currency, days) ON status_on(subscriptions, $2) <> 'expired'
     WHERE user_id = $1
     ORDER BY serial DESC`,
    [userId, today]
  );
  const receipts = await readReceiptsOf(db, userId);
  return subscriptions.map((subscription) => ({
    ...subscription,
    receipts: receipts.filter((receipt) => receipt.subscriptionId === subscription.id),
  }));
};

export const readSubscription = async (db, { id, userId, today }) => {
  const subscriptions = await readSubscriptions(db, { userId, today });
  const found = subscriptions.find((subscription) => subscription.id === id);
  if (!found) throw notFound('subscription');
  return found;
};
