import { useSetAtom } from 'jotai';

import { removeDraftAtom, useDraft } from './drafts';
import { whileItMoves } from '../../api/whileItMoves';
import { useWrite } from '../api';
import { useDevice } from '../device';
import { useListReceipt } from '../subscriptions';

/** Sends a draft with its checked amount and reference. Unless the server takes it, it stays. */
export const useSendDraft = (subscriptionId) => {
  const { photos } = useDevice();
  const draft = useDraft(subscriptionId);
  const write = useWrite();
  const listReceipt = useListReceipt();
  const removeDraft = useSetAtom(removeDraftAtom);

  return async ({ amount, reference }) => {
    const body = new FormData();
    body.append('id', draft.id);
    body.append('amount', String(amount));
    body.append('reference', reference);
    body.append('image', await photos.partOf(draft.photo));

    const receipt = await whileItMoves((options) =>
      write(`POST /subscriptions/${subscriptionId}/receipt`, body, options)
    );
    listReceipt(receipt);
    await removeDraft(subscriptionId);
  };
};
