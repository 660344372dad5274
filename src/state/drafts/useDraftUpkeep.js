import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { resumePickAtom } from './draftPhotos';
import { draftsAtom, removeDraftAtom } from './drafts';
import { useSubscriptions } from '../subscriptions';
import { useShowError } from '../toast';

// A draft is among the receipts when it was sent but the reply was lost.
const isSpent = (draft, { status, receipts }) =>
  status === 'cancelled' || receipts.some(({ id }) => id === draft.id);

/** Reopens the draft whose camera outlived the app, and clears drafts with nothing left to send. */
export const useDraftUpkeep = () => {
  const navigation = useNavigation();
  const showError = useShowError();
  const resumePick = useSetAtom(resumePickAtom);
  const removeDraft = useSetAtom(removeDraftAtom);
  const drafts = useAtomValue(draftsAtom);
  const { data: subscriptions } = useSubscriptions({ enabled: Object.keys(drafts).length > 0 });

  useEffect(() => {
    const reopenDraft = async () => {
      const subscriptionId = await resumePick();
      if (subscriptionId) navigation.navigate('UploadReceipt', { subscriptionId });
    };
    reopenDraft().catch(showError);
  }, [navigation, resumePick, showError]);

  useEffect(() => {
    for (const subscription of subscriptions ?? []) {
      const draft = drafts[subscription.id];
      if (draft && isSpent(draft, subscription)) removeDraft(subscription.id);
    }
  }, [subscriptions, drafts, removeDraft]);
};
