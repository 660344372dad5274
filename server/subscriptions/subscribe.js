import { randomUUID } from 'node:crypto';

import { readSubscription } from './readSubscriptions.js';
import { checkLineIsActive, checkStops, makeWayFor } from './rules.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction } from '../database/query.js';
import { readPlan } from '../lines/plans.js';
import { dateIn } from '../localTime.js';

export const subscribe = ({ user, body }, { pool, clock }) =>
  inTransaction(pool, async (db) => {
    const { lineId, planId, pickupStopId, dropStopId } = body;
    const id = randomUUID();
    const today = dateIn(user.timeZone, clock.now());
    // The lock keeps the stops and the plan from being deleted meanwhile.
    await db.query('SELECT FROM lines WHERE id = $1 FOR KEY SHARE', [lineId]);
    await checkLineIsActive(db, user, lineId);
    await checkStops(db, body);
    const { price, currency, durationDays } = await readPlan(db, lineId, planId);

    await lockUsers(db, [user.id]);
    await makeWayFor(db, { id, userId: user.id, lineId }, today);
    await db.query(
      `INSERT INTO subscriptions (id, user_id, line_id, plan_id, pickup_stop_id, drop_stop_id,
         quoted_price, quoted_currency, quoted_days, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        id,
        user.id,
        lineId,
        planId,
        pickupStopId,
        dropStopId,
        price,
        currency,
        durationDays,
        clock.now(),
      ]
    );
    return readSubscription(db, { id, userId: user.id, today });
  });
