import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FingerprintButton from './FingerprintButton';
import Submit from '../../../components/form/Submit';
import { useFingerprintSignIn } from '../../../state/signIn/fingerprintSignIn';

/** The two ways in. Fingerprint leads, until something is typed. */
const SignInButtons = ({ form }) => {
  const { t } = useTranslation();
  const fingerprint = useFingerprintSignIn();
  const { isDirty } = useFormState({ control: form.control });

  return (
    <>
      <Submit form={form} kind={isDirty ? 'primary' : 'secondary'} label={t('auth.signIn')} />
      <FingerprintButton
        {...fingerprint}
        problem={isDirty ? null : fingerprint.problem}
        kind={isDirty ? 'secondary' : 'primary'}
      />
    </>
  );
};

export default SignInButtons;
