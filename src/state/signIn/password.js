import { atom } from 'jotai';

import { reconcileFingerprintAtom } from './fingerprintSetting';
import { offerFingerprintAtom } from './offer';
import { fingerprintIdAtom, rememberedAtom } from './remembered';
import { forgetAccountAtom, noticeAtom } from './signOut';
import { requestAtom } from '../connection';
import { openSessionAtom } from '../session';
import { userIdAtom } from '../user';

const enter = async (get, set, route, body) => {
  const session = await set(requestAtom, route, { body });
  const earlierUser = get(rememberedAtom)?.user;
  if (earlierUser && earlierUser.id !== session.user.id) await set(forgetAccountAtom);

  set(noticeAtom, null);
  await set(openSessionAtom, session);
  await set(reconcileFingerprintAtom);
  if (get(userIdAtom) === session.user.id) set(offerFingerprintAtom, body.password);
};

// The credential's id ties the session to this phone, so that removing the phone ends it too.
export const signInAtom = atom(null, (get, set, values) => {
  const fingerprintId = get(fingerprintIdAtom) ?? undefined;
  return enter(get, set, 'POST /auth/login', { ...values, fingerprintId });
});

export const registerAtom = atom(null, (get, set, values) =>
  enter(get, set, 'POST /auth/register', values)
);

/** A reset ends all of the account's sessions and credentials, this phone's among them. */
export const completeResetAtom = atom(null, async (get, set, { phone, ...body }) => {
  await set(requestAtom, 'POST /auth/reset/complete', { body });
  if (get(rememberedAtom)?.user.phone === phone) await set(forgetAccountAtom);
  set(noticeAtom, { reason: 'passwordReset', phone });
});
