import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { signInSchema } from '../../../domain/schemas/auth';
import Screen from '../../components/Screen';
import PasswordField from '../../components/form/PasswordField';
import PhoneField from '../../components/form/PhoneField';
import Submit from '../../components/form/Submit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useApi } from '../../state/api';
import { openSessionAtom } from '../../state/session';

const Welcome = () => {
  const { t } = useTranslation();
  const callApi = useApi();
  const openSession = useSetAtom(openSessionAtom);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { phone: '', password: '' },
    onSubmit: async (values) => openSession(await callApi('POST /auth/login', values)),
  });

  return (
    <Screen title={t('common.appName')}>
      <PhoneField form={form} />
      <PasswordField form={form} />
      <Submit form={form} label={t('auth.signIn')} />
    </Screen>
  );
};

export default Welcome;
