import { estimateArrivals } from './arrivals/estimateArrivals.js';
import { NO_PROGRESS } from './progress/applyFix.js';
import { MINUTE } from '../../domain/time.js';
import { routeOf, tripRecord } from '../trips/tripRecords.js';

const toInstant = (milliseconds) => (milliseconds ? new Date(milliseconds).toISOString() : null);

/** A trip with its `stops`, as riders see it now. */
export const toLiveTrip = async (trip, now, { roadOf }) => {
  const route = routeOf(trip);
  const reachedCount = trip.progress?.reachedCount ?? 0;
  const progress = trip.status === 'running' ? trip.progress : NO_PROGRESS;
  const expected = progress.position
    ? estimateArrivals({ route, progress, road: await roadOf(trip), now: now.getTime() })
    : [];

  return {
    ...tripRecord(trip),
    heading: progress.heading,
    atStopId: progress.atStop ? route.stops[reachedCount - 1].id : null,
    stops: route.stops.map((stop, index) => ({
      stopId: stop.id,
      passed: index < reachedCount,
      scheduledAt: toInstant(route.departsAt + stop.scheduledOffsetMin * MINUTE),
      expectedAt: toInstant(expected[index]),
    })),
  };
};
