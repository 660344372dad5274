import { announceTrip } from './announceTrip.js';
import { applyFix } from './progress/applyFix.js';
import { readSharedTrip } from './sharing.js';
import { forbidden } from '../http/Refusal.js';
import { routeOf } from '../trips/tripRecords.js';

// Riders don't wait for the disk: if a crash of the database loses a fix, the next one is due soon.
const SAVE_PROGRESS = {
  name: 'save progress',
  text: `
    WITH saved AS (
      UPDATE trips SET progress = $3, revision = revision + 1 WHERE id = $1 AND revision = $2
      RETURNING id
    ), trail AS (
      INSERT INTO trip_fixes (trip_id, taken_at, lat, lng) SELECT id, $5, $6, $7 FROM saved WHERE $4
    )
    SELECT set_config('synchronous_commit', 'off', true) FROM saved`,
};

/** The trip after the fix, or null if the fix did not move its bus. */
const saveFix = async (sharing, fix, services) => {
  const { fixPool, clock } = services;
  const trip = await readSharedTrip(fixPool, sharing, clock.now());
  const progress = applyFix(trip.progress, fix, routeOf(trip));
  if (progress === trip.progress) return null;

  const hasMoved = progress.position?.at !== trip.progress.position?.at;
  const { rowCount } = await fixPool.query(SAVE_PROGRESS, [
    trip.id,
    trip.revision,
    progress,
    hasMoved,
    new Date(fix.at),
    fix.lat,
    fix.lng,
  ]);
  // The trip changed after it was read, so the fix is judged again.
  if (rowCount === 0) return saveFix(sharing, fix, services);

  return hasMoved ? { ...trip, progress, revision: trip.revision + 1 } : null;
};

export const takeFix = async ({ sharing, params, body }, services) => {
  if (params.id !== sharing.tripId) throw forbidden();
  await services.rateLimits.callsByUser.spend(sharing.tripId);

  const { ageMs, ...reading } = body;
  const fix = { ...reading, at: services.clock.now().getTime() - Math.round(ageMs) };
  const trip = await saveFix(sharing, fix, services);
  if (!trip) return;

  const liveTrip = await announceTrip(trip, services);
  await services.alertIfBusIsNear(liveTrip);
};
