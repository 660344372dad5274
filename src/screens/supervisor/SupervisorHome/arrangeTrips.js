import { search } from '../../../../domain/search';
import { HOUR } from '../../../../domain/time';
import { isOver } from '../../../state/trips';
import { tripAsOfNow } from '../tripAsOfNow';

const MISSED_AFTER = 2 * HOUR;
const GROUPS = ['running', 'coming', 'missed', 'over'];

const groupOf = (trip, now) => {
  if (isOver(trip)) return 'over';
  if (trip.status === 'running') return 'running';
  return now - Date.parse(trip.departsAt) > MISSED_AFTER ? 'missed' : 'coming';
};

/** The one trip that heads the screen, if any is left today, and the others. */
export const chooseLead = (listedTrips, { ownTripId, userId, now }) => {
  const trips = listedTrips.map((trip) => tripAsOfNow(trip, { ownTripId, now }));

  const running = trips.filter(({ status }) => status === 'running');
  const lead =
    running.find(({ id }) => id === ownTripId) ??
    running.find(({ sharedBy }) => sharedBy?.id === userId) ??
    running[0] ??
    trips.find((trip) => groupOf(trip, now) === 'coming');
  return { lead, others: trips.filter((trip) => trip !== lead) };
};

/** The trips of the lines that match `query`, each group under its heading. */
export const toRows = (trips, { query, now }) => {
  const matches = search(trips, query, ({ line }) => `${line.number} ${line.name}`);
  return GROUPS.flatMap((group) => {
    const rows = matches
      .filter((trip) => groupOf(trip, now) === group)
      .map((trip) => ({ key: trip.id, kind: group, trip }));
    return rows.length > 0 ? [{ key: group, kind: 'heading' }, ...rows] : [];
  });
};
