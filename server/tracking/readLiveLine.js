import { toLiveTrip } from './liveTrip.js';
import { queryAll } from '../database/query.js';
import { checkLineIsVisible } from '../lines/lineAccess.js';
import { dateIn } from '../localTime.js';
import { readRouteStops } from '../trips/readTrips.js';
import { toTrip, TRIP_COLUMNS, TRIP_TABLES } from '../trips/tripRecords.js';
import { datesOfToday, isOfToday } from '../trips/tripTimes.js';

const SELECT_CURRENT_TRIPS = {
  name: 'read current trips',
  text: `
    SELECT ${TRIP_COLUMNS} FROM ${TRIP_TABLES}
    WHERE trips.id IN (
      SELECT id FROM trips WHERE line_id = $1 AND date BETWEEN $2 AND $3
      UNION ALL
      SELECT id FROM trips WHERE line_id = $1 AND status = 'running'
      UNION ALL
      (SELECT id FROM trips WHERE line_id = $1 AND date > $3 AND status = 'scheduled'
       ORDER BY date, depart_at LIMIT 1)
    )
    ORDER BY date, depart_at`,
};

/** `{ serverTime, trips, nextTrip }` for a line of the user's organization. */
export const readLiveLine = async (user, lineId, services) => {
  const { pool, clock } = services;
  const now = clock.now();
  const today = dateIn(user.timeZone, now);
  const [rows, stops] = await Promise.all([
    queryAll(pool, SELECT_CURRENT_TRIPS, [lineId, datesOfToday(user.timeZone, now).first, today]),
    readRouteStops(pool, lineId),
    checkLineIsVisible(pool, user, lineId),
  ]);

  const trips = rows.map((row) => toTrip({ ...row, stops: row.stops ?? stops }, now));
  const nextTrip = trips.find((trip) => trip.date > today && trip.status === 'scheduled');
  const todays = trips.filter((trip) => trip !== nextTrip && isOfToday(trip, now));
  return {
    serverTime: now.toISOString(),
    trips: await Promise.all(todays.map((trip) => toLiveTrip(trip, now, services))),
    nextTrip: nextTrip ? await toLiveTrip(nextTrip, now, services) : null,
  };
};
