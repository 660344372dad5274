import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import AskFirstButton from '../../../../components/AskFirstButton';
import { endTripAtom } from '../../../../state/onTrip/ending';
import { useShowError } from '../../../../state/toast';

const EndButton = ({ trip }) => {
  const { t } = useTranslation();
  const endTrip = useSetAtom(endTripAtom);
  const showError = useShowError();

  // The dialog goes at once with its card, so a failure is shown as a toast.
  const end = () => endTrip(trip.id).catch(showError);

  return (
    <AskFirstButton
      icon="flag-checkered"
      label={t('trips.end')}
      title={t('trips.endTitle', { time: trip.departAt })}
      body={t('trips.endBody', { line: trip.line.name })}
      worksOffline
      onConfirm={end}
    />
  );
};

export default EndButton;
