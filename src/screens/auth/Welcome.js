import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Entrance from './components/Entrance';
import RememberedAccount from './components/RememberedAccount';
import SignInButtons from './components/SignInButtons';
import WelcomeNotice from './components/WelcomeNotice';
import { useSignInForm } from './useSignInForm';
import Button from '../../components/Button';
import PasswordField from '../../components/form/PasswordField';
import PhoneField from '../../components/form/PhoneField';
import Submit from '../../components/form/Submit';
import { rememberedAtom } from '../../state/signIn/remembered';
import { noticeAtom } from '../../state/signIn/signOut';
import { space } from '../../styles/theme';

const Welcome = ({ navigation, route }) => {
  const { t } = useTranslation();
  const notice = useAtomValue(noticeAtom);
  const { user, fingerprintId } = useAtomValue(rememberedAtom) ?? {};
  const form = useSignInForm();

  const register = () => navigation.navigate('Register');
  const reset = () => navigation.navigate('ForgotPassword', { phone: form.getValues('phone') });

  const footer = fingerprintId ? (
    <SignInButtons form={form} />
  ) : (
    <>
      <Submit form={form} label={t('auth.signIn')} />
      <Button kind="secondary" label={t('auth.register')} onPress={register} />
    </>
  );

  return (
    <Entrance footer={footer}>
      {notice && <WelcomeNotice reason={notice.reason} />}
      {fingerprintId && <RememberedAccount user={user} />}
      <PhoneField
        form={form}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        autoFocus={route.params?.wantsPassword}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <View style={styles.links}>
        <Button kind="text" label={t('auth.forgotPassword')} onPress={reset} />
        {fingerprintId && <Button kind="text" label={t('auth.register')} onPress={register} />}
      </View>
    </Entrance>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -space.s,
    marginHorizontal: -space.l,
  },
});

export default Welcome;
