import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ComingBus from './ComingBus';
import { space } from '../../../../styles/theme';

const MOST_SHOWN = 6;

const ComingBuses = ({ outlook: { coming, isOffline } }) => {
  const { t } = useTranslation();
  if (coming.length === 0) return null;

  return (
    <View role="list" aria-label={t('tracking.comingBuses')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        {coming.slice(0, MOST_SHOWN).map((arrival) => (
          <ComingBus key={arrival.trip.id} arrival={arrival} isOffline={isOffline} />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});

export default ComingBuses;
