import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import StopOnRail from './StopOnRail';
import common from '../../../styles/common';
import { colors, space } from '../../../styles/theme';

const ON_WHITE = { rail: colors.outline, ground: colors.white, text: colors.text };
const ON_TEAL = { rail: colors.white, ground: colors.teal, text: colors.white };

/** Where a subscription's rider gets on and off. */
const Journey = ({ subscription: { pickupStopName, dropStopName }, isOnTeal = false }) => {
  const { t } = useTranslation();
  const { rail, ground, text } = isOnTeal ? ON_TEAL : ON_WHITE;

  return (
    <View>
      <StopOnRail isFirst color={rail} fill={colors.amber} style={styles.stop}>
        <Text
          variant="titleSmall"
          aria-label={`${t('rider.pickupStop')}: ${pickupStopName}`}
          style={[common.fill, { color: text }]}>
          {pickupStopName}
        </Text>
      </StopOnRail>
      <StopOnRail isLast color={rail} fill={ground} style={styles.stop}>
        <Text
          variant="bodyMedium"
          aria-label={`${t('rider.dropStop')}: ${dropStopName}`}
          style={[common.fill, { color: text }]}>
          {dropStopName}
        </Text>
      </StopOnRail>
    </View>
  );
};

const styles = StyleSheet.create({
  stop: { paddingVertical: space.xs },
});

export default Journey;
