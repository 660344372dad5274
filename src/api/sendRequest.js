import { isAxiosError } from 'axios';

import ApiError from './ApiError';

/** Sends one request, written as 'GET /lines'. Gives `{ data, serverTime }` or throws an ApiError. */
export const sendRequest = async (server, route, { body, token, ...options } = {}) => {
  const [method, url] = route.split(' ');
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const response = await server.http.request({ method, url, data: body, headers, ...options });
    return { data: response.data, serverTime: response.headers['server-time'] };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    // A reply without our header is a proxy's, so the server itself has refused nothing.
    if (!response?.headers['server-time']) throw new ApiError({ code: 'unreachable' });
    throw new ApiError({ code: 'server_error', ...response.data }, response.status);
  }
};
