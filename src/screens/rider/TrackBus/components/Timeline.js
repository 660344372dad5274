import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BusBetweenStops from './BusBetweenStops';
import TimelineRow, { ROW_HEIGHT } from './TimelineRow';
import { describeTimeline } from './describeTimeline';
import { colors, space } from '../../../../styles/theme';

const Timeline = ({ ride, outlook, isOpen }) => {
  const insets = useSafeAreaInsets();
  const scrollView = useRef(null);
  const { title, rows, drivenTo } = describeTimeline(outlook, ride);

  // It keeps up with the bus out of sight, so it opens at the bus and never moves under a finger.
  useEffect(() => {
    if (isOpen) return;
    scrollView.current.scrollTo({ y: Math.max(drivenTo - 1, 0) * ROW_HEIGHT, animated: false });
  }, [isOpen, drivenTo]);

  return (
    <>
      <Text variant="labelMedium" role="heading" style={styles.title}>
        {title}
      </Text>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.s }}>
        {rows.map((row) =>
          row.stopId ? (
            <TimelineRow key={row.id} {...row} onChoose={ride.chooseStop} />
          ) : (
            <BusBetweenStops key={row.id} {...row} />
          )
        )}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    color: colors.mutedText,
    backgroundColor: colors.ground,
  },
});

export default Timeline;
