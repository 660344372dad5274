import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { offerAtom } from './offer';
import { fingerprintIdAtom, rememberAtom, rememberedAtom } from './remembered';
import { removeStoredSession } from './storedSession';
import { cacheKeyOf } from '../AccountCache';
import { forgetAlertsAtom } from '../alerts/delivery';
import { requestAtom } from '../connection';
import { deviceAtom } from '../device';
import { stopSharingAtom } from '../onTrip/ownSharing';
import { isRefusedAtom, replaceTokensAtom, tokensAtom } from '../session';
import { showErrorAtom } from '../toast';
import { isLockedAtom, userAtom } from '../user';

/** Why Welcome asks for a password, and whose: `{ reason, phone }`, or null. */
export const noticeAtom = atom(null);

// A step that fails is shown, but keeps nobody signed in.
const finishAll = async (set, steps) => {
  const failure = (await Promise.allSettled(steps)).find(({ status }) => status === 'rejected');
  if (failure) set(showErrorAtom, failure.reason);
};

const closeSession = async (get, set) => {
  await finishAll(set, [set(stopSharingAtom), set(forgetAlertsAtom)]);
  const refreshToken = get(tokensAtom)?.refreshToken;
  set(replaceTokensAtom, null);
  set(userAtom, null);
  set(isLockedAtom, false);
  set(offerAtom, null);

  // Nothing waits for this. With no signal the session lapses on the server, and nobody has its token.
  if (refreshToken)
    set(requestAtom, 'POST /auth/logout', { body: { refreshToken } }).catch(() => {});
};

/** Takes the account off this phone, but for its drafts and scans. Welcome explains any `reason`. */
export const forgetAccountAtom = atom(null, async (get, set, reason) => {
  const device = get(deviceAtom);
  const user = get(rememberedAtom)?.user;
  set(noticeAtom, reason ? { reason, phone: user?.phone } : null);
  await closeSession(get, set);
  await finishAll(set, [
    set(rememberedAtom, null),
    removeStoredSession(device),
    device.biometrics.remove(),
    device.storage.removeItem(cacheKeyOf(user?.id)),
  ]);
});

/** With fingerprint on, the credential and the cache stay for the next touch. */
export const signOutAtom = atom(null, async (get, set) => {
  if (get(fingerprintIdAtom)) {
    await closeSession(get, set);
    await finishAll(set, [set(rememberAtom, { isSignedIn: false })]);
  } else {
    await set(forgetAccountAtom);
  }
});

// Whatever ends a fingerprint phone's session from afar revokes its credential too.
const leaveRefusedAtom = atom(null, (get, set) =>
  set(forgetAccountAtom, get(fingerprintIdAtom) ? 'revoked' : 'sessionEnded')
);

export const useSignOutOnRefusal = () => {
  const isRefused = useAtomValue(isRefusedAtom);
  const leaveRefused = useSetAtom(leaveRefusedAtom);

  useEffect(() => {
    if (isRefused) leaveRefused();
  }, [isRefused, leaveRefused]);
};
