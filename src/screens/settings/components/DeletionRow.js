import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import Row from '../../../components/Row';
import { formatDate } from '../../../i18n/format';
import { deletionDateOf, requestDeletionAtom } from '../../../state/account';
import { useUser } from '../../../state/user';

const DeletionRow = () => {
  const { t } = useTranslation();
  const user = useUser();
  const requestDeletion = useSetAtom(requestDeletionAtom);
  const [isAsking, setIsAsking] = useState(false);

  if (user.deletionRequestedAt) {
    return (
      <Row
        icon="account-clock-outline"
        title={t('settings.deletionRequested')}
        description={t('settings.deletionDue', { date: formatDate(deletionDateOf(user)) })}
      />
    );
  }

  return (
    <>
      <Row
        icon="account-remove-outline"
        title={t('settings.requestDeletion')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('settings.deletionTitle')}
          body={t('settings.deletionBody')}
          label={t('settings.confirmDeletion')}
          kind="danger"
          onConfirm={requestDeletion}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DeletionRow;
