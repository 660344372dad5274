import { useTranslation } from 'react-i18next';

import FormScreen from './components/FormScreen';
import { organizationChangeSchema } from '../../../domain/schemas/admin';
import TextField from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useWrite } from '../../state/api';
import { useUser } from '../../state/user';

const PaymentNote = ({ navigation }) => {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useSchemaForm({
    schema: organizationChangeSchema,
    defaultValues: { paymentNote: useUser().organization.paymentNote },
    onSubmit: async (values) => {
      await write('PATCH /admin/organization', values);
      navigation.goBack();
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
