import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { resetCompleteSchema } from '../../../domain/schemas/auth';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import LeaveGuard from '../../components/form/LeaveGuard';
import PasswordField from '../../components/form/PasswordField';
import Submit from '../../components/form/Submit';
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
    <Screen
      title={t('auth.choosePassword')}
      footer={<Submit form={form} label={t('auth.savePassword')} />}>
      <LeaveGuard form={form} />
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
    </Screen>
  );
};

export default NewPassword;
