import { addDaysTo, after, before, HOUR, MINUTE } from '../../domain/time.js';
import { dateIn, instantIn } from '../localTime.js';

const MIDNIGHT_OVERLAP = 2 * HOUR;
const LONGEST_MOVE_OVER_MIDNIGHT = 6 * HOUR;
const SLOWEST_TIMETABLE_MULTIPLE = 2;
const TIME_TO_SPARE = 90 * MINUTE;

/** Today's trips include a 23:50 that has not left by 00:05, and a 00:10 at 23:55. */
export const isOfToday = (trip, now) =>
  trip.date === dateIn(trip.timeZone, now) ||
  trip.status === 'running' ||
  (trip.status === 'scheduled' && Math.abs(trip.departsAt - now) <= MIDNIGHT_OVERLAP);

/** The dates between which today's trips lie, but for those still running. */
export const datesOfToday = (timeZone, now) => ({
  first: dateIn(timeZone, before(now, MIDNIGHT_OVERLAP)),
  last: dateIn(timeZone, after(now, MIDNIGHT_OVERLAP)),
});

/** When a trip that is running now counts as forgotten. */
export const latestEnd = ({ departsAt, stops }, now) => {
  const timetabled = stops.at(-1).scheduledOffsetMin * MINUTE;
  const longestRun = timetabled * SLOWEST_TIMETABLE_MULTIPLE + TIME_TO_SPARE;
  return new Date(Math.max(departsAt, now) + longestRun);
};

/** A 23:50 trip that is put off to 00:10 leaves on the next day. */
export const dateOfNewTime = ({ date, departsAt, timeZone }, newTime) => {
  const isShortMove = (day) =>
    Math.abs(instantIn(timeZone, day, newTime) - departsAt) <= LONGEST_MOVE_OVER_MIDNIGHT;
  return [addDaysTo(date, 1), addDaysTo(date, -1)].find(isShortMove) ?? date;
};
