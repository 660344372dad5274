import { useTranslation } from 'react-i18next';

import { passwordChangeSchema } from '../../../domain/schemas/account';
import Note from '../../components/Note';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import { useCloseScreen } from '../../components/form/useCloseScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useWrite } from '../../state/api';
import { useToast } from '../../state/toast';

const ChangePassword = () => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const write = useWrite();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords) => {
      await write('POST /account/password', passwords);
      toast(t('settings.passwordChanged'));
      closeScreen();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.changePassword')}
      submitLabel={t('auth.savePassword')}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('settings.currentPassword')}
        hint={t('settings.currentPasswordHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        isNew
        onSubmitEditing={form.submit}
      />
      <Note text={t('settings.changePasswordNote')} />
    </FormScreen>
  );
};

export default ChangePassword;
