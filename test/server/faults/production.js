import { createCaller } from '../../../dev/createCaller.js';
import { dateIn } from '../../../server/localTime.js';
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

/** A running trip in whichever time zone has noon now, so that the tests pass at any hour. */
export const noonTrip = async () => {
  const hoursWest = clock.now().getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  const line = await newLine({ organization: await newOrganization({ timeZone }) });
  return runningTrip({ line, date: dateIn(timeZone, clock.now()), departAt: '12:00' });
};

export const sendFixTo = ({ url }, trip, { lat, lng }) =>
  createCaller(url, trip.sharingToken).call(`PUT /trips/${trip.id}/position`, {
    lat,
    lng,
    ageMs: 0,
  });
