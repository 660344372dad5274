import { arrivalOf, hasPosition, isTracked } from './arrival';

/** The trip whose times the timeline shows: the one spoken of, unless it is over. */
export const timelineTripOf = ({ lead, next }) => {
  const isOn = lead && ['running', 'scheduled'].includes(lead.trip.status);
  return (isOn ? lead : next)?.trip ?? null;
};

// A running trip keeps the stops that it started with, and the line may have lost some since.
const stopOfBus = (trip, stops) => {
  const isOnLine = ({ stopId }) => stops.some(({ id }) => id === stopId);
  const isHereOrAhead = ({ stopId, passed }) => stopId === trip.atStopId || !passed;
  return trip.stops.filter(isHereOrAhead).find(isOnLine)?.stopId;
};

/** Each stop with that trip's `arrival`, and every bus that stands at it or is on its way to it. */
export const timelineOf = (outlook, stops) => {
  const { trips, now } = outlook;
  const shownTrip = timelineTripOf(outlook);
  const buses = trips.filter(hasPosition).map((trip) => ({
    trip,
    stopId: stopOfBus(trip, stops),
    isStale: !isTracked(trip, now),
  }));

  return stops.map((stop) => {
    const near = buses.filter(({ stopId }) => stopId === stop.id);
    return {
      stop,
      arrival: shownTrip && arrivalOf(shownTrip, stop.id, now),
      busesAt: near.filter(({ trip }) => trip.atStopId === stop.id),
      busesBefore: near.filter(({ trip }) => trip.atStopId !== stop.id),
    };
  });
};
