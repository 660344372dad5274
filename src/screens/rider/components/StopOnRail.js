import { StyleSheet, View } from 'react-native';

import common from '../../../styles/common';
import { colors, space } from '../../../styles/theme';

const RING_SIZE = 16;
const RAIL_WIDTH = 3;

/** One stop of a route drawn down the page: its ring, the rail to its neighbours, and `children`. */
const StopOnRail = ({ color, fill = colors.white, isFirst, isLast, style, children }) => (
  <View accessible style={styles.stop}>
    <View style={styles.track}>
      <View style={[styles.rail, !isFirst && { backgroundColor: color }]} />
      <View style={[styles.ring, { borderColor: color, backgroundColor: fill }]} />
      <View style={[styles.rail, !isLast && { backgroundColor: color }]} />
    </View>
    <View style={[common.row, common.fill, style]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.m },
  // As wide as LineHeading's badge, so that the rail hangs under it.
  track: { width: 44, alignItems: 'center' },
  rail: { flex: 1, width: RAIL_WIDTH },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: RAIL_WIDTH,
  },
});

export default StopOnRail;
