import { useTranslation } from 'react-i18next';

import ReceiptForm from './components/ReceiptForm';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { takesReceipt } from '../../../state/subscriptionRules';
import { useSubscription } from '../../../state/subscriptions';
import SeeSubscriptions from '../components/SeeSubscriptions';

const whyNoReceipt = (subscription) => {
  if (!subscription) return 'not_found';
  return subscription.status === 'cancelled' ? 'subscription_cancelled' : 'receipt_pending';
};

const UploadReceipt = ({ route }) => {
  const { t } = useTranslation();
  const query = useSubscription(route.params.subscriptionId);

  if (query.data && takesReceipt(query.data)) {
    return <ReceiptForm key={query.data.id} subscription={query.data} />;
  }
  return (
    <Screen title={t('rider.uploadReceipt')}>
      <Loaded queries={[query]}>
        {(subscription) => (
          <SeeSubscriptions
            icon="receipt-text-outline"
            title={t(`errors.${whyNoReceipt(subscription)}`)}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default UploadReceipt;
