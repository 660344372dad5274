import { hasPosition, isTracked } from './arrival';

const ROOM_AROUND = 1.5;
// In degrees: about 900 m, so that a bus at its stop still has streets around it.
const NARROWEST_SPAN = 0.008;

const placeOfBus = (trip) => ({ lat: trip.busLat, lng: trip.busLng });

const rangeOf = (degrees) => {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max((most - least) * ROOM_AROUND, NARROWEST_SPAN)];
};

/** The middle and the size, in degrees, of a view that holds all those places. */
const frameAround = (places) => {
  const [lat, latSpan] = rangeOf(places.map((place) => place.lat));
  const [lng, lngSpan] = rangeOf(places.map((place) => place.lng));
  return { lat, lng, latSpan, lngSpan };
};

/**
 * The stop, the way to it, and the bus that the sheet speaks of. A whole line is often so long that
 * its stops in town would be drawn on top of each other.
 */
export const frameFor = ({ lead }, stop, stops) => {
  const way = stops.slice(0, stops.indexOf(stop) + 1);
  if (!lead || !hasPosition(lead.trip)) return frameAround(way.length > 1 ? way : stops);
  // With the stop behind the bus in view too, the map holds still and the bus is seen to advance.
  return frameAround([placeOfBus(lead.trip), ...way.slice(-(lead.stopsAway + 1))]);
};

export const busesOf = ({ trips, now }) =>
  trips.filter(hasPosition).map((trip) => ({
    id: trip.id,
    departAt: trip.departAt,
    ...placeOfBus(trip),
    heading: trip.heading,
    isStale: !isTracked(trip, now),
  }));

export const kindOfStop = (stop, { ownStopId, chosenStopId }) => {
  if (stop.id === ownStopId) return 'own';
  return stop.id === chosenStopId ? 'chosen' : 'plain';
};

const GREATER_CAIRO = { lat: 30.04, lng: 31.24, latSpan: 0.4, lngSpan: 0.4 };

/** Where a map for placing a stop opens. */
export const frameForPlacing = (place, stops) => {
  if (place) return frameAround([place]);
  return stops.length > 0 ? frameAround(stops) : GREATER_CAIRO;
};
