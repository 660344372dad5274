import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import { useWrite } from '../../../../state/api';
import { useIsOffline } from '../../../../state/connection';

const CancelSubscription = ({ subscription }) => {
  const { t } = useTranslation();
  const write = useWrite();
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind="text"
        label={t('rider.cancelSubscription')}
        disabled={isOffline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('rider.cancelTitle')}
          body={t('rider.cancelBody', { line: subscription.line.name })}
          label={t('rider.confirmCancel')}
          dismissLabel={t('rider.keepSubscription')}
          kind="danger"
          onConfirm={() => write(`POST /subscriptions/${subscription.id}/cancel`)}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default CancelSubscription;
