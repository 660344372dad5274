import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Entrance from './components/Entrance';
import FingerprintButton from './components/FingerprintButton';
import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';
import { firstNameOf } from '../../i18n/names';
import { appStateAtom } from '../../state/foreground';
import { useLongAbsence } from '../../state/signIn/absence';
import { useFingerprintSignIn } from '../../state/signIn/fingerprintSignIn';
import { useUser } from '../../state/user';

const Lock = ({ navigation }) => {
  const { t } = useTranslation();
  const { name } = useUser();
  const isActive = useAtomValue(appStateAtom) === 'active';
  const fingerprint = useFingerprintSignIn();
  const prompt = useEffectEvent(fingerprint.signIn);
  const isPromptDue = useRef(true);

  // Not at every return: the prompt itself takes the app away, so a cancelled one would come back.
  useLongAbsence(() => {
    isPromptDue.current = navigation.isFocused();
  });

  // It waits, because the system may start the app in the background for a task.
  useEffect(() => {
    if (!isActive || !isPromptDue.current) return;
    isPromptDue.current = false;
    prompt();
  }, [isActive]);

  return (
    <Entrance
      footer={
        <>
          <FingerprintButton {...fingerprint} />
          <Button
            kind="secondary"
            label={t('auth.usePassword')}
            onPress={() => navigation.navigate('Welcome', { wantsPassword: true })}
          />
        </>
      }>
      <StateMessage
        icon="lock-outline"
        title={t('auth.greeting', { name: firstNameOf(name) })}
        body={t('auth.locked')}
      />
    </Entrance>
  );
};

export default Lock;
