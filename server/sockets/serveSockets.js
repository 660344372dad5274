import { sessionRoom, userRoom } from './rooms.js';
import { signedIn } from '../auth/access.js';
import { SERVER_ERROR } from '../http/answerError.js';

export const serveSockets = (services) => {
  const { io } = services;

  io.use(async (socket, next) => {
    try {
      socket.data = await signedIn({ token: socket.handshake.auth.token }, services);
      next();
    } catch (error) {
      const data = error.body ?? SERVER_ERROR;
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    socket.join([userRoom(socket.data.user.id), sessionRoom(socket.data.sessionId)]);
  });
};
