import { useTranslation } from 'react-i18next';

import PendingReceiptRow from './components/PendingReceiptRow';
import Loaded from '../../../components/Loaded';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { useScrolledReceipts } from '../../../state/receiptsToReview';

const ReviewReceipts = ({ navigation }) => {
  const { t } = useTranslation();
  const receiptsQuery = useScrolledReceipts();

  return (
    <Screen title={t('scanning.reviewReceipts')} scrolls={false}>
      <Loaded queries={[receiptsQuery]}>
        {(receipts) => (
          <LongList
            items={receipts}
            pagedQuery={receiptsQuery}
            empty={
              <StateMessage
                icon="receipt-text-check-outline"
                title={t('scanning.noReceipts')}
                body={t('scanning.noReceiptsHint')}
              />
            }
            renderRow={(receipt) => (
              <PendingReceiptRow
                receipt={receipt}
                onPress={() => navigation.navigate('ReviewReceipt', { receiptId: receipt.id })}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default ReviewReceipts;
