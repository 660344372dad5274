import { arrivalOf, leavesAt } from './arrival';
import { dateAt, HOUR, MINUTE } from '../../../domain/time';

const MIDNIGHT_OVERLAP = 2 * HOUR;
const LONGEST_WAIT = HOUR;
const SHORT_WAIT = 15 * MINUTE;

const todayFor = (trip, now) => dateAt(now, trip.utcOffsetMinutes);

const isRecent = (trip, now) =>
  trip.date >= todayFor(trip, now) ||
  now - Date.parse(trip.busUpdatedAt ?? trip.departsAt) <= MIDNIGHT_OVERLAP;

/** A line as it stands today, though it may have been saved on an earlier day. */
const asOfToday = ({ trips, nextTrip }, now) => {
  const hasItsDayCome = nextTrip && nextTrip.date <= todayFor(nextTrip, now);
  const known = hasItsDayCome ? [...trips, nextTrip] : trips;
  return {
    trips: known.filter((trip) => isRecent(trip, now)),
    nextTrip: hasItsDayCome ? null : nextTrip,
  };
};

const isOver = ({ state }) => state === 'ended' || state === 'cancelled';

const isComing = (arrival, now) => {
  if (arrival.state === 'overdue') return now - leavesAt(arrival.trip) <= LONGEST_WAIT;
  return !isOver(arrival) && arrival.state !== 'passed';
};

/** The soonest that a bus is believed to come. It puts a stop's buses in order. */
const soonestAt = ({ trip, state, at }, now) => {
  if (state === 'overdue') return at + (now - leavesAt(trip));
  // A silent bus that is long past its time must not hide one that is really near.
  return now - at > SHORT_WAIT ? now + LONGEST_WAIT : at;
};

/** A bus that has just gone by or been cancelled is the news, unless the next one is near. */
const leadOf = (arrivals, next, now) => {
  if (next && (next.trip.status === 'running' || next.at - now <= SHORT_WAIT)) return next;
  const earlier = arrivals.filter(({ at }) => !next || at < next.at).reverse();
  const isNews = ({ state, at }) =>
    state === 'passed' || (state === 'cancelled' && now - at <= LONGEST_WAIT);
  return earlier.find(isNews) ?? next ?? earlier.find(isOver) ?? null;
};

// With no word from the server, nobody can say that a trip has not started.
const withoutGuessing = (arrival) =>
  arrival.state === 'overdue' ? { ...arrival, state: 'timetable' } : arrival;

/**
 * What a rider at a stop needs to know: today's `trips`, the arrivals still `coming` in order, the
 * `lead` arrival to speak of first, and the `next` one after it, which may be on a later day.
 */
export const outlookFor = ({ line, stopId, now, isCurrent }) => {
  const { trips, nextTrip } = asOfToday(line, now);
  const arrivals = trips.flatMap((trip) => arrivalOf(trip, stopId, now) ?? []);
  const coming = arrivals
    .filter((arrival) => isComing(arrival, now))
    .sort((first, second) => soonestAt(first, now) - soonestAt(second, now))
    .map((arrival) => (isCurrent ? arrival : withoutGuessing(arrival)));

  const lead = leadOf(arrivals, coming[0], now);
  const onLaterDay = nextTrip && arrivalOf(nextTrip, stopId, now);
  const next = coming.find((arrival) => arrival !== lead) ?? onLaterDay;
  return { state: lead?.state ?? 'noTrip', trips, coming, lead, next };
};
