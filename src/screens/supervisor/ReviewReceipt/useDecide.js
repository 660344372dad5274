import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSendReview } from '../../../state/receiptsToReview';
import { useShowError, useToast } from '../../../state/toast';

// After these there is nothing left to decide, so the reviewer is told and taken back to the list.
const FINAL_REFUSALS = ['already_reviewed', 'subscription_cancelled', 'not_found'];

export const useDecide = (receiptId) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const sendReview = useSendReview(receiptId);
  const toast = useToast();
  const showError = useShowError();

  return async (review) => {
    try {
      await sendReview(review);
      toast(t(`scanning.${review.status}`));
    } catch (error) {
      if (!FINAL_REFUSALS.includes(error.code)) throw error;
      showError(error);
    }
    closeScreen();
  };
};
