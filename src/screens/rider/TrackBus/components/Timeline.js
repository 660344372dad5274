import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BusBetweenStops from './BusBetweenStops';
import TimelineRow, { ROW_HEIGHT } from './TimelineRow';
import { colors, space } from '../../../../styles/theme';
import { describeTimeline } from '../describeTimeline';

const Timeline = ({ ride, outlook, isOpen }) => {
  const insets = useSafeAreaInsets();
  const scrollView = useRef(null);
  const { title, rows, drivenTo } = describeTimeline(outlook, ride);
  const isKnown = outlook.heardAt > 0;
  const scrollToBus = useEffectEvent(() => {
    scrollView.current.scrollTo({ y: Math.max(drivenTo - 1, 0) * ROW_HEIGHT, animated: false });
  });

  // It starts at the bus, and keeps up with it only out of sight, so it never moves under a finger.
  useEffect(() => scrollToBus(), [ride.line.id, isKnown]);
  useEffect(() => {
    if (!isOpen) scrollToBus();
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
