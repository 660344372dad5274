import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineHeading from '../../../../components/LineHeading';
import common from '../../../../styles/common';
import { colors } from '../../../../styles/theme';
import { useOtherDay } from '../../useOtherDay';

const LARGEST_TIME_SCALE = 1.3;

const TripHeading = ({ trip, isOnTeal = false }) => {
  const otherDayOf = useOtherDay();

  return (
    <View accessible style={common.row}>
      <View style={common.fill}>
        <LineHeading line={trip.line} detail={otherDayOf(trip)} isOnTeal={isOnTeal} />
      </View>
      <Text
        variant="headlineSmall"
        maxFontSizeMultiplier={LARGEST_TIME_SCALE}
        style={isOnTeal && styles.onTeal}>
        {trip.departAt}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  onTeal: { color: colors.white },
});

export default TripHeading;
