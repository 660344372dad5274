import { useTranslation } from 'react-i18next';

import { supervisorSchema } from '../../../../domain/schemas/admin';
import Note from '../../../components/Note';
import PhoneField from '../../../components/form/PhoneField';
import TextField from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../state/api';
import FormScreen from '../components/FormScreen';

const AddSupervisor = ({ navigation, route }) => {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useSchemaForm({
    schema: supervisorSchema,
    defaultValues: { phone: '', accountCode: '' },
    onSubmit: async (values) => {
      await write(`POST /admin/lines/${route.params.lineId}/supervisors`, values);
      navigation.goBack();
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
