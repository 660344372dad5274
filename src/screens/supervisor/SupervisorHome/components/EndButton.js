import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import { endTripAtom } from '../../../../state/onTrip/ending';
import { useShowError } from '../../../../state/toast';

const EndButton = ({ trip }) => {
  const { t } = useTranslation();
  const endTrip = useSetAtom(endTripAtom);
  const showError = useShowError();
  const [isAsking, setIsAsking] = useState(false);

  // The dialog goes at once with its card, so a failure is shown as a toast.
  const end = () => endTrip(trip.id).catch(showError);

  return (
    <>
      <Button
        kind="danger"
        icon="flag-checkered"
        label={t('trips.end')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('trips.endTitle', { time: trip.departAt })}
          body={t('trips.endBody', { line: trip.line.name })}
          label={t('trips.end')}
          kind="danger"
          worksOffline
          onConfirm={end}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default EndButton;
