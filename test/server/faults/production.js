import { createCaller } from '../../../dev/createCaller.js';
import { dateAt, timeAt } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { newLine } from '../../support/lines.js';
import { newOrganization } from '../../support/people.js';
import { startServerProcess } from '../../support/processes.js';
import { server, setUpServer } from '../../support/server.js';
import { runningTrip } from '../../support/trips.js';

/** The file's own server only sets the scene, on the real time that the processes keep. */
export const setUpDatabase = () => {
  setUpServer();
  beforeEach(() => clock.set(new Date()));
};

/** The production entry on the file's scratch database. */
export const startProcess = (settings) =>
  startServerProcess({ DATABASE_URL: server.databaseUrl, ...settings });

export const callerOn = ({ url }, person) => createCaller(url, person?.session.accessToken);

export const tripLeavingNow = async () => {
  const line = await newLine({ organization: await newOrganization({ timeZone: 'UTC' }) });
  return runningTrip({ line, date: dateAt(clock.now(), 0), departAt: timeAt(clock.now(), 0) });
};

export const sendFixTo = ({ url }, trip, { lat, lng }) =>
  createCaller(url, trip.sharingToken).call(`PUT /trips/${trip.id}/position`, {
    lat,
    lng,
    ageMs: 0,
  });
