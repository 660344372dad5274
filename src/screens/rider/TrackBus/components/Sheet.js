import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import common from '../../../../styles/common';
import { colors, floatingShadow, radius } from '../../../../styles/theme';
import { useHeight } from '../useHeight';
import { useSheetDrag } from '../useSheetDrag';

/** Shows its `head` at the foot of the screen, and opens up to `top` to show its children too. */
const Sheet = ({ top, isOpen, onOpenChange, head, headHeight, onHeadLayout, children }) => {
  const insets = useSafeAreaInsets();
  const [height, measure] = useHeight();
  const travel = Math.max(height - headHeight - insets.bottom, 1);
  const { openness, drag } = useSheetDrag({ isOpen, onOpenChange, travel });

  const [translateY, opacity] = useMemo(() => {
    const over = (inputRange, outputRange) =>
      openness.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
    return [over([0, 1], [0, -travel]), over([0, 0.1], [0, 1])];
  }, [openness, travel]);

  // Closed is its place in the layout, so a sheet that is not measured yet never flashes open.
  const closed = { height, marginTop: travel };
  return (
    <View onLayout={measure} style={[styles.room, { top }]}>
      <Animated.View
        style={[sheetStyles.surface, styles.sheet, closed, { transform: [{ translateY }] }]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} onLayout={onHeadLayout}>
            {head}
          </View>
        </GestureDetector>
        <Animated.View
          aria-hidden={!isOpen}
          style={[common.fill, { opacity }, !isOpen && styles.inert]}>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
};

export const sheetStyles = StyleSheet.create({
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderTopStartRadius: radius.round,
    borderTopEndRadius: radius.round,
    backgroundColor: colors.surface,
  },
});

const styles = StyleSheet.create({
  room: { position: 'absolute', start: 0, end: 0, bottom: 0, zIndex: 2, pointerEvents: 'box-none' },
  sheet: { ...floatingShadow, position: 'absolute', top: 0, start: 0, end: 0 },
  inert: { pointerEvents: 'none' },
});

export default Sheet;
