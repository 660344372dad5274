import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/ConfirmDialog';
import IconButton from '../../../../components/IconButton';
import { useCloseScreen } from '../../../../components/form/useCloseScreen';
import { removeDraftAtom } from '../../../../state/drafts/drafts';

const DeleteDraft = ({ subscriptionId, disabled }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const removeDraft = useSetAtom(removeDraftAtom);
  const [isAsking, setIsAsking] = useState(false);

  const remove = async () => {
    await removeDraft(subscriptionId);
    closeScreen();
  };

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('rider.deleteDraft')}
        disabled={disabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('rider.deleteDraftTitle')}
          body={t('rider.deleteDraftBody')}
          label={t('common.delete')}
          kind="danger"
          worksOffline
          onConfirm={remove}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteDraft;
