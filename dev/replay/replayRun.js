import { SHARING_INTERVAL } from '../../domain/position.js';
import { MINUTE, SECOND } from '../../domain/time.js';
import { createCaller } from '../createCaller.js';
import { departureAt } from '../demo/departureAt.js';

/** Makes a trip in the first minute from `departsAt` that is free and not on a past day. */
const addTrip = async (admin, line, departsAt, now) => {
  const departure = departureAt(departsAt);
  if (departure.date >= departureAt(now).date) {
    const made = await admin.call(`POST /admin/lines/${line.id}/trips`, departure);
    if (made.items.length > 0) return made.items[0];
  }
  return addTrip(admin, line, departsAt + MINUTE, now);
};

/** Runs a trip whose first fix is now, sharing the fixes no more often than a phone would. */
export const replayRun = async ({ admin, line, fixes }, { apiUrl, clock, sleep }) => {
  const [[firstSeconds]] = fixes;
  const departedAt = clock.now() - firstSeconds * SECOND;
  const trip = await addTrip(admin, line, Math.round(departedAt / MINUTE) * MINUTE, clock.now());
  const { sharingToken } = await admin.call(`POST /trips/${trip.id}/start`);
  const phone = createCaller(apiUrl, sharingToken);

  try {
    let lastSentAt = -Infinity;
    for (const [seconds, lat, lng] of fixes) {
      const dueAt = departedAt + seconds * SECOND;
      if (dueAt - lastSentAt < SHARING_INTERVAL) continue;
      await sleep(Math.max(dueAt - clock.now(), 0));
      await phone.call(`PUT /trips/${trip.id}/position`, { lat, lng, ageMs: 0 });
      lastSentAt = dueAt;
    }
  } finally {
    await admin.call(`POST /trips/${trip.id}/end`);
  }
};
