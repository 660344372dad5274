import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { resetCompleteSchema } from '../../../domain/schemas/auth';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import { useCloseScreen } from '../../components/form/useCloseScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { completeResetAtom } from '../../state/signIn/password';

const NewPassword = ({ navigation, route }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { phone, resetToken } = route.params;
  const completeReset = useSetAtom(completeResetAtom);
  const form = useSchemaForm({
    schema: resetCompleteSchema,
    defaultValues: { resetToken, password: '' },
    onSubmit: async (values) => {
      await completeReset({ ...values, phone });
      navigation.reset({ routes: [{ name: 'Welcome' }] });
    },
  });

  return (
    <FormScreen form={form} title={t('auth.choosePassword')} submitLabel={t('auth.savePassword')}>
      <Text variant="bodyLarge">{t('auth.choosePasswordIntro')}</Text>
      <PasswordField
        form={form}
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        isNew
        autoFocus
        onSubmitEditing={form.submit}
      />
      {form.failure?.code === 'reset_expired' && (
        <Button kind="secondary" label={t('auth.requestNewCode')} onPress={closeScreen} />
      )}
    </FormScreen>
  );
};

export default NewPassword;
