import { tzOffset } from '@date-fns/tz';

import { dateAt, DAY, MINUTE, timeAt } from '../domain/time.js';

export const utcOffsetIn = (timeZone, instant) => tzOffset(timeZone, instant);

export const dateIn = (timeZone, instant) => dateAt(instant, utcOffsetIn(timeZone, instant));

/**
 * The instant at which clocks in the zone first show that `YYYY-MM-DD` and `HH:mm`, or would have
 * if summer time had not skipped it. `TZDate` settles a repeated hour by the machine's own zone.
 */
export const instantIn = (timeZone, date, time) => {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const byOffsetAt = (moment) => new Date(asUtc - utcOffsetIn(timeZone, new Date(moment)) * MINUTE);
  const showsTime = (instant) => timeAt(instant, utcOffsetIn(timeZone, instant)) === time;

  const candidates = [byOffsetAt(asUtc - DAY), byOffsetAt(asUtc + DAY)];
  return candidates.find(showsTime) ?? candidates[0];
};
