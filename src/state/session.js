import { atom } from 'jotai';

import { requestAtom } from './connection';
import { deviceAtom } from './device';
import { fingerprintIdAtom, rememberAtom } from './signIn/remembered';
import { writeStoredSession } from './signIn/storedSession';
import { showErrorAtom } from './toast';
import { isLockedAtom, userAtom, userIdAtom } from './user';
import ApiError from '../api/ApiError';

/** `{ accessToken, refreshToken }`, or `{ fingerprintCredential }` until the server is reached. */
export const tokensAtom = atom(null);

export const hasSessionAtom = atom((get) => get(tokensAtom) !== null);

/** True once the server has refused to renew the session. `useSignOutOnRefusal` acts on it. */
export const isRefusedAtom = atom(false);

/** Goes up at each sign-in, also when a password replaces a locked account's session. */
export const signInCountAtom = atom(0);

const renewalAtom = atom(null);

export const replaceTokensAtom = atom(null, (get, set, tokens) => {
  set(tokensAtom, tokens);
  set(renewalAtom, null);
  set(isRefusedAtom, false);
});

// The session lives in memory, so a phone that can't store it says so and carries on.
export const storeSessionAtom = atom(null, (get, set) =>
  writeStoredSession(get(deviceAtom), {
    userId: get(userIdAtom),
    refreshToken: get(fingerprintIdAtom) ? undefined : get(tokensAtom).refreshToken,
  }).catch((error) => set(showErrorAtom, error))
);

// If the phone can't store this copy, the older one serves until the server is reached.
export const keepUserAtom = atom(null, (get, set, user) => {
  set(userAtom, user);
  return set(rememberAtom, { user }).catch(() => {});
});

export const openSessionAtom = atom(null, async (get, set, { user, ...tokens }) => {
  set(replaceTokensAtom, tokens);
  set(userAtom, user);
  set(isLockedAtom, false);
  set(signInCountAtom, (count) => count + 1);
  await Promise.all([
    set(rememberAtom, { user, isSignedIn: true }).catch((error) => set(showErrorAtom, error)),
    set(storeSessionAtom),
  ]);
});

const renew = async (get, set) => {
  const tokens = get(tokensAtom);
  const { refreshToken, fingerprintCredential } = tokens;
  // A reply that comes after sign-out must neither reopen its session nor touch the next one.
  const isSameSession = () => get(tokensAtom) === tokens;

  const { user, ...renewed } = await set(requestAtom, 'POST /auth/refresh', {
    body: { refreshToken, fingerprintCredential },
  }).catch((error) => {
    if (!isSameSession()) throw error;
    if (error.status === 401) set(isRefusedAtom, true);
    else set(renewalAtom, null);
    throw error;
  });
  if (!isSameSession()) throw new ApiError({ code: 'signed_out' });

  set(replaceTokensAtom, renewed);
  await Promise.all([set(storeSessionAtom), set(keepUserAtom, user)]);
  return renewed.accessToken;
};

/** An access token other than `refusedToken`. Callers that need a new one share one refresh. */
export const usableTokenAtom = atom(null, async (get, set, refusedToken) => {
  if (!get(hasSessionAtom)) throw new ApiError({ code: 'signed_out' });
  const { accessToken } = get(tokensAtom);
  if (accessToken && accessToken !== refusedToken) return accessToken;
  if (!get(renewalAtom)) set(renewalAtom, { token: renew(get, set) });
  return get(renewalAtom).token;
});
