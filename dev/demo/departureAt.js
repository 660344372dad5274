import { DEMO_TIME_ZONE } from './data/organizations.js';
import { dateAt, timeAt } from '../../domain/time.js';
import { utcOffsetIn } from '../../server/localTime.js';

/** The `date` and `departAt` of a demo trip that leaves at an instant. */
export const departureAt = (instant) => {
  const utcOffset = utcOffsetIn(DEMO_TIME_ZONE, new Date(instant));
  return { date: dateAt(instant, utcOffset), departAt: timeAt(instant, utcOffset) };
};
