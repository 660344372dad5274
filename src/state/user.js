import { atom, useAtomValue } from 'jotai';

/** Who is signed in, or null. */
export const userAtom = atom(null);

export const userIdAtom = atom((get) => get(userAtom)?.id ?? null);

export const useUser = () => useAtomValue(userAtom);

/** True while the account waits for its fingerprint or password. Its screens are hidden then. */
export const isLockedAtom = atom(false);

export const needsGovernorate = ({ role, governorateId }) => role === 'rider' && !governorateId;
