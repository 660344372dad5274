import { LRUCache } from 'lru-cache';

import { instantIn, utcOffsetIn } from '../localTime.js';

/** What `toTrip` takes, from `TRIP_TABLES`. */
export const TRIP_COLUMNS = `
  trips.id, trips.line_id, date, depart_at, status, cancel_reason, started_at, ends_by,
  trips.stops, progress, revision, time_zone`;

export const TRIP_TABLES = `
  trips
  JOIN lines ON lines.id = trips.line_id
  JOIN organizations ON organizations.id = lines.org_id`;

// A time zone is slow to work out, and a day's trips leave at few different times.
const departures = new LRUCache({
  max: 10_000,
  memoMethod: (key, stale, { context: { timeZone, date, departAt } }) => {
    const departsAt = instantIn(timeZone, date, departAt);
    return { departsAt, utcOffsetMinutes: utcOffsetIn(timeZone, departsAt) };
  },
});

/** A trip as the server works with it. A forgotten one has ended even before the job says so. */
export const toTrip = (row, now) => {
  const departure = departures.memo(`${row.timeZone} ${row.date} ${row.departAt}`, {
    context: row,
  });
  const isForgotten = row.status === 'running' && row.endsBy <= now;
  return { ...row, ...departure, status: isForgotten ? 'ended' : row.status };
};

export const isOver = (trip) => trip.status === 'ended' || trip.status === 'cancelled';

/** A trip as the tracking functions take it. */
export const routeOf = (trip) => ({ departsAt: trip.departsAt.getTime(), stops: trip.stops });

export const tripRecord = (trip) => {
  const position = trip.status === 'running' ? trip.progress.position : null;
  return {
    id: trip.id,
    lineId: trip.lineId,
    date: trip.date,
    departAt: trip.departAt,
    departsAt: trip.departsAt.toISOString(),
    utcOffsetMinutes: trip.utcOffsetMinutes,
    status: trip.status,
    cancelReason: trip.cancelReason,
    busLat: position && position.lat,
    busLng: position && position.lng,
    busUpdatedAt: position && new Date(position.at).toISOString(),
  };
};

export const staffTripRecord = (trip) => ({
  ...tripRecord(trip),
  line: trip.line,
  endsBy: trip.status === 'running' ? trip.endsBy : null,
  sharedBy: trip.sharedBy,
});
