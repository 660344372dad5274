import { atom, useSetAtom } from 'jotai';

import { describeError } from '../i18n/describeError';

/** The short message at the foot of the screen, or null. */
export const toastAtom = atom(null);

export const showErrorAtom = atom(null, (get, set, error) => set(toastAtom, describeError(error)));

export const useToast = () => useSetAtom(toastAtom);

export const useShowError = () => useSetAtom(showErrorAtom);
