import { useEffect, useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const DRAG_SLOP = 8;
// A flick counts as if it had carried on for this long.
const FLICK_SECONDS = 0.2;

const settle = (openness, isOpen) =>
  Animated.spring(openness, {
    toValue: Number(isOpen),
    bounciness: 0,
    useNativeDriver: true,
  }).start();

/** `openness` runs from 0 to 1 over `travel`. It follows the `drag`, then settles at the nearer end. */
export const useSheetDrag = ({ isOpen, onOpenChange, travel }) => {
  const [openness] = useState(() => new Animated.Value(Number(isOpen)));

  useEffect(() => settle(openness, isOpen), [openness, isOpen]);

  const drag = useMemo(() => {
    const opennessAfter = (distance) => Number(isOpen) - distance / travel;
    return Gesture.Pan()
      .withTestId('sheet')
      .runOnJS(true)
      .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
      .onUpdate(({ translationY }) => openness.setValue(opennessAfter(translationY)))
      .onEnd(({ translationY, velocityY }) => {
        const opens = opennessAfter(translationY + velocityY * FLICK_SECONDS) > 0.5;
        settle(openness, opens);
        onOpenChange(opens);
      });
  }, [openness, isOpen, onOpenChange, travel]);

  return { openness, drag };
};
