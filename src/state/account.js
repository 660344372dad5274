import { useQuery } from '@tanstack/react-query';
import { atom, useSetAtom } from 'jotai';

import { callApiAtom } from './api';
import { languageAtom } from './language';
import { keepUserAtom } from './session';
import { DAYS_TO_ERASE } from '../../domain/schemas/account';
import { addDaysTo, dateAt } from '../../domain/time';

const changeCountAtom = atom(0);

const keepChange = (set, user) => {
  set(changeCountAtom, (count) => count + 1);
  return set(keepUserAtom, user);
};

export const changeAccountAtom = atom(null, async (get, set, change) => {
  await keepChange(set, await set(callApiAtom, 'PATCH /account', change));
});

export const requestDeletionAtom = atom(null, async (get, set) => {
  await keepChange(set, await set(callApiAtom, 'POST /account/deletion-request'));
});

export const deletionDateOf = ({ deletionRequestedAt, organization }) =>
  addDaysTo(dateAt(deletionRequestedAt, organization.utcOffsetMinutes), DAYS_TO_ERASE);

// The server writes alerts in the account's language, so it has to learn the phone's.
const syncAccountAtom = atom(null, async (get, set) => {
  const changeCount = get(changeCountAtom);
  const user = await set(callApiAtom, 'GET /account');
  // A slow answer knows nothing of a change that was saved meanwhile.
  if (changeCount === get(changeCountAtom)) await set(keepUserAtom, user);
  const locale = get(languageAtom);
  if (user.locale !== locale) await set(changeAccountAtom, { locale });
  return user;
});

/** Reads the account again whenever lists are, so that a new role or payment note shows. */
export const useAccountSync = () => {
  const syncAccount = useSetAtom(syncAccountAtom);
  useQuery({ queryKey: ['/account'], queryFn: () => syncAccount(), meta: { savedFor: 0 } });
};
