import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import Note from '../../../components/Note';
import { offerAtom, settleOfferAtom } from '../../../state/signIn/offer';
import { useSensor } from '../../../state/signIn/sensor';
import { useTurnOnFingerprint } from '../../../state/signIn/useTurnOnFingerprint';
import { needsGovernorate, useUser } from '../../../state/user';

const FingerprintOffer = () => {
  const { t } = useTranslation();
  const user = useUser();
  const { kind, icon } = useSensor();
  const offer = useAtomValue(offerAtom);
  const settleOffer = useSetAtom(settleOfferAtom);
  const { turnOn, whyNot } = useTurnOnFingerprint();
  const [error, setError] = useState(null);
  if (!offer || needsGovernorate(user)) return null;

  const accept = () => {
    setError(null);
    return turnOn(offer.password);
  };

  return (
    <Dialog
      title={t('auth.offerTitle', { context: kind })}
      error={error}
      dismissLabel={t('auth.notNow')}
      onDismiss={() => settleOffer({ isWanted: false })}
      action={<ActionButton label={t('auth.turnOn')} onPress={accept} onError={setError} />}>
      <Text variant="bodyLarge">{t('auth.offerBody', { context: kind })}</Text>
      <Note icon={icon} text={t('auth.anyFinger', { context: kind })} />
      {whyNot && <Note tone="warning" text={whyNot} />}
    </Dialog>
  );
};

export default FingerprintOffer;
