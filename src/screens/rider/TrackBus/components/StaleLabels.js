import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Tag from '../../../../components/Tag';
import { floatingShadow, radius, space } from '../../../../styles/theme';

/** With more than one bus on the map, a label says which it means. */
const StaleLabels = ({ buses }) => {
  const { t } = useTranslation();
  const context = buses.length > 1 ? 'named' : undefined;

  return buses
    .filter(({ isStale }) => isStale)
    .map(({ id, departAt }) => (
      <View key={id} style={styles.label}>
        <Tag
          tone="warning"
          icon="history"
          label={t('tracking.stale', { context, time: departAt })}
        />
      </View>
    ));
};

const styles = StyleSheet.create({
  label: {
    ...floatingShadow,
    alignSelf: 'center',
    marginBottom: space.xs,
    borderRadius: radius.panel,
  },
});

export default StaleLabels;
