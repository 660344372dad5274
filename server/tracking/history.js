import { LRUCache } from 'lru-cache';

import { HISTORY_TRIPS, learnRoad } from './arrivals/learnRoad.js';
import { summariseTrip } from './arrivals/summariseTrip.js';
import { before, DAY, MINUTE } from '../../domain/time.js';
import { queryAll } from '../database/query.js';
import { utcOffsetIn } from '../localTime.js';
import { routeOf } from '../trips/tripRecords.js';

const TRAIL_LIFE = 30 * DAY;
const MAX_ROADS_KEPT = 2000;
const UNUSED_ROAD_LIFE = 30 * MINUTE;

export const learnFromTrip = async (db, trip, endedAt) => {
  const trail = await queryAll(
    db,
    `SELECT lat, lng, extract(epoch FROM taken_at) * 1000 AS at
     FROM trip_fixes WHERE trip_id = $1 ORDER BY taken_at`,
    [trip.id]
  );
  const summary = summariseTrip(routeOf(trip), trail);
  if (!summary) return;

  await db.query(
    'INSERT INTO trip_summaries (trip_id, line_id, ended_at, summary) VALUES ($1, $2, $3, $4)',
    [trip.id, trip.lineId, endedAt, JSON.stringify(summary)]
  );
};

// Rush hour follows the clocks, so a 07:00 trip in winter is matched with one at 07:00 in summer.
const onClocksOf = ({ timeZone, utcOffsetMinutes }, summary) => {
  const minutesPutForward = utcOffsetMinutes - utcOffsetIn(timeZone, new Date(summary.departsAt));
  return { ...summary, departsAt: summary.departsAt - minutesPutForward * MINUTE };
};

// Only trips that ended before this one began count, so every server learns the same road for it.
const readRoad = async (db, trip) => {
  const history = await queryAll(
    db,
    `SELECT summary FROM trip_summaries WHERE line_id = $1 AND ended_at <= $2
     ORDER BY ended_at DESC LIMIT $3`,
    [trip.lineId, trip.startedAt, HISTORY_TRIPS]
  );
  const summaries = history.map((row) => onClocksOf(trip, row.summary));
  return learnRoad(routeOf(trip), summaries);
};

/** Gives `roadOf(trip)`, which reads a running trip's history once, and again if it is moved. */
export const createRoadMemory = (pool) => {
  const roads = new LRUCache({
    max: MAX_ROADS_KEPT,
    ttl: UNUSED_ROAD_LIFE,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    fetchMethod: (key, stale, { context: trip }) => readRoad(pool, trip),
  });
  return (trip) => roads.fetch(`${trip.id} ${trip.departAt}`, { context: trip });
};

export const deleteOldTrails = async ({ pool, clock }) => {
  const oldest = before(clock.now(), TRAIL_LIFE);
  await pool.query('DELETE FROM trip_fixes WHERE taken_at <= $1', [oldest]);
  await pool.query('DELETE FROM trip_summaries WHERE ended_at <= $1', [oldest]);
};
