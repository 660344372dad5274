import { readSessions } from './sessions.js';

/** Makes up for whatever the other servers said while this one could not hear them. */
export const catchUp = async ({ io, pool, liveFeed }) => {
  const sockets = [...io.of('/').sockets.values()];

  const lineIds = new Set(sockets.flatMap((socket) => [...socket.data.lineIds]));
  for (const lineId of lineIds) liveFeed.refreshOwnWatchers(lineId);

  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const sessions = await readSessions(pool, sessionIds);
  const openIds = new Set(sessions.map((session) => session.id));
  for (const socket of sockets) {
    if (!openIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
};
