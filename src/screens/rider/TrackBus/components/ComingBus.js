import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { colors, radius, space, tones } from '../../../../styles/theme';

const NOT_LIVE = { color: colors.mutedText, backgroundColor: colors.ground };

const ComingBus = ({ arrival, isOffline }) => {
  const { t } = useTranslation();
  const isLive = arrival.isLive && !isOffline;
  const source = arrival.isLive && isOffline ? 'stale' : arrival.state;
  const wait = t('common.minutes', { count: arrival.minutes });
  const { color, backgroundColor } = isLive ? tones.good : NOT_LIVE;

  return (
    <View accessible role="listitem" style={[styles.bus, { backgroundColor }]}>
      <View style={styles.time}>
        <Text variant="titleMedium" style={isLive && { color }}>
          {arrival.time}
        </Text>
        {isLive && <Icon source="access-point" size={16} color={color} />}
      </View>
      <Text variant="bodySmall" style={{ color }}>
        {t(`tracking.sources.${source}`, { wait })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  bus: {
    minWidth: 92,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

export default ComingBus;
