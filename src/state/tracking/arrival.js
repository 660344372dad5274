import { isStale } from '../../../domain/position';
import { MINUTE, timeAt } from '../../../domain/time';

const TIME_TO_PRESS_START = MINUTE;

export const hasPosition = (trip) => trip.status === 'running' && trip.busUpdatedAt !== null;

export const isTracked = (trip, now) => hasPosition(trip) && !isStale(trip.busUpdatedAt, now);

export const leavesAt = (trip) => Date.parse(trip.stops[0].scheduledAt);

const isWaitingToLeave = (trip, now) => {
  const [first] = trip.stops;
  return now < leavesAt(trip) && (!first.passed || trip.atStopId === first.stopId);
};

const runningState = (trip, call, now) => {
  const isAtStop = trip.atStopId === call.stopId;
  if (call.passed && !isAtStop) return 'passed';
  if (!hasPosition(trip)) return 'noPosition';
  if (!isTracked(trip, now)) return 'stale';
  if (isWaitingToLeave(trip, now)) return 'waiting';
  return isAtStop ? 'here' : 'live';
};

const stateOf = (trip, call, now) => {
  if (trip.status === 'running') return runningState(trip, call, now);
  if (trip.status !== 'scheduled') return trip.status;
  return now > leavesAt(trip) + TIME_TO_PRESS_START ? 'overdue' : 'timetable';
};

/** What one trip means for one stop, or null if the trip does not call there. */
export const arrivalOf = (trip, stopId, now) => {
  const index = trip.stops.findIndex((call) => call.stopId === stopId);
  if (index < 0) return null;

  const call = trip.stops[index];
  const state = stateOf(trip, call, now);
  const at = state === 'here' ? now : Date.parse(call.expectedAt ?? call.scheduledAt);
  return {
    trip,
    state,
    at,
    time: timeAt(at, trip.utcOffsetMinutes),
    isLive: ['live', 'waiting', 'here'].includes(state),
    // Only a position at the stop says that the bus is there, so the countdown ends at one.
    minutes: Math.max(Math.round((at - now) / MINUTE), 1),
    minutesLate: Math.round((at - Date.parse(call.scheduledAt)) / MINUTE),
    stopsAway: trip.stops.slice(0, index + 1).filter(({ passed }) => !passed).length,
  };
};
