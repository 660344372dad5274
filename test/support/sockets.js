import { io } from 'socket.io-client';

import { server } from './server.js';

/** Call it before whatever causes the event. */
export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** A connected socket, which its server's closing ends. Rejects with the refusal as `data`. */
export const connectWith = (token, { url } = server) =>
  new Promise((resolve, reject) => {
    const options = { transports: ['websocket'], forceNew: true, reconnection: false };
    const socket = io(url, { ...options, auth: { token } });
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });

export const connect = async (person, toServer) =>
  connectWith(await person.accessToken(), toServer);

/** The socket of a person who watches the line. */
export const watching = async (person, line, toServer) => {
  const socket = await connect(person, toServer);
  await socket.emitWithAck('line:watch', line.id);
  return socket;
};

/** The `trip:changed` messages that the socket's own server pushed to it during `action`. */
export const pushesDuring = async (socket, action) => {
  const messages = [];
  socket.on('trip:changed', (message) => messages.push(message));
  await action();
  // A reply comes after everything that was sent before it.
  await socket.emitWithAck('line:unwatch');
  return messages;
};
