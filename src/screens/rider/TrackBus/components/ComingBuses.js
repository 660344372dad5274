import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { colors, radius, space, tones } from '../../../../styles/theme';

const MOST_SHOWN = 6;
const TIMETABLED = { color: colors.mutedText, backgroundColor: colors.ground };

const ComingBuses = ({ arrivals }) => {
  const { t } = useTranslation();
  if (arrivals.length === 0) return null;

  const renderBus = ({ trip, state, time, isLive }) => {
    const { color, backgroundColor } = isLive ? tones.good : TIMETABLED;
    return (
      <View key={trip.id} accessible role="listitem" style={[styles.bus, { backgroundColor }]}>
        <View style={styles.time}>
          <Text variant="titleMedium" style={isLive && { color }}>
            {time}
          </Text>
          {isLive && <Icon source="access-point" size={16} color={color} />}
        </View>
        <Text variant="bodySmall" style={{ color }}>
          {t(`tracking.sources.${state}`)}
        </Text>
      </View>
    );
  };

  return (
    <View role="list" aria-label={t('tracking.comingBuses')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        {arrivals.slice(0, MOST_SHOWN).map(renderBus)}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  bus: {
    minWidth: 92,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

export default ComingBuses;
