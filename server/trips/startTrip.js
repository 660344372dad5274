import { randomUUID } from 'node:crypto';

import { alertTripStarted } from './alerts.js';
import { lockTrip, readRouteStops } from './readTrips.js';
import { lineHasNoStops, tripNotToday, tripOver } from './refusals.js';
import { isOver, staffTripRecord } from './tripRecords.js';
import { isOfToday, latestEnd } from './tripTimes.js';
import { withLockedTrip } from './withLockedTrip.js';
import { announceTrip } from '../tracking/announceTrip.js';
import { NO_PROGRESS } from '../tracking/progress/applyFix.js';
import { signSharingToken } from '../tracking/sharing.js';

const FEWEST_STOPS = 2;

const setOff = async (db, trip, services) => {
  const now = services.clock.now();
  if (!isOfToday(trip, now)) throw tripNotToday();

  const stops = await readRouteStops(db, trip.lineId);
  if (stops.length < FEWEST_STOPS) throw lineHasNoStops();

  await db.query(
    `UPDATE trips SET status = 'running', started_at = $2, ends_by = $3, stops = $4, progress = $5
     WHERE id = $1`,
    [trip.id, now, latestEnd({ ...trip, stops }, now), JSON.stringify(stops), NO_PROGRESS]
  );
  await alertTripStarted(db, trip, services);
};

/** Starts a trip, or takes a running one over. Either way the caller's phone now shares it. */
export const startTrip = async (call, services) => {
  const { user, sessionId } = call;
  const sharingId = randomUUID();

  const started = await withLockedTrip(call, services, async (db, trip) => {
    if (isOver(trip)) throw tripOver();
    if (trip.status === 'scheduled') await setOff(db, trip, services);
    await db.query(
      `UPDATE trips SET sharing_id = $3, revision = revision + 1,
         shared_by = (SELECT id FROM users WHERE id = $2 FOR KEY SHARE)
       WHERE id = $1`,
      [trip.id, user.id, sharingId]
    );
    return lockTrip(db, trip.id, services.clock.now());
  });
  await announceTrip(started, services);

  const claims = { tripId: started.id, sharingId, sessionId };
  return { ...staffTripRecord(started), sharingToken: await signSharingToken(claims, services) };
};
