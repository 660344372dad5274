import { atom } from 'jotai';

import { SECOND } from '../../../domain/time';
import { serverNow } from '../clock';
import { requestAtom } from '../connection';

/** What the server last said of the reset code: `{ triesLeft, retryInSeconds, heardAt }`. */
export const codeStatusAtom = atom(null);

const keepStatus = (get, set, { triesLeft, retryInSeconds }) =>
  set(codeStatusAtom, { triesLeft, retryInSeconds, heardAt: serverNow(get) });

export const secondsToWait = ({ retryInSeconds, heardAt }, now) => {
  const secondsPassed = Math.max(0, Math.floor((now - heardAt) / SECOND));
  return Math.max(0, retryInSeconds - secondsPassed);
};

/** Asking too soon is no failure: the code that was already sent can still be typed. */
export const requestCodeAtom = atom(null, async (get, set, phone) => {
  try {
    keepStatus(get, set, await set(requestAtom, 'POST /auth/reset/request', { body: { phone } }));
  } catch (error) {
    if (error.code !== 'reset_wait') throw error;
    keepStatus(get, set, error.details);
  }
});

/** Gives `{ resetToken }` for the right code. */
export const verifyCodeAtom = atom(null, async (get, set, body) => {
  try {
    return await set(requestAtom, 'POST /auth/reset/verify', { body });
  } catch (error) {
    if (['wrong_code', 'code_void'].includes(error.code)) keepStatus(get, set, error.details);
    throw error;
  }
});
