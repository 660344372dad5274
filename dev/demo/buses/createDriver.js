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

  return async (line, trip, now) => {
    const isOurs = trip.status === 'running' && trip.sharedBy?.id === dispatcher.id;
    const isOursToStart = trip.status === 'scheduled' && isDemoDeparture(line, trip.departAt);
    const journey = planJourney(line.route, Date.parse(trip.departsAt));

    if (isOurs && isOver(journey, now)) await end(trip);
    if ((isOurs || isOursToStart) && isUnderWay(journey, now)) await share(trip, fixAt(journey, now));
  };
};
