import { useTranslation } from 'react-i18next';

import SensorNote from './SensorNote';
import Button from '../../../components/Button';
import { useSensor } from '../../../state/signIn/sensor';

/** Takes what `useFingerprintSignIn` gives. */
const FingerprintButton = ({ signIn, isBusy, problem }) => {
  const { t } = useTranslation();
  const { kind, icon } = useSensor();

  return (
    <>
      <SensorNote problem={problem} />
      <Button
        icon={icon}
        label={t('auth.useFingerprint', { context: kind })}
        isBusy={isBusy}
        onPress={signIn}
      />
    </>
  );
};

export default FingerprintButton;
