import { LRUCache } from 'lru-cache';

import { readLiveLine } from './readLiveLine.js';
import { SECOND } from '../../domain/time.js';

const SNAPSHOT_LIFE = 5 * SECOND;
const MAX_SNAPSHOTS = 1000;
const MAX_LINES_COUNTED = 10_000;

const asOf = (line, serverTime) => {
  const notInThePast = (stop) =>
    stop.expectedAt && stop.expectedAt < serverTime ? { ...stop, expectedAt: serverTime } : stop;
  const trips = line.trips.map((trip) => ({ ...trip, stops: trip.stops.map(notInThePast) }));
  return { ...line, serverTime, trips };
};

/** Lets the riders who begin to watch a line together, as after a restart, share one reading. */
export const createLineSnapshots = (services) => {
  const { clock } = services;
  const snapshots = new LRUCache({ max: MAX_SNAPSHOTS });
  const changeCounts = new LRUCache({ max: MAX_LINES_COUNTED });

  const readOrShare = async (user, lineId) => {
    const kept = snapshots.get(lineId);
    if (kept?.orgId === user.orgId && clock.now() - kept.readAt < SNAPSHOT_LIFE) return kept.line;

    const line = readLiveLine(user, lineId, services);
    snapshots.set(lineId, { line, orgId: user.orgId, readAt: clock.now() });
    try {
      return await line;
    } catch (error) {
      snapshots.delete(lineId);
      throw error;
    }
  };

  /** The live line, with every change that this server has heard of. */
  const read = async (user, lineId) => {
    const changesBefore = changeCounts.get(lineId);
    const line = await readOrShare(user, lineId);
    if (changeCounts.get(lineId) !== changesBefore) return read(user, lineId);
    return asOf(line, clock.now().toISOString());
  };

  const forget = (lineId) => {
    snapshots.delete(lineId);
    changeCounts.set(lineId, (changeCounts.get(lineId) ?? 0) + 1);
  };

  return { read, forget };
};
