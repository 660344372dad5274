import { dueDateOf } from './deletionRequests.js';
import { signOutEverywhere } from '../auth/sessions.js';
import { inTransaction, queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { dateIn } from '../localTime.js';

/** The foreign keys do the rest: what is personal cascades, and boardings lose their rider. */
const erase = (userId, { pool, io }) =>
  inTransaction(pool, async (db) => {
    // The lock keeps a password sign-in from starting a session meanwhile.
    await db.query('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    await signOutEverywhere(db, { userId }, io);
    await db.query('DELETE FROM users WHERE id = $1', [userId]);
  });

export const eraseNow = async ({ user, params }, services) => {
  const requester = await queryOne(
    services.pool,
    'SELECT id FROM users WHERE id = $1 AND org_id = $2 AND deletion_requested_at IS NOT NULL',
    [params.id, user.orgId]
  );
  if (!requester) throw notFound('deletion request');
  await erase(requester.id, services);
};

export const eraseDueAccounts = async (services) => {
  const requesters = await queryAll(
    services.pool,
    `SELECT users.id, deletion_requested_at, time_zone
     FROM users JOIN organizations ON organizations.id = org_id
     WHERE deletion_requested_at IS NOT NULL`
  );
  for (const { id, deletionRequestedAt, timeZone } of requesters) {
    const today = dateIn(timeZone, services.clock.now());
    if (dueDateOf(deletionRequestedAt, timeZone) <= today) await erase(id, services);
  }
};
