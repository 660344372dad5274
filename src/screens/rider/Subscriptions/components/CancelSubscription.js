import { useTranslation } from 'react-i18next';

import AskFirstButton from '../../../../components/AskFirstButton';
import { useWrite } from '../../../../state/api';

const CancelSubscription = ({ subscription }) => {
  const { t } = useTranslation();
  const write = useWrite();

  return (
    <AskFirstButton
      kind="text"
      label={t('rider.cancelSubscription')}
      title={t('rider.cancelTitle')}
      body={t('rider.cancelBody', { line: subscription.line.name })}
      confirmLabel={t('rider.confirmCancel')}
      dismissLabel={t('rider.keepSubscription')}
      onConfirm={() => write(`POST /subscriptions/${subscription.id}/cancel`)}
    />
  );
};

export default CancelSubscription;
