import { atom, useSetAtom } from 'jotai';
import { useState } from 'react';

import { rememberedAtom } from './remembered';
import { forgetAccountAtom, noticeAtom } from './signOut';
import i18n from '../../i18n';
import { deviceAtom } from '../device';
import { hasSessionAtom, openSessionAtom } from '../session';
import { isLockedAtom } from '../user';

/** One prompt and no network: the first call to the server trades the credential for tokens. */
const signInWithFingerprintAtom = atom(null, async (get, set) => {
  const { credential, problem } = await get(deviceAtom).biometrics.read(i18n.t('auth.prompt'));

  // The server may have ended the session while the prompt was up.
  const remembered = get(rememberedAtom);
  if (!remembered) return {};

  if (problem === 'changed') {
    await set(forgetAccountAtom, 'changed');
    return {};
  }
  if (problem) return { problem };

  set(noticeAtom, null);
  if (get(hasSessionAtom)) set(isLockedAtom, false);
  else await set(openSessionAtom, { user: remembered.user, fingerprintCredential: credential });
  return {};
});

/** `problem` says why the last touch did not sign in. */
export const useFingerprintSignIn = () => {
  const signInWithFingerprint = useSetAtom(signInWithFingerprintAtom);
  const [attempt, setAttempt] = useState({});

  const signIn = async () => {
    if (attempt.isBusy) return;
    setAttempt({ isBusy: true });
    setAttempt(await signInWithFingerprint());
  };

  return { ...attempt, signIn };
};
