import { EventEmitter } from 'node:events';

const LINE_ID_IN = {
  'trip:changed': ({ trip }) => trip.lineId,
  'line:changed': ({ lineId }) => lineId,
};

/** As much of a Socket.IO client as the app uses, with the server's side in memory. */
export const createFakeSocket = ({ isReachable, watchLine }) => {
  const events = new EventEmitter().setMaxListeners(0);
  const expiredTokens = new Set();

  // As in Socket.IO, a refused client stops trying.
  const refuse = () => {
    socket.active = false;
    events.emit('connect_error', { data: { code: 'signed_out' } });
  };

  const setConnected = (connected) => {
    if (connected === socket.connected) return;
    socket.connected = connected;
    socket.watchedLines.clear();
    events.emit(connected ? 'connect' : 'disconnect');
  };

  const socket = {
    active: false,
    connected: false,
    watchedLines: new Set(),
    on: (event, listener) => events.on(event, listener),
    off: (event, listener) => events.off(event, listener),

    connect: () => {
      socket.active = true;
      Promise.resolve().then(socket.followSignal);
    },
    disconnect: () => {
      socket.active = false;
      setConnected(false);
    },
    emit: async (event, lineId, acknowledge) => {
      if (event === 'line:unwatch') socket.watchedLines.delete(lineId);
      if (event !== 'line:watch' || !socket.connected) return;
      const { data } = await watchLine(lineId);
      if (!data.code) socket.watchedLines.add(lineId);
      acknowledge(data);
    },

    followSignal: () => {
      const canConnect = socket.active && isReachable();
      if (canConnect && !socket.connected && expiredTokens.has(socket.auth.token)) refuse();
      else setConnected(canConnect);
    },
    /** The connection stays up, but the next one with this token is refused. */
    expireToken: () => expiredTokens.add(socket.auth.token),
    receive: (event, payload) => {
      const lineId = LINE_ID_IN[event]?.(payload);
      const isForThisSocket = !lineId || socket.watchedLines.has(lineId);
      if (socket.connected && isForThisSocket) events.emit(event, payload);
    },
  };
  return socket;
};
