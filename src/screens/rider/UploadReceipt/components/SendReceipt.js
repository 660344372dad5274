import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import Submit from '../../../../components/form/Submit';
import { useIsOffline } from '../../../../state/connection';
import common from '../../../../styles/common';

/** The form's button. With no signal, word that the draft is safe takes the place of the error. */
const SendReceipt = ({ form, hasDraft }) => {
  const { t } = useTranslation();
  const waitsForSignal = useIsOffline() && hasDraft;
  const failure = waitsForSignal ? null : form.failure;

  return (
    <>
      {waitsForSignal && (
        <Text variant="bodyMedium" aria-live="polite" style={common.centered}>
          {t('rider.keptAsDraft')}
        </Text>
      )}
      <Submit form={{ ...form, failure }} label={t('rider.sendReceipt')} />
    </>
  );
};

export default SendReceipt;
