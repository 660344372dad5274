import { atom } from 'jotai';

import { savedForPhone } from '../saved';

/** The one account that this phone opens without a password: `{ user, isSignedIn, fingerprintId }`. */
export const rememberedAtom = savedForPhone('account', null);

export const rememberAtom = atom(null, (get, set, change) =>
  set(rememberedAtom, { ...get(rememberedAtom), ...change })
);

/** The server's id for this phone's credential, or null while fingerprint is off. */
export const fingerprintIdAtom = atom((get) => get(rememberedAtom)?.fingerprintId ?? null);
