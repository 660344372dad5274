import { atom } from 'jotai';

import { changeDraftAtom } from './drafts';
import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';

// Android may kill the app to make room for the camera. This remembers whose photo was being taken.
const pickingForAtom = savedForAccount('pickingPhotoFor', null);

/** `source` is 'camera' or 'gallery'. */
export const pickDraftPhotoAtom = atom(null, async (get, set, subscriptionId, source) => {
  await set(pickingForAtom, subscriptionId);
  try {
    const photo = await get(deviceAtom).photos.pick(source);
    if (photo) await set(changeDraftAtom, subscriptionId, { photo });
  } finally {
    await set(pickingForAtom, null);
  }
});

/** Finishes a pick that the app did not live to see. Gives its subscription's id, or null. */
export const resumePickAtom = atom(null, async (get, set) => {
  const subscriptionId = get(pickingForAtom);
  if (!subscriptionId) return null;

  await set(pickingForAtom, null);
  const photo = await get(deviceAtom).photos.recoverPick();
  if (photo) await set(changeDraftAtom, subscriptionId, { photo });
  return subscriptionId;
});
