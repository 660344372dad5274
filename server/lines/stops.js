import { randomUUID } from 'node:crypto';

import { checkUnused } from './checkUnused.js';
import { withLockedLine } from './withLockedLine.js';
import { MAX_STOPS_PER_LINE } from '../../domain/limits.js';
import { queryAll, queryOne } from '../database/query.js';
import { invalidInput, notFound, Refusal } from '../http/Refusal.js';
import { wholeList } from '../http/lists.js';
import { dateIn } from '../localTime.js';

export const readStops = (db, lineId) =>
  queryAll(db, 'SELECT * FROM stops WHERE line_id = $1 ORDER BY "order"', [lineId]);

const readStop = async (db, user, stopId) => {
  const stop = await queryOne(
    db,
    'SELECT stops.* FROM stops JOIN lines ON lines.id = line_id WHERE stops.id = $1 AND org_id = $2',
    [stopId, user.orgId]
  );
  if (!stop) throw notFound('stop');
  return stop;
};

const checkOffsetsNeverFall = async (db, lineId) => {
  const offsets = (await readStops(db, lineId)).map((stop) => stop.scheduledOffsetMin);
  if (offsets.some((offset, index) => index > 0 && offset < offsets[index - 1])) {
    throw new Refusal(400, 'offsets_fall', 'A stop would be due before the one ahead of it.');
  }
};

// One that is unpaid or over holds nothing up: its stops are checked again with its next receipt.
const checkPickupsComeFirst = async (db, lineId, today) => {
  const { count } = await queryOne(
    db,
    `SELECT count(*) FROM subscriptions
     JOIN stops AS pickup ON pickup.id = pickup_stop_id
     JOIN stops AS drop_off ON drop_off.id = drop_stop_id
     WHERE subscriptions.line_id = $1 AND drop_off."order" < pickup."order"
       AND status_on(subscriptions, $2) IN ('pending_review', 'active')`,
    [lineId, today]
  );
  if (count > 0) {
    const message = `That puts a drop-off before its pickup in subscriptions (${count}).`;
    throw new Refusal(409, 'order_in_use', message, { count });
  }
};

export const addStop = ({ user, params, body }, services) =>
  withLockedLine(user, params.id, services, async (db) => {
    const { id = randomUUID(), name, lat, lng, scheduledOffsetMin } = body;
    const stops = await readStops(db, params.id);
    const sentBefore = stops.find((stop) => stop.id === id);
    if (sentBefore) return sentBefore;
    if (stops.length >= MAX_STOPS_PER_LINE) {
      throw new Refusal(409, 'too_many_stops', `A line has at most ${MAX_STOPS_PER_LINE} stops.`);
    }

    const stop = await queryOne(
      db,
      `INSERT INTO stops (id, line_id, "order", name, lat, lng, scheduled_offset_min)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (id) DO NOTHING
       RETURNING *`,
      [id, params.id, stops.length + 1, name, lat, lng, scheduledOffsetMin]
    );
    if (!stop) throw notFound('stop');
    await checkOffsetsNeverFall(db, params.id);
    return stop;
  });

export const changeStop = async ({ user, params, body }, services) => {
  const { lineId } = await readStop(services.pool, user, params.id);
  return withLockedLine(user, lineId, services, async (db) => {
    await db.query(
      `UPDATE stops SET
         name = coalesce($2, name), lat = coalesce($3, lat), lng = coalesce($4, lng),
         scheduled_offset_min = coalesce($5, scheduled_offset_min)
       WHERE id = $1`,
      [params.id, body.name, body.lat, body.lng, body.scheduledOffsetMin]
    );
    await checkOffsetsNeverFall(db, lineId);
    return readStop(db, user, params.id);
  });
};

export const reorderStops = ({ user, params, body: { stopIds } }, services) =>
  withLockedLine(user, params.id, services, async (db) => {
    const stops = await readStops(db, params.id);
    const namesEachOnce =
      stopIds.length === stops.length && stops.every((stop) => stopIds.includes(stop.id));
    if (!namesEachOnce) throw invalidInput({ stopIds: 'required' });

    await db.query(
      `UPDATE stops SET "order" = places.place, scheduled_offset_min = places.minutes
       FROM unnest($1::uuid[], $2::integer[]) WITH ORDINALITY AS places (id, minutes, place)
       WHERE stops.id = places.id`,
      [stopIds, stops.map((stop) => stop.scheduledOffsetMin)]
    );
    await checkPickupsComeFirst(db, params.id, dateIn(user.timeZone, services.clock.now()));
    return wholeList(await readStops(db, params.id));
  });

export const deleteStop = async ({ user, params }, services) => {
  const { lineId } = await readStop(services.pool, user, params.id);
  await withLockedLine(user, lineId, services, async (db) => {
    const stop = await readStop(db, user, params.id);
    // Riders who follow a running trip still need the name of each of its stops.
    const uses = await queryOne(
      db,
      `SELECT
         (SELECT count(*) FROM subscriptions WHERE $1 IN (pickup_stop_id, drop_stop_id))
           AS subscriptions,
         (SELECT count(*) FROM trips WHERE line_id = $2 AND status = 'running') AS trips`,
      [stop.id, lineId]
    );
    checkUnused(uses);

    await db.query('DELETE FROM stops WHERE id = $1', [stop.id]);
    await db.query('UPDATE stops SET "order" = "order" - 1 WHERE line_id = $1 AND "order" > $2', [
      lineId,
      stop.order,
    ]);
  });
};
