import { useQueryClient } from '@tanstack/react-query';
import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { requestAtom } from './connection';
import { hasSessionAtom, usableTokenAtom } from './session';
import { userIdAtom } from './user';
import ApiError from '../api/ApiError';

/** Calls the API as whoever is signed in: `set(callApiAtom, 'POST /notices', body)`. */
export const callApiAtom = atom(null, async (get, set, route, body, options) => {
  if (!get(hasSessionAtom)) return set(requestAtom, route, { ...options, body });
  const userId = get(userIdAtom);

  // One account's call must not be sent with the next one's token, nor land in its data.
  const checkSameAccount = () => {
    if (get(userIdAtom) !== userId) throw new ApiError({ code: 'signed_out' });
  };
  const sendWith = async (token) => {
    checkSameAccount();
    return set(requestAtom, route, { ...options, body, token }).finally(checkSameAccount);
  };

  const token = await set(usableTokenAtom);
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return sendWith(await set(usableTokenAtom, token));
  }
});

export const useApi = () => useSetAtom(callApiAtom);

/** Like `useApi`, for a call that changes something: every open list is read again after it. */
export const useWrite = () => {
  const callApi = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    (route, body, options) =>
      callApi(route, body, options).finally(() => {
        queryClient.invalidateQueries();
      }),
    [callApi, queryClient]
  );
};
