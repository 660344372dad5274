import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR, MINUTE } from '../../../../../domain/time';
import ActionButton from '../../../../components/ActionButton';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import { useNow } from '../../../../state/clock';
import { useOwnTripId } from '../../../../state/onTrip/ownSharing';
import { useStartTrip } from '../../../../state/onTrip/useStartTrip';

// The usual start is one tap. One that may be a slip of the thumb is asked about.
const questionBefore = (trip, { ownTripId, now }) => {
  if (ownTripId) return 'secondTrip';
  if (trip.status === 'running') return 'takeOver';
  return Date.parse(trip.departsAt) - now > HOUR ? 'early' : null;
};

/** Starts a trip, or takes the sharing of a running one over. */
const StartButton = ({ trip, ...props }) => {
  const { t } = useTranslation();
  const startTrip = useStartTrip();
  const question = questionBefore(trip, { ownTripId: useOwnTripId(), now: useNow(MINUTE) });
  const [asked, setAsked] = useState(null);
  const isRunning = trip.status === 'running';
  const start = () => startTrip(trip.id);

  return (
    <>
      <ActionButton
        icon={isRunning ? 'cellphone-marker' : 'play'}
        label={isRunning ? t('trips.takeOver') : t('trips.start')}
        onPress={question ? () => setAsked(question) : start}
        {...props}
      />
      {asked && (
        <ConfirmDialog
          title={t(`trips.beforeStart.${asked}.title`)}
          body={t(`trips.beforeStart.${asked}.body`, { time: trip.departAt })}
          label={t(`trips.beforeStart.${asked}.confirm`)}
          onConfirm={start}
          onDismiss={() => setAsked(null)}
        />
      )}
    </>
  );
};

export default StartButton;
