import { createDriver } from './createDriver.js';
import { keepSpareTrip } from './keepSpareTrip.js';
import { halfHourOf, scheduleComingWeeks, scheduleHalfHours } from './timetable.js';
import { signInAs } from '../signInAs.js';

/** An organization's demo buses. Where each is follows from the clock alone, so restarts lose nothing. */
export const createFleet = async (organization, apiUrl) => {
  const dispatcher = await signInAs(apiUrl, organization.dispatcher);
  const drive = createDriver(dispatcher, apiUrl);
  let scheduledHalfHour = null;

  const linesInService = async () => {
    const { items } = await dispatcher.call('GET /lines');
    const drivable = items.filter(({ stopCount }) => stopCount > 1);
    return organization.lines.filter((line) => drivable.some(({ id }) => id === line.id));
  };

  const schedule = async (lines, now) => {
    for (const line of lines) {
      await scheduleComingWeeks(dispatcher, line, now);
      if (line.allDay) await scheduleHalfHours(dispatcher, line, now);
    }
    scheduledHalfHour = halfHourOf(now);
  };

  const advanceTo = async (now) => {
    const lines = await linesInService();
    if (halfHourOf(now) !== scheduledHalfHour) await schedule(lines, now);

    const today = await dispatcher.call('GET /trips/today');
    for (const line of lines) {
      const trips = today.items.filter((trip) => trip.lineId === line.id);
      for (const trip of trips) await drive(line, trip, now);
      if (line === organization.lines[0]) await keepSpareTrip(dispatcher, line, trips, now);
    }
  };

  return { advanceTo };
};
