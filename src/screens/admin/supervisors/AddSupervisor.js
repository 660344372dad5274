import { useTranslation } from 'react-i18next';

import { supervisorSchema } from '../../../../domain/schemas/admin';
import Note from '../../../components/Note';
import FormScreen from '../../../components/form/FormScreen';
import PhoneField from '../../../components/form/PhoneField';
import TextField from '../../../components/form/TextField';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../state/api';

const AddSupervisor = ({ route }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const write = useWrite();
  const form = useSchemaForm({
    schema: supervisorSchema,
    defaultValues: { phone: '', accountCode: '' },
    onSubmit: async (values) => {
      await write(`POST /admin/lines/${route.params.lineId}/supervisors`, values);
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title={t('admin.newSupervisor')} submitLabel={t('admin.addSupervisor')}>
      <Note text={t('admin.supervisorHint')} />
      <PhoneField form={form} autoComplete="off" />
      <TextField
        form={form}
        name="accountCode"
        label={t('admin.accountCode')}
        keyboardType="number-pad"
        leftToRight
      />
    </FormScreen>
  );
};

export default AddSupervisor;
