import { atom, createStore, useAtomValue } from 'jotai';

/** The object that an entry file hands to App. `src/device/phone.js` lists what it holds. */
export const deviceAtom = atom(null);

export const useDevice = () => useAtomValue(deviceAtom);

export const createStoreFor = (device) => {
  const store = createStore();
  store.set(deviceAtom, device);
  return store;
};
