import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import Rail from './Rail';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';

export const ROW_HEIGHT = 56;

/** A stop of the timeline. Its props are plain values, so the clock redraws only what changes. */
const TimelineRow = (props) => {
  const { stopId, name, riderNote, busNote, time, timeNote, isLive, isPassed, isChosen } = props;
  const { isPickup, above, below, ring, mark, onChoose } = props;

  return (
    <TouchableRipple
      role="button"
      aria-label={[name, riderNote, busNote, time, timeNote].filter(Boolean).join(', ')}
      aria-selected={isChosen}
      onPress={() => onChoose(stopId)}
      style={isChosen && (isPickup ? styles.chosenPickup : styles.chosen)}>
      <View style={[common.row, styles.row]}>
        <Rail above={above} below={below} ring={ring} mark={mark} />
        <View style={styles.stop}>
          <Text variant={isChosen ? 'titleSmall' : 'bodyLarge'} style={isPassed && common.muted}>
            {name}
          </Text>
          {riderNote && (
            <Text variant="labelMedium" style={styles.riderNote}>
              {riderNote}
            </Text>
          )}
          {busNote && (
            <Text variant="labelMedium" style={styles.busNote}>
              {busNote}
            </Text>
          )}
        </View>
        <View style={styles.times}>
          {time && (
            <Text variant="titleSmall" style={isLive && styles.live}>
              {time}
            </Text>
          )}
          {timeNote && (
            <Text variant="bodySmall" style={common.muted}>
              {timeNote}
            </Text>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingHorizontal: space.l },
  chosen: { backgroundColor: colors.paleTeal },
  chosenPickup: { backgroundColor: colors.paleAmber },
  stop: { flex: 1, paddingVertical: space.xs },
  riderNote: { color: colors.darkAmber },
  busNote: { color: colors.teal },
  times: { alignItems: 'flex-end', maxWidth: '40%' },
  live: { color: colors.green },
});

export default memo(TimelineRow);
