import { lineRoom } from '../sockets/rooms.js';

/** Tells a line's watchers to fetch it again. Call it once an edit to the line is committed. */
export const announceLineChange = (lineId, { io }) => {
  io.to(lineRoom(lineId)).emit('line:changed', { lineId });
};
