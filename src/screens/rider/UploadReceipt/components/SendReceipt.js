import { useTranslation } from 'react-i18next';

import Note from '../../../../components/Note';
import Submit from '../../../../components/form/Submit';
import { useIsOffline } from '../../../../state/connection';

/** The form's button. With no signal, word that the draft is safe takes the place of the error. */
const SendReceipt = ({ form, hasDraft }) => {
  const { t } = useTranslation();
  const waitsForSignal = useIsOffline() && hasDraft;
  const failure = waitsForSignal ? null : form.failure;

  return (
    <>
      {waitsForSignal && <Note icon="content-save-outline" text={t('rider.keptAsDraft')} />}
      <Submit form={{ ...form, failure }} label={t('rider.sendReceipt')} />
    </>
  );
};

export default SendReceipt;
