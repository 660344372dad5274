import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { HOUR, SECOND } from '../../../../domain/time';
import ActionButton from '../../../components/ActionButton';
import { formatCountdown } from '../../../i18n/format';
import { useNow } from '../../../state/clock';
import { codeStatusAtom, secondsToWait } from '../../../state/signIn/resetCode';
import common from '../../../styles/common';

/** The wait until another code may be asked for, and then the button that asks. */
const RequestAgain = ({ onRequest }) => {
  const { t } = useTranslation();
  const seconds = secondsToWait(useAtomValue(codeStatusAtom), useNow());
  const hours = (seconds * SECOND) / HOUR;

  if (seconds === 0) {
    return <ActionButton kind="secondary" label={t('auth.requestNewCode')} onPress={onRequest} />;
  }

  return (
    <Text variant="titleSmall" style={common.centered}>
      {hours < 1
        ? t('auth.requestAgainIn', { wait: formatCountdown(seconds) })
        : t('auth.requestAgainInHours', { count: Math.round(hours) })}
    </Text>
  );
};

export default RequestAgain;
