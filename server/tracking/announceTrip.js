import { toLiveTrip } from './liveTrip.js';
import { readRouteStops } from '../trips/readTrips.js';

/** Pushes a committed change to the line's watchers, and gives the live trip that they got. */
export const announceTrip = async (trip, services) => {
  const now = services.clock.now();
  const stops = trip.stops ?? (await readRouteStops(services.pool, trip.lineId));
  const liveTrip = await toLiveTrip({ ...trip, stops }, now, services);
  services.liveFeed.tripChanged({ serverTime: now.toISOString(), trip: liveTrip }, trip.revision);
  return liveTrip;
};
