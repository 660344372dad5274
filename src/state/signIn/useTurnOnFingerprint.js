import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { turnOnFingerprintAtom } from './fingerprintSetting';
import { useSensor } from './sensor';
import { useToast } from '../toast';

/** `turnOn(password)` says whether it worked. If the sensor was why not, `whyNot` has the words. */
export const useTurnOnFingerprint = () => {
  const { t } = useTranslation();
  const { kind } = useSensor();
  const toast = useToast();
  const turnOnFingerprint = useSetAtom(turnOnFingerprintAtom);
  const [whyNot, setWhyNot] = useState(null);

  const turnOn = async (password) => {
    setWhyNot(null);
    const { problem } = await turnOnFingerprint(password);
    if (problem) {
      setWhyNot(t([`settings.sensorProblems.${problem}`, 'auth.notTurnedOn'], { context: kind }));
      return false;
    }
    toast(t('auth.turnedOn', { context: kind }));
    return true;
  };

  return { turnOn, whyNot };
};
