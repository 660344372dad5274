import { useTranslation } from 'react-i18next';

import SensorNote from './SensorNote';
import Button from '../../../components/Button';
import { useSensor } from '../../../state/signIn/sensor';

/** Takes what `useFingerprintSignIn` gives. Other props go to the Button. */
const FingerprintButton = ({ signIn, problem, ...props }) => {
  const { t } = useTranslation();
  const { kind, icon } = useSensor();

  return (
    <>
      <SensorNote problem={problem} />
      <Button
        icon={icon}
        label={t('auth.useFingerprint', { context: kind })}
        onPress={signIn}
        {...props}
      />
    </>
  );
};

export default FingerprintButton;
