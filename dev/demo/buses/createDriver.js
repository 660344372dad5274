import { fixAt, isOver, isUnderWay, planJourney } from './journey.js';
import { isDemoDeparture } from './timetable.js';
import { createCaller } from '../../createCaller.js';

/**
 * Gives `drive`, which does what a supervisor's phone would do for a trip at that moment. It leaves
 * alone a trip that someone else has started or taken over.
 */
export const createDriver = (dispatcher, apiUrl) => {
  const sharingTokens = new Map();

  const share = async (trip, fix) => {
    if (!sharingTokens.has(trip.id)) {
      const { sharingToken } = await dispatcher.call(`POST /trips/${trip.id}/start`);
      sharingTokens.set(trip.id, sharingToken);
    }
    const phone = createCaller(apiUrl, sharingTokens.get(trip.id));
    await phone.call(`PUT /trips/${trip.id}/position`, fix);
  };

  const end = async (trip) => {
    await dispatcher.call(`POST /trips/${trip.id}/end`);
    sharingTokens.delete(trip.id);
  };

  // Its time passed while the demo was not running.
  const dropMissed = (trip) => dispatcher.call(`DELETE /admin/trips/${trip.id}`);

  return async (line, trip, now) => {
    const isDriving = trip.status === 'running' && trip.sharedBy?.id === dispatcher.id;
    const isToDrive = trip.status === 'scheduled' && isDemoDeparture(line, trip.departAt);
    if (!isDriving && !isToDrive) return;

    const journey = planJourney(line.route, Date.parse(trip.departsAt));
    if (isUnderWay(journey, now)) await share(trip, fixAt(journey, now));
    if (isOver(journey, now)) await (isDriving ? end(trip) : dropMissed(trip));
  };
};
