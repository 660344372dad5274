import { atom } from 'jotai';

import { settleOfferAtom } from './offer';
import { fingerprintIdAtom, rememberAtom } from './remembered';
import { sensorAtom } from './sensor';
import ApiError from '../../api/ApiError';
import i18n from '../../i18n';
import { callApiAtom } from '../api';
import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';
import {
  hasSessionAtom,
  replaceTokensAtom,
  storeSessionAtom,
  tokensAtom,
  usableTokenAtom,
} from '../session';

// It outlasts the credential, so that one lost while signed out can later be taken off the server.
const issuedIdAtom = savedForAccount('issuedFingerprintId', null);

const revoke = (set, id) =>
  set(callApiAtom, `DELETE /account/fingerprints/${id}`).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });

const dropCredential = (get, set) =>
  Promise.all([
    set(rememberAtom, { fingerprintId: null }),
    set(issuedIdAtom, null),
    set(storeSessionAtom),
    get(deviceAtom).biometrics.remove(),
  ]);

const guardCredential = async (get, set, { id, fingerprintCredential }) => {
  const { biometrics } = get(deviceAtom);
  await set(issuedIdAtom, id);
  const prompt = i18n.t('auth.turnOnPrompt', { context: get(sensorAtom).kind });
  const { problem } = await biometrics.save(fingerprintCredential, prompt);
  if (problem) return { problem };

  // The server may have ended the session while the prompt was up.
  if (!get(hasSessionAtom)) {
    await biometrics.remove();
    throw new ApiError({ code: 'signed_out' });
  }

  await Promise.all([set(rememberAtom, { fingerprintId: id }), set(storeSessionAtom)]);
  await set(settleOfferAtom, { isWanted: true });
  return {};
};

// The token that was stored unguarded works once more, and this uses that up. A lost reply can't be
// retried, so the credential then starts a new session.
const spendOldToken = async (get, set, { fingerprintCredential }) => {
  const tokens = get(tokensAtom);
  if (!tokens) return;
  try {
    await set(usableTokenAtom, tokens.accessToken);
  } catch {
    const canUseCredential = get(fingerprintIdAtom) && get(tokensAtom) === tokens;
    if (canUseCredential) set(replaceTokensAtom, { fingerprintCredential });
  }
};

/** Makes the phone and the server agree when only one of them still has the credential. */
export const reconcileFingerprintAtom = atom(null, async (get, set) => {
  const id = get(issuedIdAtom);
  if (!id) return;
  try {
    const { items } = await set(callApiAtom, 'GET /account/fingerprints');
    const isOnServer = items.some((item) => item.id === id);
    if (isOnServer && get(fingerprintIdAtom)) return;
    if (isOnServer) await revoke(set, id);
    await dropCredential(get, set);
  } catch {
    // Half a credential opens nothing, and the next password sign-in tries again.
  }
});

/** Gives `{ problem }` if the sensor did not take the credential. */
export const turnOnFingerprintAtom = atom(null, async (get, set, password) => {
  const deviceName = get(deviceAtom).system.modelName || i18n.t('settings.unnamedPhone');
  const issued = await set(callApiAtom, 'POST /account/fingerprints', { deviceName, password });
  try {
    return await guardCredential(get, set, issued);
  } finally {
    if (!get(fingerprintIdAtom)) await set(reconcileFingerprintAtom);
    spendOldToken(get, set, issued);
  }
});

/** Removes any of the account's fingerprint phones. For this one, that turns fingerprint off. */
export const removeFingerprintPhoneAtom = atom(null, async (get, set, id) => {
  await revoke(set, id);
  if (id !== get(fingerprintIdAtom)) return;
  await set(settleOfferAtom, { isWanted: false });
  await dropCredential(get, set);
});
