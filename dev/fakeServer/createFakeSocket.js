import { EventEmitter } from 'node:events';

/** As much of a Socket.IO client as the app uses, with the server's side in memory. */
export const createFakeSocket = ({ isReachable, watchLine }) => {
  const events = new EventEmitter().setMaxListeners(0);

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
      socket.followSignal();
    },
    emit: async (event, lineId, acknowledge) => {
      if (event === 'line:unwatch') socket.watchedLines.delete(lineId);
      if (event !== 'line:watch' || !socket.connected) return;
      socket.watchedLines.add(lineId);
      const { data } = await watchLine(lineId);
      acknowledge(data);
    },

    followSignal: () => {
      const connected = socket.active && isReachable();
      if (connected === socket.connected) return;
      socket.connected = connected;
      socket.watchedLines.clear();
      events.emit(connected ? 'connect' : 'disconnect');
    },
    receive: (event, payload) => {
      if (socket.connected) events.emit(event, payload);
    },
  };
  return socket;
};
