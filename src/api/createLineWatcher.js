import { SECOND } from '../../domain/time';

const ASK_AGAIN_AFTER = 15 * SECOND;

/**
 * Shares one socket among the screens that follow lines. A listener has `onLine` for the whole
 * line, `onTrip` for each change after that, and `onLost` for when changes stop coming.
 */
export const createLineWatcher = (socket) => {
  const watches = new Map();

  const tell = (lineId, notify) => watches.get(lineId)?.listeners.forEach(notify);
  const tellLost = (lineId) => tell(lineId, ({ onLost }) => onLost());

  const askLater = (lineId) => {
    const watch = watches.get(lineId);
    if (!watch) return;
    clearTimeout(watch.timer);
    watch.timer = setTimeout(() => ask(lineId), ASK_AGAIN_AFTER);
  };

  const ask = (lineId) => {
    if (!socket.connected || !watches.has(lineId)) return;
    socket.emit('line:watch', lineId, (answer) => {
      if (answer.code) {
        tellLost(lineId);
        askLater(lineId);
      } else {
        tell(lineId, ({ onLine }) => onLine(answer));
      }
    });
  };

  const leave = (lineId, listener) => {
    const { listeners, timer } = watches.get(lineId);
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    watches.delete(lineId);
    if (socket.connected) socket.emit('line:unwatch', lineId);
  };

  const listen = (lineId, listener) => {
    if (!watches.has(lineId)) watches.set(lineId, { listeners: new Set() });
    watches.get(lineId).listeners.add(listener);
    ask(lineId);
    return () => leave(lineId, listener);
  };

  socket.on('connect', () => [...watches.keys()].forEach(ask));
  socket.on('disconnect', () => [...watches.keys()].forEach(tellLost));
  socket.on('line:changed', ({ lineId }) => ask(lineId));
  socket.on('trip:changed', (push) => tell(push.trip.lineId, ({ onTrip }) => onTrip(push)));

  return { listen, ask };
};
