import { atom, useAtomValue } from 'jotai';

import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';

/**
 * Receipts not sent yet, by subscription: `{ id, amount, reference, photo }`. `photo` is a file's
 * name, and `id` becomes the receipt's, so that sending a draft twice makes one receipt.
 */
export const draftsAtom = savedForAccount('receiptDrafts', {});

export const useDraft = (subscriptionId) => useAtomValue(draftsAtom)[subscriptionId];

export const changeDraftAtom = atom(null, async (get, set, subscriptionId, change) => {
  const { photos, system } = get(deviceAtom);
  const before = get(draftsAtom)[subscriptionId] ?? { id: system.newId() };
  const after = { ...before, ...change };
  await set(draftsAtom, (drafts) => ({ ...drafts, [subscriptionId]: after }));
  if (before.photo && before.photo !== after.photo) photos.remove(before.photo);
});

export const removeDraftAtom = atom(null, async (get, set, subscriptionId) => {
  const { [subscriptionId]: removed, ...others } = get(draftsAtom);
  await set(draftsAtom, others);
  if (removed?.photo) get(deviceAtom).photos.remove(removed.photo);
});
