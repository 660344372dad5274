export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant, milliseconds) => new Date(instant.getTime() + milliseconds);

export const before = (instant, milliseconds) => after(instant, -milliseconds);

const wallClock = (instant, utcOffsetMinutes) =>
  new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE).toISOString();

/** The `YYYY-MM-DD` of an instant where clocks are that far ahead of UTC. */
export const dateAt = (instant, utcOffsetMinutes) =>
  wallClock(instant, utcOffsetMinutes).slice(0, 10);

/** The `HH:mm` of an instant where clocks are that far ahead of UTC. */
export const timeAt = (instant, utcOffsetMinutes) =>
  wallClock(instant, utcOffsetMinutes).slice(11, 16);

export const addDaysTo = (date, days) => dateAt(Date.parse(date) + days * DAY, 0);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
