import { alertTripCancelled } from './alerts.js';
import { lockTrip } from './readTrips.js';
import { tripNotStarted, tripOver } from './refusals.js';
import { staffTripRecord } from './tripRecords.js';
import { withLockedTrip } from './withLockedTrip.js';
import { inTransaction, queryAll } from '../database/query.js';
import { announceTrip } from '../tracking/announceTrip.js';
import { learnFromTrip } from '../tracking/history.js';

// Of its progress, a finished trip keeps how far it came and not where the phone last was.
const STOP_SHARING = `
  sharing_id = NULL, revision = revision + 1,
  progress = jsonb_build_object('reachedCount', progress -> 'reachedCount')`;

const markEnded = async (db, trip, now) => {
  const { rowCount } = await db.query(
    `UPDATE trips SET status = 'ended', ${STOP_SHARING} WHERE id = $1 AND status = 'running'`,
    [trip.id]
  );
  if (rowCount > 0) await learnFromTrip(db, trip, now);
  return lockTrip(db, trip.id, now);
};

export const endTrip = async (call, services) => {
  const ended = await withLockedTrip(call, services, (db, trip) => {
    if (trip.status === 'scheduled') throw tripNotStarted();
    if (trip.status === 'cancelled') throw tripOver();
    return markEnded(db, trip, services.clock.now());
  });
  await announceTrip(ended, services);
  return staffTripRecord(ended);
};

export const cancelTrip = async (call, services) => {
  const cancelled = await withLockedTrip(call, services, async (db, trip) => {
    if (trip.status === 'ended') throw tripOver();
    if (trip.status === 'cancelled') return trip;

    const cancelReason = call.body.reason;
    await db.query(
      `UPDATE trips SET status = 'cancelled', cancel_reason = $2, ${STOP_SHARING} WHERE id = $1`,
      [trip.id, cancelReason]
    );
    await alertTripCancelled(db, { ...trip, cancelReason }, services);
    return lockTrip(db, trip.id, services.clock.now());
  });
  await announceTrip(cancelled, services);
  return staffTripRecord(cancelled);
};

export const endForgottenTrips = async (services) => {
  const { pool, clock } = services;
  const now = clock.now();
  const forgotten = await queryAll(
    pool,
    `SELECT id FROM trips WHERE status = 'running' AND ends_by <= $1`,
    [now]
  );
  for (const { id } of forgotten) {
    const end = async (db) => markEnded(db, await lockTrip(db, id, now), now);
    await announceTrip(await inTransaction(pool, end), services);
  }
};
