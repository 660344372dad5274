import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AmountDue from './AmountDue';
import BeforePaying from './BeforePaying';
import DeleteDraft from './DeleteDraft';
import DraftField from './DraftField';
import PhotoField from './PhotoField';
import SendReceipt from './SendReceipt';
import { receiptSchema } from '../../../../../domain/schemas/subscriptions';
import Screen from '../../../../components/Screen';
import { useCloseScreen } from '../../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { useDraft } from '../../../../state/drafts/drafts';
import { useSendDraft } from '../../../../state/drafts/useSendDraft';
import { useToast } from '../../../../state/toast';

const schema = receiptSchema.extend({ photo: z.string('photo_required') });

const ReceiptForm = ({ subscription }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const { id, amountDue } = subscription;
  const draft = useDraft(id);
  const sendDraft = useSendDraft(id);

  const form = useSchemaForm({
    schema,
    defaultValues: { amount: String(amountDue), reference: '', photo: null, ...draft },
    onSubmit: async (values) => {
      await sendDraft(values);
      toast(t('rider.receiptSent'));
      closeScreen();
    },
  });

  return (
    <Screen
      title={t('rider.uploadReceipt')}
      actions={draft && <DeleteDraft subscriptionId={id} disabled={form.formState.isSubmitting} />}
      footer={<SendReceipt form={form} hasDraft={Boolean(draft)} />}>
      <BeforePaying subscription={subscription} />
      <AmountDue subscription={subscription} />
      <PhotoField form={form} subscriptionId={id} />
      <DraftField
        form={form}
        subscriptionId={id}
        name="amount"
        label={t('rider.amountPaid')}
        keyboardType="decimal-pad"
        leftToRight
      />
      <DraftField
        form={form}
        subscriptionId={id}
        name="reference"
        label={t('rider.reference')}
        hint={t('rider.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        leftToRight
      />
    </Screen>
  );
};

export default ReceiptForm;
