import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import IconButton from '../../../../components/IconButton';
import { formatDay } from '../../../../i18n/format';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';

const EARLIER_ICON = { source: 'chevron-left', direction: 'auto' };
const LATER_ICON = { source: 'chevron-right', direction: 'auto' };

const TripStepper = ({ trips, trip, onChoose }) => {
  const { t } = useTranslation();
  const earlier = trips[trips.indexOf(trip) - 1];
  const later = trips[trips.indexOf(trip) + 1];

  return (
    <View style={[common.row, styles.stepper]}>
      <IconButton
        icon={EARLIER_ICON}
        label={t('rider.earlierTrip')}
        disabled={!earlier}
        onPress={() => onChoose(earlier.id)}
      />
      <View accessible aria-live="polite" style={common.fill}>
        <Text variant="titleSmall" style={common.centered}>
          {t('rider.tripAt', { time: trip.departAt })}
        </Text>
        <Text variant="bodySmall" style={[common.centered, common.muted]}>
          {formatDay(trip.date)}
        </Text>
      </View>
      <IconButton
        icon={LATER_ICON}
        label={t('rider.laterTrip')}
        disabled={!later}
        onPress={() => onChoose(later.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { padding: space.s, borderBottomWidth: 1, borderColor: colors.divider },
});

export default TripStepper;
