import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Entrance from './components/Entrance';
import RememberedAccount from './components/RememberedAccount';
import WelcomeNotice from './components/WelcomeNotice';
import { signInSchema } from '../../../domain/schemas/auth';
import Button from '../../components/Button';
import PasswordField from '../../components/form/PasswordField';
import PhoneField from '../../components/form/PhoneField';
import Submit from '../../components/form/Submit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { signInAtom } from '../../state/signIn/password';
import { rememberedAtom } from '../../state/signIn/remembered';
import { noticeAtom } from '../../state/signIn/signOut';
import { space } from '../../styles/theme';

const asDialledInEgypt = (phone = '') => phone.replace(/^\+20/, '0');

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const notice = useAtomValue(noticeAtom);
  const remembered = useAtomValue(rememberedAtom);
  const signIn = useSetAtom(signInAtom);
  const phone = asDialledInEgypt(notice?.phone ?? remembered?.user.phone);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { phone, password: '' },
    onSubmit: signIn,
  });

  const { reset } = form;
  useEffect(() => reset({ phone, password: '' }), [reset, phone]);

  return (
    <Entrance
      footer={
        <>
          <Submit form={form} label={t('auth.signIn')} />
          <Button
            kind="secondary"
            label={t('auth.register')}
            onPress={() => navigation.navigate('Register')}
          />
        </>
      }>
      {notice && <WelcomeNotice reason={notice.reason} />}
      {remembered?.fingerprintId && <RememberedAccount user={remembered.user} />}
      <PhoneField
        form={form}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} returnKeyType="go" onSubmitEditing={form.submit} />
      <Button
        kind="text"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { phone: form.getValues('phone') })}
        style={styles.forgot}
      />
    </Entrance>
  );
};

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginTop: -space.s, marginEnd: -space.l },
});

export default Welcome;
