import { TZDate, tzOffset } from '@date-fns/tz';

import { dateAt } from '../domain/time.js';

export const utcOffsetIn = (timeZone, instant) => tzOffset(timeZone, instant);

export const dateIn = (timeZone, instant) => dateAt(instant, utcOffsetIn(timeZone, instant));

/** The instant at which clocks in the zone show that `YYYY-MM-DD` and `HH:mm`. */
export const instantIn = (timeZone, date, time) => {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
};
