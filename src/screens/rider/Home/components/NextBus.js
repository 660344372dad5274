import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useOutlook } from '../../../../state/tracking/useOutlook';
import { colors, radius, space } from '../../../../styles/theme';
import BusOutlook from '../../components/BusOutlook';

/** The live minutes to a rider's own stop, as Track bus says them. */
const NextBus = ({ lineId, stopId }) => {
  const { t } = useTranslation();
  const outlook = useOutlook(lineId, stopId);

  return (
    <View style={styles.block}>
      <Text variant="labelMedium">{t('tracking.yourBus')}</Text>
      <BusOutlook outlook={outlook} isOwnStop />
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.amber,
  },
});

export default NextBus;
