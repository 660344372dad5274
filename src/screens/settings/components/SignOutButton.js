import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import AskFirstButton from '../../../components/AskFirstButton';
import { isOnTripAtom } from '../../../state/onTrip/ownSharing';
import { fingerprintIdAtom } from '../../../state/signIn/remembered';
import { useSensor } from '../../../state/signIn/sensor';
import { signOutAtom } from '../../../state/signIn/signOut';

const consequenceOf = ({ isOnTrip, fingerprintId }) => {
  if (isOnTrip) return 'stopsSharing';
  return fingerprintId ? 'keepsFingerprint' : 'needsPassword';
};

const SignOutButton = ({ kind }) => {
  const { t } = useTranslation();
  const sensor = useSensor();
  const isOnTrip = useAtomValue(isOnTripAtom);
  const fingerprintId = useAtomValue(fingerprintIdAtom);
  const signOut = useSetAtom(signOutAtom);
  const consequence = consequenceOf({ isOnTrip, fingerprintId });

  return (
    <AskFirstButton
      kind={kind}
      label={t('settings.signOut')}
      title={t('settings.signOutTitle')}
      body={t(`settings.signingOut.${consequence}`, { context: sensor.kind })}
      worksOffline
      onConfirm={signOut}
    />
  );
};

export default SignOutButton;
