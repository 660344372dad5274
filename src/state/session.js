import { atom } from 'jotai';

import { requestAtom } from './connection';
import { deviceAtom } from './device';
import { savedForPhone } from './saved';
import { userAtom } from './user';

const REFRESH_TOKEN_KEY = 'refreshToken';

const savedUserAtom = savedForPhone('user', null);
const renewalAtom = atom(null);

export const accessTokenAtom = atom(null);

export const keepUserAtom = atom(null, (get, set, user) => {
  set(userAtom, user);
  return set(savedUserAtom, user);
});

export const openSessionAtom = atom(null, async (get, set, { accessToken, refreshToken, user }) => {
  await get(deviceAtom).secureStore.set(REFRESH_TOKEN_KEY, refreshToken);
  set(accessTokenAtom, accessToken);
  await set(keepUserAtom, user);
});

export const closeSessionAtom = atom(null, async (get, set) => {
  set(accessTokenAtom, null);
  await get(deviceAtom).secureStore.remove(REFRESH_TOKEN_KEY);
  await set(keepUserAtom, null);
});

export const restoreSessionAtom = atom(null, async (get, set) => {
  const refreshToken = await get(deviceAtom).secureStore.get(REFRESH_TOKEN_KEY);
  if (refreshToken) set(userAtom, get(savedUserAtom));
});

const renew = async (get, set) => {
  const refreshToken = await get(deviceAtom).secureStore.get(REFRESH_TOKEN_KEY);
  try {
    const session = await set(requestAtom, 'POST /auth/refresh', { body: { refreshToken } });
    await set(openSessionAtom, session);
    return session.accessToken;
  } catch (error) {
    if (error.status === 401) await set(closeSessionAtom);
    throw error;
  } finally {
    set(renewalAtom, null);
  }
};

/** An access token other than `refusedToken`. Callers that need a new one share one refresh. */
export const usableTokenAtom = atom(null, async (get, set, refusedToken) => {
  const token = get(accessTokenAtom);
  if (token && token !== refusedToken) return token;
  if (!get(renewalAtom)) set(renewalAtom, { token: renew(get, set) });
  return get(renewalAtom).token;
});
