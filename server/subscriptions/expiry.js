import { expiredAlert, expiringAlert } from './alerts.js';
import { EXPIRY_REMINDER_DAYS, EXPIRY_REMINDER_HOUR } from '../../domain/limits.js';
import { addDaysTo } from '../../domain/time.js';
import { inTransaction, queryAll } from '../database/query.js';
import { dateIn, instantIn } from '../localTime.js';

const MORNING = `${String(EXPIRY_REMINDER_HOUR).padStart(2, '0')}:00`;

const LINES_IN_ZONE = `
  SELECT lines.id FROM lines JOIN organizations ON organizations.id = org_id WHERE time_zone = $1`;

const expireEnded = (db, timeZone, today) =>
  queryAll(
    db,
    `WITH ended AS (
       UPDATE subscriptions SET status = status_on(subscriptions, $2)
       WHERE status = 'active' AND end_at < $2 AND line_id IN (${LINES_IN_ZONE})
       RETURNING *
     )
     SELECT id, user_id, line_id, end_at, line FROM ended JOIN line_badges USING (line_id)
     WHERE status = 'expired'`,
    [timeZone, today]
  );

const readDueForRenewal = (db, timeZone, today) =>
  queryAll(
    db,
    `SELECT id, user_id, line_id, end_at, line, reminder_key
     FROM subscriptions JOIN line_badges USING (line_id), concat(id, ' ', end_at) AS reminder_key
     WHERE status = 'active' AND end_at BETWEEN $2 AND $3 AND line_id IN (${LINES_IN_ZONE})
       AND NOT EXISTS (
         SELECT FROM receipts WHERE subscription_id = subscriptions.id AND status = 'pending'
       )
       AND NOT EXISTS (
         SELECT FROM inbox_items
         WHERE user_id = subscriptions.user_id AND kind = 'subscription_expiring'
           AND once_key = reminder_key
       )`,
    [timeZone, today, addDaysTo(today, EXPIRY_REMINDER_DAYS)]
  );

const expireAndRemindIn = (timeZone, { pool, clock, pushGateway }) =>
  inTransaction(pool, async (db) => {
    const today = dateIn(timeZone, clock.now());
    const expired = await expireEnded(db, timeZone, today);
    await pushGateway.sendEach(db, expired.map(expiredAlert));

    const endOf = ({ endAt }) => instantIn(timeZone, addDaysTo(endAt, 1), '00:00');
    const due = await readDueForRenewal(db, timeZone, today);
    const reminders = due.map((subscription) => expiringAlert(subscription, endOf(subscription)));
    await pushGateway.sendEach(db, reminders);
  });

// A subscription reads as expired from midnight, so this can wait until its rider is awake.
export const expireAndRemind = async (services) => {
  const zones = await queryAll(services.pool, 'SELECT DISTINCT time_zone FROM organizations');
  const now = services.clock.now();
  for (const { timeZone } of zones) {
    const morning = instantIn(timeZone, dateIn(timeZone, now), MORNING);
    if (now >= morning) await expireAndRemindIn(timeZone, services);
  }
};
