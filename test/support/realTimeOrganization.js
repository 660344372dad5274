import { PASSWORD } from './people.js';
import { runScript } from './processes.js';
import { dateAt, timeAt } from '../../domain/time.js';

const NAME = 'Delta University';
const ADMIN = { name: 'Hoda Samir', phone: '01200000001', password: PASSWORD };

/**
 * Runs `create-org`, for a server that keeps real time. It picks the zone where it is now midday,
 * so that no test meets a midnight, and gives the `today` and `timeNow` there.
 */
export const createOrganizationAtMidday = async (databaseUrl) => {
  const now = new Date();
  const hoursAhead = 12 - now.getUTCHours();
  // These zones are named with the opposite sign.
  const timeZone = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;

  const { exitCode, errors } = await runScript(
    'server/createOrg.js',
    {
      name: NAME,
      type: 'university',
      'time-zone': timeZone,
      'admin-name': ADMIN.name,
      'admin-phone': ADMIN.phone,
    },
    { settings: { DATABASE_URL: databaseUrl, ADMIN_PASSWORD: ADMIN.password } }
  );
  if (exitCode !== 0) throw new Error(errors);

  const utcOffsetMinutes = hoursAhead * 60;
  return {
    name: NAME,
    admin: ADMIN,
    today: dateAt(now, utcOffsetMinutes),
    timeNow: timeAt(now, utcOffsetMinutes),
  };
};
