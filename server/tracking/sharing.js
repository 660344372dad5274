import { after, DAY } from '../../domain/time.js';
import { queryOne } from '../database/query.js';
import { forbidden, signedOut } from '../http/Refusal.js';
import { sharingTakenOver, tripOver } from '../trips/refusals.js';
import { isOver, toTrip, TRIP_COLUMNS, TRIP_TABLES } from '../trips/tripRecords.js';

// Longer than any trip, so that what stops a token is the checks in readSharedTrip.
const SHARING_TOKEN_LIFE = 3 * DAY;

/** `claims` is `{ tripId, sharingId, sessionId }`. */
export const signSharingToken = (claims, { tokens, clock }) =>
  tokens.sign('sharing', claims, after(clock.now(), SHARING_TOKEN_LIFE));

/** The access rule for whoever holds a sharing token. */
export const sharingPhone = async ({ token }, { tokens }) => ({
  sharing: await tokens.verify('sharing', token),
});

const SELECT_SHARED_TRIP = {
  name: 'read shared trip',
  text: `
    SELECT ${TRIP_COLUMNS}, sharing_id,
      EXISTS (SELECT FROM sessions WHERE id = $2) AS is_signed_in,
      EXISTS (SELECT FROM line_staff WHERE line_id = lines.id AND user_id = shared_by) AS is_staff
    FROM ${TRIP_TABLES} WHERE trips.id = $1`,
};

/** The trip of a sharing token, as long as its phone may still share it. */
export const readSharedTrip = async (db, { tripId, sharingId, sessionId }, now) => {
  const row = await queryOne(db, SELECT_SHARED_TRIP, [tripId, sessionId]);
  const trip = row && toTrip(row, now);

  if (!trip || isOver(trip)) throw tripOver();
  if (trip.sharingId !== sharingId) throw sharingTakenOver();
  if (!trip.isSignedIn) throw signedOut();
  if (!trip.isStaff) throw forbidden();
  return trip;
};
