import { LRUCache } from 'lru-cache';

import { busNearAlert } from './alerts.js';
import { isStale, STALE_AFTER } from '../../domain/position.js';
import { BUS_ALERT_MINUTES } from '../../domain/schemas/account.js';
import { after, MINUTE, timeAt } from '../../domain/time.js';
import { inTransaction, queryAll } from '../database/query.js';

const MAX_WARNINGS_KEPT = 20_000;

const warningsDue = (trip, now) =>
  trip.stops
    .filter((stop) => stop.expectedAt)
    .map(({ stopId, expectedAt }) => {
      const minutes = Math.max(1, Math.round((new Date(expectedAt) - now) / MINUTE));
      const warning = BUS_ALERT_MINUTES.find((choice) => minutes <= choice);
      return { key: `${trip.id} ${stopId} ${warning}`, stopId, expectedAt, minutes, warning };
    })
    .filter((stop) => stop.warning);

const readWaitingRiders = (db, trip, due) =>
  queryAll(
    db,
    `SELECT stops.id AS stop_id, stops.name AS stop_name, array_agg(users.id) AS user_ids
     FROM unnest($3::uuid[], $4::integer[]) AS due (stop_id, warning)
     JOIN stops ON stops.id = due.stop_id
     JOIN subscriptions ON pickup_stop_id = stops.id
     JOIN users ON users.id = subscriptions.user_id
     WHERE end_at >= $2 AND status <> 'cancelled' AND bus_alert_minutes >= due.warning
       AND NOT EXISTS (SELECT FROM boardings WHERE trip_id = $1 AND user_id = users.id)
     GROUP BY stops.id`,
    [trip.id, trip.date, due.map((stop) => stop.stopId), due.map((stop) => stop.warning)]
  );

/**
 * Gives `alertIfBusIsNear(liveTrip)`. Riders are looked up when their stop comes within a warning's
 * minutes, not at every fix. It is the inbox that holds each to one alert a trip.
 */
export const createBusAlerts = ({ pool, clock, pushGateway }) => {
  const given = new LRUCache({ max: MAX_WARNINGS_KEPT });

  const alertRiders = (trip, { userIds, stopName, minutes, expectedAt }, now) => {
    const time = timeAt(expectedAt, trip.utcOffsetMinutes);
    const { title, body } = busNearAlert({ minutes, stopName, time });
    return inTransaction(pool, (db) =>
      pushGateway.send(userIds, title, body, {
        db,
        kind: 'bus_near',
        data: { lineId: trip.lineId, tripId: trip.id },
        onceKey: trip.id,
        expiresAt: after(now, Math.min(minutes * MINUTE, STALE_AFTER)),
      })
    );
  };

  return async (trip) => {
    const now = clock.now();
    if (isStale(trip.busUpdatedAt, now)) return;
    const due = warningsDue(trip, now).filter(({ key }) => !given.has(key));
    if (due.length === 0) return;

    for (const riders of await readWaitingRiders(pool, trip, due)) {
      const stop = due.find(({ stopId }) => stopId === riders.stopId);
      await alertRiders(trip, { ...stop, ...riders }, now);
    }
    due.forEach(({ key }) => given.set(key, true));
  };
};
