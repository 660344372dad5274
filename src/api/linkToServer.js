import { create as createHttpClient } from 'axios';
import { io } from 'socket.io-client';

import { SECOND } from '../../domain/time';

export const REQUEST_TIMEOUT = 15 * SECOND;

// The adapter is XHR because Expo's fetch can't send a photo by its uri.
export const linkToServer = (url, adapter = 'xhr') => ({
  http: createHttpClient({ baseURL: url, adapter, timeout: REQUEST_TIMEOUT }),
  createSocket: () => io(url, { autoConnect: false, forceNew: true, transports: ['websocket'] }),
});
