import { giveBusesAHeadStart } from './buses/demoBuses.js';
import { seedIfEmpty } from './seed/seedIfEmpty.js';
import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/database/createPool.js';

const createPastClock = (presentClock) => {
  let behind = 0;
  return {
    now: () => new Date(presentClock.now() - behind),
    turnBack: (milliseconds) => {
      behind = milliseconds;
    },
  };
};

/**
 * Seeds a migrated database if it is empty and puts buses on the road; gives whether it holds the
 * demo. The demo needs a past, so this goes through a private server whose clock can be turned back.
 */
export const prepareDemo = async ({ databaseUrl, ...serverOptions }) => {
  const pool = createPool(databaseUrl, serverOptions.logger);
  const clock = createPastClock(serverOptions.clock);
  const server = createServer({ ...serverOptions, pool, clock });
  try {
    const port = await server.listen(0, '127.0.0.1');
    const pastApi = { apiUrl: `http://127.0.0.1:${port}`, services: server.services, clock };
    const hasDemo = await seedIfEmpty(pastApi);
    if (hasDemo) await giveBusesAHeadStart(pastApi);
    return hasDemo;
  } finally {
    await server.close();
    await pool.end();
  }
};
