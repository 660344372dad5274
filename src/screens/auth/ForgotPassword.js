import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { resetRequestSchema } from '../../../domain/schemas/auth';
import Screen from '../../components/Screen';
import PhoneField from '../../components/form/PhoneField';
import Submit from '../../components/form/Submit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { requestCodeAtom } from '../../state/signIn/resetCode';

const ForgotPassword = ({ navigation, route }) => {
  const { t } = useTranslation();
  const requestCode = useSetAtom(requestCodeAtom);
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { phone: route.params.phone },
    onSubmit: async ({ phone }) => {
      await requestCode(phone);
      if (navigation.isFocused()) navigation.navigate('ResetCode', { phone });
    },
  });

  return (
    <Screen
      title={t('auth.resetPassword')}
      footer={<Submit form={form} icon="whatsapp" label={t('auth.sendCode')} />}>
      <Text variant="bodyLarge">{t('auth.resetIntro')}</Text>
      <PhoneField form={form} autoFocus onSubmitEditing={form.submit} />
    </Screen>
  );
};

export default ForgotPassword;
