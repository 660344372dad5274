import ApiError from './ApiError';
import { sendRequest } from './sendRequest';
import { SECOND } from '../../domain/time';

const KEY = 'inboxToken';
// Android closes a task's job after 15 seconds.
const CHECK_TIMEOUT = 10 * SECOND;

/**
 * The phone's half of the PushGateway; the server's half sends. Messages are inbox items. They come
 * by the socket while the app is open, and from `check`, which the device calls between
 * `startChecks` and `stopChecks` with no views mounted and no session: only the stored inbox token.
 */
export const createPushGateway = ({ secureStore, server, startChecks, stopChecks }) => {
  const handlers = new Set();
  // Goes up at each sign-in and sign-out, so that a late reply never touches the next account.
  let registration = 0;

  const deliver = (item, now) => Promise.all([...handlers].map((handler) => handler(item, now)));

  /** `handler(item, now)` gets the server's time too, and may hear of an unread item again. */
  const onMessage = (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };

  /** Keeps and returns the token that `askServer` gives. */
  const register = async (askServer) => {
    const asked = ++registration;
    const { inboxToken } = await askServer();
    if (asked !== registration) return null;
    await Promise.all([secureStore.set(KEY, inboxToken), startChecks()]);
    return inboxToken;
  };

  const unregister = async () => {
    registration += 1;
    await Promise.all([secureStore.remove(KEY), stopChecks()]);
  };

  const readUnread = async (token) => {
    const sentAt = Date.now();
    const { data, serverTime } = await sendRequest(server, 'GET /inbox/unread', {
      token,
      timeout: CHECK_TIMEOUT,
    });
    // A slow reply, or a phone that slept on it, makes the server's time old.
    return { items: data.items, now: Date.parse(serverTime) + Date.now() - sentAt };
  };

  /** Delivers what is unread, oldest first. What a failed check misses, the next one finds. */
  const check = async () => {
    const asked = registration;
    const token = await secureStore.get(KEY);
    if (!token) return;
    try {
      const { items, now } = await readUnread(token);
      if (asked !== registration) return;
      await Promise.all([...items].reverse().map((item) => deliver(item, now)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 401 && asked === registration) await unregister();
    }
  };

  /** Delivers what the socket brings, and at each connection what it has missed. */
  const listenTo = (socket, { serverNow, onError }) => {
    const catchUp = () => check().catch(onError);
    const take = (item) => deliver(item, serverNow()).catch(onError);
    socket.on('connect', catchUp);
    socket.on('inbox:added', take);
    if (socket.connected) catchUp();
    return () => {
      socket.off('connect', catchUp);
      socket.off('inbox:added', take);
    };
  };

  return { check, listenTo, onMessage, register, unregister };
};
