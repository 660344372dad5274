import { atom } from 'jotai';

import { rememberedAtom } from './remembered';
import { forgetAccountAtom } from './signOut';
import { readStoredSession } from './storedSession';
import { deviceAtom } from '../device';
import { replaceTokensAtom, storeSessionAtom } from '../session';
import { isLockedAtom, userAtom } from '../user';

/** At start: signed in, locked or signed out, as the phone was left. */
export const restoreSessionAtom = atom(null, async (get, set) => {
  const stored = await readStoredSession(get(deviceAtom));
  const { user, isSignedIn, fingerprintId } = get(rememberedAtom) ?? {};

  // On iOS a reinstall keeps only the keychain, and a move to a new phone only the app's data.
  if (stored?.userId !== user?.id) {
    await set(forgetAccountAtom, 'reinstalled');
    return;
  }
  if (!isSignedIn) return;

  // Turning fingerprint on or off takes two writes. An app killed between them has both the
  // credential and a stored token, or neither.
  if (fingerprintId) {
    set(userAtom, user);
    set(isLockedAtom, true);
    if (stored.refreshToken) await set(storeSessionAtom);
  } else if (stored.refreshToken) {
    set(userAtom, user);
    set(replaceTokensAtom, { refreshToken: stored.refreshToken });
  } else {
    await set(forgetAccountAtom, 'sessionEnded');
  }
});
