import { sessionRoom, userRoom } from './rooms.js';
import { readSessions } from './sessions.js';
import { socketEvents } from './socketEvents.js';
import { inBatches } from '../database/inBatches.js';
import { signedOut } from '../http/Refusal.js';
import { refusalFor } from '../http/refusalFor.js';

export const serveSockets = (services) => {
  const { io, pool, tokens, rateLimits, logger } = services;
  const readSession = inBatches((sessionIds) => readSessions(pool, sessionIds));

  const admit = async (socket, next) => {
    try {
      const { sessionId } = await tokens.verify('access', socket.handshake.auth.token);
      const session = await readSession(sessionId);
      if (!session) throw signedOut();

      const user = { id: session.userId, orgId: session.orgId, timeZone: session.timeZone };
      socket.data = { sessionId, user, lineIds: new Set() };
      next();
    } catch (error) {
      const data = refusalFor(error, logger, 'connection').body;
      next(Object.assign(new Error(data.message), { data }));
    }
  };

  // A session that ended while its socket was being admitted found nothing in its room to close.
  const confirmSession = async (socket) => {
    try {
      if (!(await readSession(socket.data.sessionId))) socket.disconnect(true);
    } catch {
      // Unlike after a disconnect, the app connects again by itself.
      socket.conn.close();
    }
  };

  const answer = async (socket, event, details) => {
    const acknowledge = details.find((detail) => typeof detail === 'function');
    try {
      await rateLimits.callsByUser.spend(socket.data.user.id);
      const reply = await socketEvents[event](socket, details[0], services);
      acknowledge?.(reply);
    } catch (error) {
      const refusal = refusalFor(error, logger, event);
      acknowledge?.(refusal.body);
    }
  };

  io.use(admit);
  io.on('connection', (socket) => {
    socket.join([userRoom(socket.data.user.id), sessionRoom(socket.data.sessionId)]);
    for (const event of Object.keys(socketEvents)) {
      socket.on(event, (...details) => answer(socket, event, details));
    }
    confirmSession(socket);
  });
};
