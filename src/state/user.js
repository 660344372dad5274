import { atom, useAtomValue } from 'jotai';

/** Who is signed in, or null. */
export const userAtom = atom(null);

export const userIdAtom = atom((get) => get(userAtom)?.id ?? null);

export const useUser = () => useAtomValue(userAtom);
