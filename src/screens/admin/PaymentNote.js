import { useTranslation } from 'react-i18next';

import { organizationChangeSchema } from '../../../domain/schemas/admin';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useCloseScreen } from '../../components/form/useCloseScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useWrite } from '../../state/api';
import { useUser } from '../../state/user';

const PaymentNote = () => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const write = useWrite();
  const form = useSchemaForm({
    schema: organizationChangeSchema,
    defaultValues: { paymentNote: useUser().organization.paymentNote },
    onSubmit: async (values) => {
      await write('PATCH /admin/organization', values);
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title={t('admin.paymentNote')}>
      <TextField
        form={form}
        name="paymentNote"
        label={t('admin.whereToPay')}
        hint={t('admin.whereToPayHint')}
        multiline
      />
    </FormScreen>
  );
};

export default PaymentNote;
