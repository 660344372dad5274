import { SHARING_INTERVAL, WORST_ACCURACY_M } from '../../domain/position';
import { MINUTE } from '../../domain/time';

// Android's fixes can come a little early, and skipping one would double the gap.
const SHORTEST_GAP = 0.9 * SHARING_INTERVAL;
const LONGEST_GAP_IN_SIGNAL = 10 * MINUTE;

export const newestOf = (locations) =>
  locations.reduce((newest, each) => (each.timestamp > newest.timestamp ? each : newest));

/** iOS, and sometimes Android, reports every second. A clock that is set back holds nothing up. */
export const isDue = (location, lastTried) =>
  !lastTried || Math.abs(location.timestamp - lastTried.timestamp) >= SHORTEST_GAP;

/** The server takes a vaguer fix too, but shows it to nobody. */
export const isPrecise = ({ coords }) => (coords.accuracy ?? 0) <= WORST_ACCURACY_M;

// A fix is stamped by the phone's clock or by the satellites', and does not say which.
const ageOf = (timestamp, phoneNow, clockOffset) =>
  Math.min(Math.abs(phoneNow - timestamp), Math.abs(phoneNow + clockOffset - timestamp));

export const toPosition = ({ coords, timestamp }, phoneNow, clockOffset) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  heading: coords.heading,
  speed: coords.speed,
  ageMs: Math.round(ageOf(timestamp, phoneNow, clockOffset)),
});

/**
 * For when the server can't be asked. A pocketed phone does not hear of a new time, so while the
 * server has lately taken its fixes, the trip may have been put off.
 */
export const isForgotten = ({ endsBy, sentAt = 0 }, now) =>
  now >= Date.parse(endsBy) && now - sentAt > LONGEST_GAP_IN_SIGNAL;
