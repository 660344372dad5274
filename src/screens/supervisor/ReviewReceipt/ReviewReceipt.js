import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Decision from './components/Decision';
import ReceiptFacts from './components/ReceiptFacts';
import ReceiptPhoto from './components/ReceiptPhoto';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { useReceiptsToReview } from '../../../state/receiptsToReview';

/** Opened from the list, so the list is already on the phone. */
const ReviewReceipt = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { data: receipts } = useReceiptsToReview();
  const receipt = receipts.find(({ id }) => id === route.params.receiptId);

  // From iOS 26 a swipe anywhere goes back, and here a swipe has to move the photo.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!receipt) {
    return (
      <Screen title={t('scanning.receipt')}>
        <StateMessage
          icon="receipt-text-check-outline"
          title={t('scanning.receiptGone')}
          body={t('scanning.receiptGoneHint')}>
          <Button label={t('scanning.backToReceipts')} onPress={navigation.goBack} />
        </StateMessage>
      </Screen>
    );
  }
  return (
    <Screen title={receipt.riderName} scrolls={false} footer={<Decision receipt={receipt} />}>
      <ReceiptPhoto receipt={receipt} />
      <ReceiptFacts receipt={receipt} />
    </Screen>
  );
};

export default ReviewReceipt;
