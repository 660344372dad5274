import { MAX_WATCHED_LINES } from './limits.js';
import { lineRoom } from './rooms.js';
import { watchSchema } from '../../domain/schemas/trips.js';
import { invalidInput } from '../http/Refusal.js';
import { checkInput } from '../http/checkInput.js';

const watchLine = async (socket, input, { liveFeed }) => {
  const { user, lineIds } = socket.data;
  const { lineId } = checkInput(watchSchema, { lineId: input });
  if (!lineIds.has(lineId) && lineIds.size >= MAX_WATCHED_LINES) {
    throw invalidInput({ lineId: 'too_many' });
  }

  lineIds.add(lineId);
  try {
    const line = await liveFeed.readLine(user, lineId);
    // The line may have been unwatched while it was read.
    if (lineIds.has(lineId)) socket.join(lineRoom(lineId));
    return line;
  } catch (error) {
    if (!socket.rooms.has(lineRoom(lineId))) lineIds.delete(lineId);
    throw error;
  }
};

const unwatchLine = (socket, input) => {
  const { lineId } = checkInput(watchSchema, { lineId: input });
  socket.data.lineIds.delete(lineId);
  socket.leave(lineRoom(lineId));
};

/** What the app can send. A handler gives the acknowledgement, or throws a refusal. */
export const socketEvents = { 'line:watch': watchLine, 'line:unwatch': unwatchLine };
