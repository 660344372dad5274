import { lockTrip } from './readTrips.js';
import { datePassed, tripExists, tripOver, tripStarted } from './refusals.js';
import { toTrip, TRIP_COLUMNS, TRIP_TABLES, tripRecord } from './tripRecords.js';
import { withLockedTrip } from './withLockedTrip.js';
import { addDaysTo, daysBetween } from '../../domain/time.js';
import { inTransaction, queryAll, queryOne } from '../database/query.js';
import { PAGE_QUERY_LIMIT, pageOf, wholeList } from '../http/lists.js';
import { checkLineIsVisible, lockLine } from '../lines/lineAccess.js';
import { dateIn } from '../localTime.js';

const datesOf = ({ date, repeat }) => {
  if (!repeat) return [date];
  const length = daysBetween(date, repeat.until) + 1;
  const term = Array.from({ length }, (_, days) => addDaysTo(date, days));
  return term.filter((day) => repeat.weekdays.includes(new Date(day).getUTCDay()));
};

const toRecords = (rows, now) => rows.map((row) => tripRecord(toTrip(row, now)));

export const listTimetable = async ({ user, params, query }, { pool, clock }) => {
  const now = clock.now();
  await checkLineIsVisible(pool, user, params.id);
  const rows = await queryAll(
    pool,
    `SELECT ${TRIP_COLUMNS} FROM ${TRIP_TABLES}
     WHERE line_id = $1 AND date >= $2 AND date + depart_at > $3
     ORDER BY date, depart_at LIMIT $4`,
    [params.id, dateIn(user.timeZone, now), query.after ?? '-infinity', PAGE_QUERY_LIMIT]
  );
  return pageOf(toRecords(rows, now), (trip) => `${trip.date}T${trip.departAt}`);
};

export const addTrips = async ({ user, params, body }, services) => {
  const now = services.clock.now();
  const rows = await inTransaction(services.pool, async (db) => {
    await lockLine(db, user, params.id);
    if (body.date < dateIn(user.timeZone, now)) throw datePassed();
    return queryAll(
      db,
      `WITH added AS (
         INSERT INTO trips (line_id, date, depart_at) SELECT $1, unnest($2::date[]), $3
         ON CONFLICT DO NOTHING
         RETURNING *
       )
       SELECT *, $4::text AS time_zone FROM added ORDER BY date`,
      [params.id, datesOf(body), body.departAt, user.timeZone]
    );
  });
  services.liveFeed.lineChanged(params.id);
  return wholeList(toRecords(rows, now));
};

export const changeTrip = async (call, services) => {
  const now = services.clock.now();
  const changed = await withLockedTrip(call, services, async (db, trip) => {
    const { date = trip.date, departAt = trip.departAt } = call.body;
    if (trip.startedAt) throw tripStarted();
    if (trip.status === 'cancelled') throw tripOver();
    if (date < dateIn(trip.timeZone, now)) throw datePassed();

    const other = await queryOne(
      db,
      `SELECT id FROM trips
       WHERE line_id = $1 AND id <> $2 AND ((date = $3 AND depart_at = $4) OR slot = $3 + $4)`,
      [trip.lineId, trip.id, date, departAt]
    );
    if (other) throw tripExists();

    await db.query(
      `UPDATE trips SET date = $2, depart_at = $3, moved_from = NULL, revision = revision + 1
       WHERE id = $1`,
      [trip.id, date, departAt]
    );
    return lockTrip(db, trip.id, now);
  });
  services.liveFeed.lineChanged(changed.lineId);
  return tripRecord(changed);
};

export const deleteTrips = async (call, services) => {
  const lineId = await withLockedTrip(call, services, async (db, trip) => {
    if (trip.startedAt) throw tripStarted();
    if (call.query.andLater) {
      await db.query(
        `DELETE FROM trips AS later USING trips AS chosen
         WHERE chosen.id = $1 AND later.line_id = chosen.line_id AND later.started_at IS NULL
           AND later.slot > chosen.slot AND later.slot::time = chosen.slot::time`,
        [trip.id]
      );
    }
    await db.query('DELETE FROM trips WHERE id = $1', [trip.id]);
    return trip.lineId;
  });
  services.liveFeed.lineChanged(lineId);
};
