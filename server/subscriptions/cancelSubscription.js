import { readSubscription } from './readSubscriptions.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';
import { dateIn } from '../localTime.js';

export const cancelSubscription = ({ user, params }, { pool, clock }) =>
  inTransaction(pool, async (db) => {
    await lockUsers(db, [user.id]);
    const today = dateIn(user.timeZone, clock.now());
    const subscription = await readSubscription(db, { id: params.id, userId: user.id, today });
    if (['active', 'expired'].includes(subscription.status)) {
      throw new Refusal(409, 'not_cancellable', 'The subscription is active or over.');
    }

    await db.query("UPDATE subscriptions SET status = 'cancelled' WHERE id = $1", [params.id]);
    return { ...subscription, status: 'cancelled' };
  });
