import { useTranslation } from 'react-i18next';

import SeeSubscriptions from '../../components/SeeSubscriptions';

const NothingToSend = ({ subscription }) => {
  const { t } = useTranslation();

  if (!subscription) return <SeeSubscriptions icon="help" title={t('errors.not_found')} />;
  if (subscription.status === 'cancelled') {
    return <SeeSubscriptions icon="cancel" title={t('errors.subscription_cancelled')} />;
  }
  return (
    <SeeSubscriptions icon="check" title={t('rider.receiptSent')} body={t('rider.steps.wait')} />
  );
};

export default NothingToSend;
