import { addDaysTo, MINUTE } from '../../../domain/time.js';
import { departureAt } from '../departureAt.js';
import { isOver, planJourney } from './journey.js';

const HALF_HOUR = 30 * MINUTE;
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
const DAYS_AHEAD = 14;

/** Whether the demo buses run a line's trip at that time. Any other trip is left to people. */
export const isDemoDeparture = (line, departAt) =>
  line.allDay ? /:[03]0$/.test(departAt) : line.departures.includes(departAt);

export const scheduleComingWeeks = async (dispatcher, line, now) => {
  const { date: today, departAt: timeNow } = departureAt(now);
  const repeat = { weekdays: SUNDAY_TO_THURSDAY, until: addDaysTo(today, DAYS_AHEAD) };
  for (const departAt of line.departures) {
    const date = departAt > timeNow ? today : addDaysTo(today, 1);
    await dispatcher.call(`POST /admin/lines/${line.id}/trips`, { date, departAt, repeat });
  }
};

export const halfHourOf = (now) => Math.floor(now / HALF_HOUR);

/** An all-day line leaves every half hour. Only the trips around now are made, to keep lists short. */
export const scheduleHalfHours = async (dispatcher, line, now) => {
  for (const step of [-1, 0, 1, 2]) {
    const departsAt = (halfHourOf(now) + step) * HALF_HOUR;
    const departure = departureAt(departsAt);
    const wasYesterday = departure.date < departureAt(now).date;
    if (wasYesterday || isOver(planJourney(line.route, departsAt), now)) continue;
    await dispatcher.call(`POST /admin/lines/${line.id}/trips`, departure);
  }
};
