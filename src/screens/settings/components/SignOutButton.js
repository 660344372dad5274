import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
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
  const [isAsking, setIsAsking] = useState(false);
  const consequence = consequenceOf({ isOnTrip, fingerprintId });

  return (
    <>
      <Button kind={kind} label={t('settings.signOut')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          body={t(`settings.signingOut.${consequence}`, { context: sensor.kind })}
          label={t('settings.signOut')}
          kind="danger"
          worksOffline
          onConfirm={signOut}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
