import { at, clock, TODAY } from './clock.js';
import { newLine, newSupervisor } from './lines.js';
import { callerWith } from './server.js';

/** A scheduled trip with its `line`. */
export const newTrip = async ({ line, date = TODAY, departAt = '07:00' } = {}) => {
  const ownLine = line ?? (await newLine());
  const { admin } = ownLine.organization;
  const { items } = await admin.call(`POST /admin/lines/${ownLine.id}/trips`, { date, departAt });
  return { ...items[0], line: ownLine };
};

/** The trip with its `line`, the `supervisor` who started it and their `sharingToken`. */
export const startTrip = async (trip, supervisor) => ({
  ...(await supervisor.call(`POST /trips/${trip.id}/start`)),
  line: trip.line,
  supervisor,
});

/** A trip that a new supervisor, or `supervisor`, has started. */
export const runningTrip = async ({ supervisor, ...options } = {}) => {
  const trip = await newTrip(options);
  return startTrip(trip, supervisor ?? (await newSupervisor({ line: trip.line })));
};

export const endTrip = (trip) => trip.supervisor.call(`POST /trips/${trip.id}/end`);

/** `fix` is a place, such as a stop, with any of a position's other fields. */
export const attemptFix = (trip, fix) =>
  callerWith(trip.sharingToken).attempt(`PUT /trips/${trip.id}/position`, { ageMs: 0, ...fix });

export const sendFix = (trip, fix) =>
  callerWith(trip.sharingToken).call(`PUT /trips/${trip.id}/position`, { ageMs: 0, ...fix });

/** Moves the clock to each time on the trip's day and sends its fix: `{ '07:00': A, '07:05': B }`. */
export const drive = async (trip, fixes) => {
  for (const [time, fix] of Object.entries(fixes)) {
    clock.set(at(time, trip.date));
    await sendFix(trip, fix);
  }
};

export const liveLine = (line) => line.organization.admin.call(`GET /lines/${line.id}/live`);

/** The trip as riders see it now. */
export const liveTrip = async ({ id, line }) => {
  const { trips } = await liveLine(line);
  return trips.find((trip) => trip.id === id);
};

export const alertsOf = async (person, kind) => {
  const { items } = await person.call('GET /inbox');
  return items.filter((item) => item.kind === kind);
};

/** Posts an update that gives the trip a new time, as its organization's admin. */
export const postNewTime = ({ id, line }, newTime) =>
  line.organization.admin.attempt('POST /notices', {
    lineId: line.id,
    tripId: id,
    text: 'Fog.',
    newTime,
  });
