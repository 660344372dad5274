import { isDemoDeparture } from './timetable.js';
import { DAY, MINUTE, timeAt } from '../../../domain/time.js';
import { departureAt } from '../departureAt.js';

const STEP = 5 * MINUTE;
const OVERDUE_AFTER = 10 * MINUTE;
const TIMES_OF_DAY = Array.from({ length: DAY / STEP }, (_, index) => timeAt(index * STEP, 0));

/** A free time about a quarter of an hour from now, or the day's last. */
const freeDeparture = (line, trips, now) => {
  const { date, departAt: timeNow } = departureAt(now);
  const isTaken = (time) => trips.some((trip) => trip.departAt === time);
  const free = TIMES_OF_DAY.filter((time) => !isDemoDeparture(line, time) && !isTaken(time));
  const later = free.filter((time) => time > timeNow);
  return { date, departAt: later[2] ?? free.at(-1) };
};

/** Keeps one of the line's trips today waiting for the test supervisor to start it. */
export const keepSpareTrip = async (dispatcher, line, trips, now) => {
  const spare = trips.findLast(
    (trip) => trip.status === 'scheduled' && !isDemoDeparture(line, trip.departAt)
  );
  if (!spare) {
    await dispatcher.call(`POST /admin/lines/${line.id}/trips`, freeDeparture(line, trips, now));
  } else if (now - Date.parse(spare.departsAt) > OVERDUE_AFTER) {
    await dispatcher.call(`PATCH /admin/trips/${spare.id}`, freeDeparture(line, trips, now));
  }
};
