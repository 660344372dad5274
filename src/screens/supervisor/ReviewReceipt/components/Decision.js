import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { rejectionSchema } from '../../../../../domain/schemas/subscriptions';
import ActionButton from '../../../../components/ActionButton';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import FormDialog from '../../../../components/form/FormDialog';
import LeaveGuard from '../../../../components/form/LeaveGuard';
import TextField from '../../../../components/form/TextField';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { describeMismatch } from '../../../../i18n/describeMismatch';
import common from '../../../../styles/common';
import { useDecide } from '../useDecide';

const Decision = ({ receipt }) => {
  const { t } = useTranslation();
  const decide = useDecide(receipt.id);
  const [dialog, setDialog] = useState(null);
  // The form outlives its dialog, so the reviewer can look at the photo again and lose no typing.
  const rejection = useSchemaForm({
    schema: rejectionSchema,
    defaultValues: { status: 'rejected', reason: '' },
    onSubmit: decide,
  });
  const mismatch = describeMismatch(receipt);
  const approve = () => decide({ status: 'approved' });
  const closeDialog = () => setDialog(null);

  return (
    <View style={common.row}>
      <ActionButton
        kind="danger"
        label={t('scanning.reject')}
        onPress={() => setDialog('reject')}
        style={common.fill}
      />
      <ActionButton
        label={t('scanning.approve')}
        onPress={mismatch ? () => setDialog('mismatch') : approve}
        style={common.fill}
      />
      {dialog === 'mismatch' && (
        <ConfirmDialog
          title={mismatch}
          body={t('scanning.mismatchBody', { name: receipt.riderName })}
          label={t('scanning.approveAnyway')}
          onConfirm={approve}
          onDismiss={closeDialog}
        />
      )}
      {dialog === 'reject' && (
        <FormDialog
          form={rejection}
          title={t('scanning.rejectTitle')}
          label={t('scanning.reject')}
          kind="danger"
          onDismiss={closeDialog}>
          <TextField
            form={rejection}
            name="reason"
            label={t('scanning.reason')}
            hint={t('scanning.reasonHint')}
            multiline
            autoFocus
          />
        </FormDialog>
      )}
      <LeaveGuard form={rejection} />
    </View>
  );
};

export default Decision;
