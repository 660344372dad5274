import { toTrip, TRIP_COLUMNS, TRIP_TABLES } from './tripRecords.js';
import { datesOfToday, isOfToday } from './tripTimes.js';
import { queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';

const SELECT_STAFF_TRIPS = `
  SELECT ${TRIP_COLUMNS}, line,
    (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = shared_by) AS shared_by
  FROM ${TRIP_TABLES} JOIN line_badges USING (line_id)`;

/** Reads a trip and holds it for the transaction. Its passes can be scanned meanwhile. */
export const lockTrip = async (db, tripId, now) => {
  const row = await queryOne(
    db,
    `${SELECT_STAFF_TRIPS} WHERE trips.id = $1 FOR NO KEY UPDATE OF trips`,
    [tripId]
  );
  if (!row) throw notFound('trip');
  return toTrip(row, now);
};

/** Today's trips on the lines that the user runs. */
export const readTodaysTrips = async (db, user, now) => {
  const { first, last } = datesOfToday(user.timeZone, now);
  const rows = await queryAll(
    db,
    `${SELECT_STAFF_TRIPS}
     WHERE trips.line_id = ANY(ARRAY(SELECT line_id FROM line_staff WHERE user_id = $1))
       AND (date BETWEEN $2 AND $3 OR status = 'running')
     ORDER BY date, depart_at, lines.number`,
    [user.id, first, last]
  );
  return rows.map((row) => toTrip(row, now)).filter((trip) => isOfToday(trip, now));
};

/** The line's stops as they are now, which a trip follows until its start takes a copy. */
export const readRouteStops = (db, lineId) =>
  queryAll(
    db,
    'SELECT id, lat, lng, scheduled_offset_min FROM stops WHERE line_id = $1 ORDER BY "order"',
    [lineId]
  );
