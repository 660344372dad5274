import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Note from '../../../components/Note';
import { useDevice } from '../../../state/device';
import { useSensor } from '../../../state/signIn/sensor';

/** Why the last prompt did not sign in, and what to do next. */
const SensorNote = ({ problem }) => {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { kind } = useSensor();
  if (!problem) return null;

  return (
    <Note
      tone={problem === 'cancelled' ? 'neutral' : 'warning'}
      text={t(`auth.promptProblems.${problem}`, { context: kind })}>
      {problem === 'notAllowed' && (
        <Button kind="text" label={t('common.openSettings')} onPress={system.openSettings} />
      )}
    </Note>
  );
};

export default SensorNote;
