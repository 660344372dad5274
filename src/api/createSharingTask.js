import { sendRequest } from './sendRequest';
import { isDue, isForgotten, isPrecise, newestOf, toPosition } from './sharingRules';
import { throwNotSaved } from './throwNotSaved';
import { SECOND } from '../../domain/time';

const KEY = 'sharing';
// Android closes a task's job after 15 seconds.
const SEND_TIMEOUT = 10 * SECOND;
// Signed out; removed from the line; the trip is over or another phone has it.
const FINAL_REFUSALS = [401, 403, 409];

/**
 * Posts this phone's position for one trip. It runs with no views mounted and never touches the
 * session: all it has is the stored `{ tripId, token, endsBy, clockOffset }`, to which it adds
 * `sentAt`. The device calls `takeLocations` between `startUpdates` and `stopUpdates`.
 */
export const createSharingTask = ({ secureStore, server, startUpdates, stopUpdates }) => {
  const listeners = new Set();
  let current = null;
  let isLoaded = false;
  let isAwaitingToken = false;
  let lastTried = null;

  const announce = (sharing) => {
    current = sharing;
    isLoaded = true;
    listeners.forEach((listener) => listener(sharing));
  };

  const read = async () => {
    if (isLoaded) return current;
    const stored = JSON.parse(await secureStore.get(KEY));
    // A start or a stop may have come during the read, and is newer.
    if (!isLoaded) announce(stored);
    return current;
  };

  const watch = (listener) => {
    listeners.add(listener);
    listener(current);
    return () => listeners.delete(listener);
  };

  const keep = async (sharing) => {
    announce(sharing);
    await secureStore.set(KEY, JSON.stringify(sharing)).catch(throwNotSaved);
  };

  const stop = async () => {
    announce(null);
    await Promise.all([stopUpdates(), secureStore.remove(KEY)]);
  };

  /** Shares what `askServer` gives. Updates may be resumed while it is still asking. */
  const begin = async (askServer) => {
    isAwaitingToken = true;
    lastTried = null;
    try {
      await keep(await askServer());
    } finally {
      isAwaitingToken = false;
      if (!(await read())) await stopUpdates();
    }
  };

  const resume = async (notice) => {
    if (current || isAwaitingToken) await startUpdates(notice);
  };

  const send = async (location, { tripId, token, clockOffset }) => {
    // An answer about the last trip must not touch the next one.
    const isStillShared = () => current?.token === token;
    try {
      const { serverTime } = await sendRequest(server, `PUT /trips/${tripId}/position`, {
        token,
        body: toPosition(location, Date.now(), clockOffset),
        timeout: SEND_TIMEOUT,
      });
      if (!isStillShared()) return;
      const now = Date.parse(serverTime);
      const sentAt = isPrecise(location) ? now : current.sentAt;
      announce({ ...current, sentAt, clockOffset: now - Date.now() });
    } catch (error) {
      if (!isStillShared()) return;
      const now = Date.now() + clockOffset;
      if (FINAL_REFUSALS.includes(error.status) || isForgotten(current, now)) await stop();
    }
  };

  const takeLocations = async (locations) => {
    const sharing = await read();
    if (!sharing) {
      if (!isAwaitingToken) await stopUpdates();
      return;
    }
    const location = newestOf(locations);
    if (!isDue(location, lastTried)) return;
    lastTried = location;
    await send(location, sharing);
  };

  return { begin, keep, read, resume, stop, takeLocations, watch };
};
