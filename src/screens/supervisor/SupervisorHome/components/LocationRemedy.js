import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/ActionButton';
import { useDevice } from '../../../../state/device';
import { askForLocationAtom } from '../../../../state/onTrip/locationUpdates';

/** The one button that puts a problem with the phone's location right. */
const LocationRemedy = ({ problem }) => {
  const { t } = useTranslation();
  const { location, system } = useDevice();
  const askForLocation = useSetAtom(askForLocationAtom);

  const remedies = {
    notAllowed: { label: t('trips.allowLocation'), onPress: askForLocation },
    blocked: { label: t('common.openSettings'), onPress: system.openSettings },
    approximate: { label: t('common.openSettings'), onPress: system.openSettings },
    turnedOff: { label: t('trips.turnOnLocation'), onPress: location.openLocationSettings },
    failed: { label: t('common.retry'), onPress: askForLocation },
  };

  return <ActionButton worksOffline {...remedies[problem]} />;
};

export default LocationRemedy;
