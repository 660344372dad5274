import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { registerSchema, RIDER_TYPES } from '../../../domain/schemas/auth';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import ChoiceField from '../../components/form/ChoiceField';
import LeaveGuard from '../../components/form/LeaveGuard';
import NameField from '../../components/form/NameField';
import PasswordField from '../../components/form/PasswordField';
import PhoneField from '../../components/form/PhoneField';
import SelectField from '../../components/form/SelectField';
import Submit from '../../components/form/Submit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { languageAtom } from '../../state/language';
import { useList } from '../../state/queries';
import { registerAtom } from '../../state/signIn/password';

const Register = ({ navigation }) => {
  const { t } = useTranslation();
  const locale = useAtomValue(languageAtom);
  const register = useSetAtom(registerAtom);
  const organizationsQuery = useList('/organizations');
  const form = useSchemaForm({
    schema: registerSchema,
    defaultValues: { name: '', phone: '', password: '', orgId: null, riderType: null, locale },
    onSubmit: register,
  });
  const leadsTo = (name) => ({ returnKeyType: 'next', onSubmitEditing: () => form.setFocus(name) });

  return (
    <Screen
      title={t('auth.register')}
      footer={organizationsQuery.data && <Submit form={form} label={t('auth.createAccount')} />}>
      <LeaveGuard form={form} />
      <Loaded queries={[organizationsQuery]}>
        {(organizations) => (
          <>
            <NameField form={form} {...leadsTo('phone')} />
            <PhoneField form={form} hint={t('auth.phoneHint')} {...leadsTo('password')} />
            <PasswordField form={form} isNew hint={t('auth.passwordHint')} />
            <SelectField
              form={form}
              name="orgId"
              label={t('auth.organization')}
              hint={t('auth.organizationHint')}
              options={organizations.map(({ id, name }) => ({ value: id, title: name }))}
            />
            <ChoiceField
              form={form}
              name="riderType"
              label={t('auth.riderType')}
              options={RIDER_TYPES.map((value) => ({
                value,
                title: t(`auth.riderTypes.${value}`),
              }))}
            />
            <Button
              kind="text"
              icon="shield-lock-outline"
              label={t('settings.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Register;
