import { PASS_HOLDER_COLUMNS } from './roster.js';
import { queryAll } from '../database/query.js';

/**
 * Gives each scan its `trip`, if that has started and the user runs its line, and its
 * `subscription`, if that is of the user's organization.
 */
export const lookUpScans = async (db, user, scans) => {
  const trips = await queryAll(
    db,
    `SELECT id, line_id, date, started_at FROM trips
     WHERE id = ANY($1) AND started_at IS NOT NULL
       AND line_id IN (SELECT line_id FROM line_staff WHERE user_id = $2)`,
    [scans.map((scan) => scan.tripId), user.id]
  );
  // The lock keeps a rider from being erased before their boarding is stored.
  const subscriptions = await queryAll(
    db,
    `SELECT ${PASS_HOLDER_COLUMNS} FROM subscriptions JOIN users ON users.id = user_id
     WHERE subscriptions.id = ANY($1) AND org_id = $2
     FOR KEY SHARE OF users`,
    [scans.map((scan) => scan.subscriptionId), user.orgId]
  );

  return scans.map((scan) => ({
    ...scan,
    trip: trips.find(({ id }) => id === scan.tripId),
    subscription: subscriptions.find(
      ({ subscriptionId }) => subscriptionId === scan.subscriptionId
    ),
  }));
};
