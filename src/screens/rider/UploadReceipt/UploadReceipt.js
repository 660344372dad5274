import { useTranslation } from 'react-i18next';

import NothingToSend from './components/NothingToSend';
import ReceiptForm from './components/ReceiptForm';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { takesReceipt } from '../../../state/subscriptionRules';
import { useSubscription } from '../../../state/subscriptions';

const UploadReceipt = ({ route }) => {
  const { t } = useTranslation();
  const query = useSubscription(route.params.subscriptionId);

  if (query.data && takesReceipt(query.data)) {
    return <ReceiptForm key={query.data.id} subscription={query.data} />;
  }
  return (
    <Screen title={t('rider.uploadReceipt')}>
      <Loaded queries={[query]}>
        {(subscription) => <NothingToSend subscription={subscription} />}
      </Loaded>
    </Screen>
  );
};

export default UploadReceipt;
