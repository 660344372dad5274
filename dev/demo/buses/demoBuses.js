import { Cron } from 'croner';

import { createFleet } from './createFleet.js';
import { SHARING_INTERVAL } from '../../../domain/position.js';
import { MINUTE, SECOND } from '../../../domain/time.js';
import { DEMO_ORGANIZATIONS } from '../data/organizations.js';

const HEAD_START_MINUTES = 8;

// A bus every half hour would bury all else in an inbox, so only its newest alerts are kept.
const clearOldBusAlerts = (pool) =>
  pool.query(
    `DELETE FROM inbox_items AS older USING inbox_items AS newer
     WHERE older.kind IN ('trip_started', 'bus_near')
       AND newer.user_id = older.user_id AND newer.kind = older.kind
       AND newer.created_at > older.created_at`
  );

const createDemoBuses = async ({ apiUrl, services }) => {
  const fleets = await Promise.all(
    DEMO_ORGANIZATIONS.map((organization) => createFleet(organization, apiUrl))
  );
  const advance = async () => {
    for (const fleet of fleets) await fleet.advanceTo(services.clock.now().getTime());
    await clearOldBusAlerts(services.pool);
  };
  return { advance };
};

/** Plays the last few minutes, so that buses are mid-route at once, even just after midnight. */
export const giveBusesAHeadStart = async (pastApi) => {
  const buses = await createDemoBuses(pastApi);
  for (let minutes = HEAD_START_MINUTES; minutes >= 0; minutes--) {
    pastApi.clock.turnBack(minutes * MINUTE);
    await buses.advance();
  }
};

export const runDemoBuses = async (api) => {
  const buses = await createDemoBuses(api);
  const report = (error) => console.error(`The demo buses missed a turn. ${error.message}`);
  const pattern = `*/${SHARING_INTERVAL / SECOND} * * * * *`;
  return new Cron(pattern, { protect: true, catch: report }, buses.advance);
};
