import { atom, useAtomValue } from 'jotai';

import { deviceAtom } from '../device';
import { savedForAccount } from '../saved';
import { showErrorAtom } from '../toast';

/**
 * Receipts not sent yet, by subscription: `{ id, amount, reference, photo }`. `photo` is a file's
 * name, and `id` becomes the receipt's, so that sending a draft twice makes one receipt.
 */
export const draftsAtom = savedForAccount('receiptDrafts', {});

export const useDraft = (subscriptionId) => useAtomValue(draftsAtom)[subscriptionId];

// The photo goes last, so that a stored draft never names a file that is gone.
const storeDraftsAtom = atom(null, async (get, set, drafts, unusedPhoto) => {
  try {
    await set(draftsAtom, drafts);
    if (unusedPhoto) get(deviceAtom).photos.remove(unusedPhoto);
  } catch (error) {
    set(showErrorAtom, error);
  }
});

export const changeDraftAtom = atom(null, (get, set, subscriptionId, change) => {
  const drafts = get(draftsAtom);
  const draft = drafts[subscriptionId] ?? { id: get(deviceAtom).system.newId() };
  const changed = { ...drafts, [subscriptionId]: { ...draft, ...change } };
  return set(storeDraftsAtom, changed, change.photo ? draft.photo : null);
});

export const removeDraftAtom = atom(null, (get, set, subscriptionId) => {
  const { [subscriptionId]: removed, ...others } = get(draftsAtom);
  return set(storeDraftsAtom, others, removed?.photo);
});
