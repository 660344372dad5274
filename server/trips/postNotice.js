import { randomUUID } from 'node:crypto';

import { alertNotice } from './alerts.js';
import { lockTrip } from './readTrips.js';
import { tripExists, tripOver } from './refusals.js';
import { isOver, toTrip } from './tripRecords.js';
import { dateOfNewTime, latestEnd } from './tripTimes.js';
import { inTransaction, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { checkRunsLine, lockLine } from '../lines/lineAccess.js';
import { dateIn } from '../localTime.js';
import { announceTrip } from '../tracking/announceTrip.js';

const moveTrip = async (db, trip, newTime, now) => {
  if (isOver(trip)) throw tripOver();

  const moved = toTrip({ ...trip, date: dateOfNewTime(trip, newTime), departAt: newTime }, now);
  const other = await queryOne(
    db,
    'SELECT id FROM trips WHERE line_id = $1 AND date = $2 AND depart_at = $3 AND id <> $4',
    [trip.lineId, moved.date, newTime, trip.id]
  );
  if (other) throw tripExists();

  await db.query(
    `UPDATE trips
     SET date = $2, depart_at = $3, ends_by = $4, moved_from = slot, revision = revision + 1
     WHERE id = $1`,
    [trip.id, moved.date, newTime, trip.status === 'running' ? latestEnd(moved, now) : null]
  );
  return lockTrip(db, trip.id, now);
};

const saveNotice = async (db, { user, body }, now) => {
  const { id = randomUUID(), lineId, tripId, text, newTime } = body;
  const { rowCount } = await db.query(
    `INSERT INTO notices (id, line_id, trip_id, text, new_time, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, (SELECT id FROM users WHERE id = $6 FOR KEY SHARE), $7)
     ON CONFLICT (id) DO NOTHING`,
    [id, lineId, tripId, text, newTime, user.id, now]
  );
  const saved = await queryOne(
    db,
    `SELECT notices.*, lines.name AS line_name
     FROM notices JOIN lines ON lines.id = line_id
     WHERE notices.id = $1 AND line_id = $2`,
    [id, lineId]
  );
  if (!saved) throw notFound('notice');

  const { lineName, ...notice } = saved;
  return { notice, lineName, isNew: rowCount > 0 };
};

const deliverNotice = async (db, call, services) => {
  const { user, body } = call;
  const now = services.clock.now();
  await checkRunsLine(db, user, body.lineId);
  await lockLine(db, user, body.lineId);
  const trip = body.tripId ? await lockTrip(db, body.tripId, now) : null;
  if (trip && trip.lineId !== body.lineId) throw notFound('trip');

  const { notice, lineName, isNew } = await saveNotice(db, call, now);
  if (!isNew) return { notice };

  const movedTrip = notice.newTime && (await moveTrip(db, trip, notice.newTime, now));
  await alertNotice(db, { notice, trip, lineName, today: dateIn(user.timeZone, now) }, services);
  return { notice, movedTrip };
};

export const postNotice = async (call, services) => {
  const { notice, movedTrip } = await inTransaction(services.pool, (db) =>
    deliverNotice(db, call, services)
  );
  if (movedTrip) {
    await announceTrip(movedTrip, services);
    // The trip may now be on another day, or in another place among the line's trips.
    services.liveFeed.lineChanged(movedTrip.lineId);
  }
  return notice;
};
