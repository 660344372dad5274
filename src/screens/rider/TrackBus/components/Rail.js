import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { colors, space } from '../../../../styles/theme';

/** One row's stretch of the route, with its mark: 'stop', 'ownStop', 'bus' or 'staleBus'. */
const Rail = ({ above, below, ring, mark }) => (
  <View aria-hidden style={styles.rail}>
    <View style={[styles.half, styles.above, { backgroundColor: above }]} />
    <View style={[styles.half, styles.below, { backgroundColor: below }]} />
    {mark === 'stop' && <View style={[styles.stop, { borderColor: ring }]} />}
    {mark === 'ownStop' && <View style={[styles.stop, styles.ownStop]} />}
    {mark === 'bus' && <Avatar.Icon icon="bus" size={space.xxl} />}
    {mark === 'staleBus' && <Avatar.Icon icon="bus" size={space.xxl} style={styles.staleBus} />}
  </View>
);

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: space.xxl },
  half: { position: 'absolute', width: space.xs, height: '50%' },
  above: { top: 0 },
  below: { bottom: 0 },
  stop: {
    width: space.l,
    height: space.l,
    borderWidth: 3,
    borderRadius: space.m,
    backgroundColor: colors.surface,
  },
  ownStop: { width: space.xl, height: space.xl, borderWidth: 7, borderColor: colors.amber },
  staleBus: { backgroundColor: colors.mutedText },
});

export default Rail;
