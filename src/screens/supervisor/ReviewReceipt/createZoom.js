import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { moveBy, toggleZoom, WHOLE_PHOTO, zoomBy } from './zoom';

const GLIDE = { duration: 200, useNativeDriver: true };

/** Pinch, drag and double tap, as a `gesture` for the frame and a `transform` for what is in it. */
export const createZoom = (onZoomedChange) => {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let view = WHOLE_PHOTO;
  let frame = { width: 0, height: 0 };

  const remember = (next) => {
    view = next;
    onZoomedChange(next.scale > 1);
  };

  const jumpTo = (next) => {
    remember(next);
    scale.setValue(next.scale);
    offset.setValue({ x: next.x, y: next.y });
  };

  const toggleAt = (point) => {
    remember(toggleZoom(view, point, frame));
    Animated.timing(scale, { ...GLIDE, toValue: view.scale }).start();
    Animated.timing(offset, { ...GLIDE, toValue: { x: view.x, y: view.y } }).start();
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      jumpTo(zoomBy(view, scaleChange, { x: focalX, y: focalY }, frame))
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => jumpTo(moveBy(view, { x: changeX, y: changeY }, frame)));
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(toggleAt);

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    transform: [...offset.getTranslateTransform(), { scale }],
    onLayout: ({ nativeEvent }) => {
      frame = nativeEvent.layout;
    },
    toggle: () => toggleAt({ x: frame.width / 2, y: frame.height / 2 }),
  };
};
