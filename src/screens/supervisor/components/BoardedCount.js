import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineBadge from '../../../components/LineBadge';
import Panel from '../../../components/Panel';
import { useBoardingTime } from '../../../state/scanning/rosters';
import { scanLogAtom } from '../../../state/scanning/scanQueue';
import common from '../../../styles/common';
import { colors, space } from '../../../styles/theme';

const BoardedCount = ({ trip, roster }) => {
  const { t } = useTranslation();
  const { waiting } = useAtomValue(scanLogAtom);
  const boardingTime = useBoardingTime(trip);
  const boarded = roster.items.filter(boardingTime).length;

  // The second line changes its words and not its height, so the camera above it holds still.
  return (
    <Panel style={[common.row, styles.panel]}>
      <LineBadge line={trip.line} />
      <View accessible style={common.fill}>
        <Text variant="titleLarge">
          {t('scanning.boardedCount', { boarded, total: roster.items.length })}
        </Text>
        {waiting.length > 0 ? (
          <Text variant="bodyMedium" style={styles.waiting}>
            {t('scanning.waiting', { number: waiting.length })}
          </Text>
        ) : (
          <Text variant="bodyMedium" numberOfLines={1} style={common.muted}>
            {trip.departAt} · {trip.line.name}
          </Text>
        )}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: space.m },
  waiting: { color: colors.darkAmber },
});

export default BoardedCount;
