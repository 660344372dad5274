import { LRUCache } from 'lru-cache';

import { createLineSnapshots } from './createLineSnapshots.js';
import { lineRoom } from '../sockets/rooms.js';

const MAX_REVISIONS_KEPT = 10_000;

/** Carries changes to the riders who watch a line, on this server and on the others. */
export const createLiveFeed = ({ io, pool, clock, roadOf }) => {
  const snapshots = createLineSnapshots({ pool, clock, roadOf });
  const pushedRevisions = new LRUCache({ max: MAX_REVISIONS_KEPT });

  const pushTrip = (message, revision) => {
    const { id, lineId } = message.trip;
    // Changes that race can get here out of order, and a fix must never follow its trip's end.
    if (pushedRevisions.get(id) >= revision) return;
    pushedRevisions.set(id, revision);
    snapshots.forget(lineId);
    io.local.to(lineRoom(lineId)).emit('trip:changed', message);
  };

  const pushLine = (lineId) => {
    snapshots.forget(lineId);
    io.local.to(lineRoom(lineId)).emit('line:changed', { lineId });
  };

  // A plain broadcast would keep this server's riders waiting until the database had relayed it.
  const onEveryServer = (event, push) => {
    io.on(event, push);
    return (...details) => {
      push(...details);
      io.serverSideEmit(event, ...details);
    };
  };

  return {
    readLine: snapshots.read,
    tripChanged: onEveryServer('trip:changed', pushTrip),
    lineChanged: onEveryServer('line:changed', pushLine),
    refreshOwnWatchers: pushLine,
  };
};
