import { SECOND } from '../../domain/time';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 30 * SECOND;

/**
 * Socket.IO reconnects by itself after a lost signal, but gives up when the server refuses or
 * closes it. This tries again then, asking `getToken` for a new token if the last was refused.
 */
export const keepSocketOpen = (server, getToken) => {
  const socket = server.createSocket();
  let isClosed = false;
  let wait = FIRST_WAIT;
  let retryTimer;

  const connect = async (refusedToken) => {
    try {
      socket.auth = { token: await getToken(refusedToken) };
      if (!isClosed) socket.connect();
    } catch {
      connectLater(refusedToken);
    }
  };

  const connectLater = (refusedToken) => {
    if (isClosed || socket.active) return;
    // Phones that were cut off together come back spread out.
    retryTimer = setTimeout(() => connect(refusedToken), Math.random() * wait);
    wait = Math.min(2 * wait, LONGEST_WAIT);
  };

  socket.on('connect', () => {
    wait = FIRST_WAIT;
  });
  socket.on('connect_error', (error) => {
    connectLater(error.data?.code === 'signed_out' ? socket.auth.token : undefined);
  });
  socket.on('disconnect', () => connectLater());
  connect();

  const close = () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
  return { socket, close };
};
