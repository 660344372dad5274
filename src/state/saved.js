import { atom } from 'jotai';

import { deviceAtom } from './device';
import { userIdAtom } from './user';
import { throwNotSaved } from '../api/throwNotSaved';

const PREFIX = 'saved/';

const savedValuesAtom = atom({});

/** Reads every saved value once, so that from then on reading one needs no waiting. */
export const loadSavedValuesAtom = atom(null, async (get, set) => {
  const { storage } = get(deviceAtom);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const entries = await storage.multiGet(keys);
  set(savedValuesAtom, Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json)])));
});

const savedAtom = (keyOf, initialValue) => {
  const read = (get) => get(savedValuesAtom)[keyOf(get)] ?? initialValue;

  // Memory changes at once. The promise rejects if the phone could not store the value.
  const write = async (get, set, update) => {
    const key = keyOf(get);
    const value = typeof update === 'function' ? update(read(get)) : update;
    set(savedValuesAtom, (values) => ({ ...values, [key]: value }));
    await get(deviceAtom).storage.setItem(key, JSON.stringify(value)).catch(throwNotSaved);
  };

  return atom(read, write);
};

/** A value that outlasts a restart and is the same whoever is signed in. */
export const savedForPhone = (name, initialValue) =>
  savedAtom(() => `${PREFIX}phone/${name}`, initialValue);

/** A value that outlasts a restart and a sign-out, and that only its account sees. */
export const savedForAccount = (name, initialValue) =>
  savedAtom((get) => `${PREFIX}${get(userIdAtom)}/${name}`, initialValue);
