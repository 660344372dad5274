import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The icon, label and press of each button that leads from a trip to another screen. */
export const useTripLinks = ({ id: tripId, lineId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    scan: {
      icon: 'qrcode-scan',
      label: t('trips.scan'),
      onPress: () => navigation.navigate('Scan', { tripId }),
    },
    roster: {
      icon: 'account-group-outline',
      label: t('trips.roster'),
      onPress: () => navigation.navigate('Roster', { tripId }),
    },
    postUpdate: {
      icon: 'bullhorn-outline',
      label: t('trips.postUpdate'),
      onPress: () => navigation.navigate('PostUpdate', { lineId, tripId }),
    },
  };
};
