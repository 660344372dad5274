import { atom } from 'jotai';

import { userIdAtom } from '../user';
import { changeDraftAtom } from './drafts';
import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';

// Android may kill the app to make room for the camera. This remembers whose photo was being taken.
const pickingForAtom = savedForAccount('pickingPhotoFor', null);

// The session may end while a photo is made. No draft would name that file, so nothing would delete it.
const keepPhoto = async (get, set, subscriptionId, getPhoto) => {
  const { photos } = get(deviceAtom);
  const userId = get(userIdAtom);
  const photo = await getPhoto(photos);
  if (!photo) return;
  if (get(userIdAtom) === userId) await set(changeDraftAtom, subscriptionId, { photo });
  else photos.remove(photo);
};

/** `source` is 'camera' or 'gallery'. */
export const pickDraftPhotoAtom = atom(null, async (get, set, subscriptionId, source) => {
  await set(pickingForAtom, subscriptionId);
  try {
    await keepPhoto(get, set, subscriptionId, (photos) => photos.pick(source));
  } finally {
    await set(pickingForAtom, null);
  }
});

/** Finishes a pick that the app did not live to see. Gives its subscription's id, or null. */
export const resumePickAtom = atom(null, async (get, set) => {
  const subscriptionId = get(pickingForAtom);
  if (!subscriptionId) return null;

  await set(pickingForAtom, null);
  await keepPhoto(get, set, subscriptionId, (photos) => photos.recoverPick());
  return subscriptionId;
});
