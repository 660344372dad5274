import { throwNotSaved } from '../../api/throwNotSaved';

const KEY = 'session';

// Secure storage holds `{ userId, refreshToken }`, without the token while fingerprint is on.

export const readStoredSession = async ({ secureStore }) => JSON.parse(await secureStore.get(KEY));

export const writeStoredSession = ({ secureStore }, session) =>
  secureStore.set(KEY, JSON.stringify(session)).catch(throwNotSaved);

export const removeStoredSession = ({ secureStore }) => secureStore.remove(KEY);
