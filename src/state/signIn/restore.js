import { atom } from 'jotai';

import { rememberedAtom } from './remembered';
import { forgetAccountAtom } from './signOut';
import { readStoredSession } from './storedSession';
import { deviceAtom } from '../device';
import { replaceTokensAtom } from '../session';
import { isLockedAtom, userAtom } from '../user';

/** At start: signed in, locked or signed out, as the phone was left. */
export const restoreSessionAtom = atom(null, async (get, set) => {
  const stored = await readStoredSession(get(deviceAtom));
  const { user, isSignedIn, fingerprintId } = get(rememberedAtom) ?? {};

  // On iOS a reinstall keeps only the keychain, and a move to a new phone only the app's data.
  if (stored?.userId !== user?.id) {
    await set(forgetAccountAtom, 'reinstalled');
  } else if (isSignedIn && fingerprintId) {
    set(userAtom, user);
    set(isLockedAtom, true);
  } else if (isSignedIn && stored.refreshToken) {
    set(userAtom, user);
    set(replaceTokensAtom, { refreshToken: stored.refreshToken });
  }
});
