import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Ground from './Ground';
import { movedBy, offsetOf, placeAt, zoomedBy } from './camera';
import { useGlide } from './useGlide';

const MOVE_TIME = 500;
const WHEEL_STEP = 300;

/** Shows the `framed` camera while it `isFollowing`, and pans and zooms by hand. */
const Viewport = ({ framed, middle, isFollowing, onTouch, onPick, children }) => {
  const [held, setHeld] = useState(null);
  if (isFollowing && held) setHeld(null);
  if (!isFollowing && !held) setHeld(framed);

  const { x, y, zoom } = held ?? framed;
  const time = held ? 0 : MOVE_TIME;
  const camera = { x: useGlide(x, time), y: useGlide(y, time), zoom: useGlide(zoom, time) };

  const handle = (change) => {
    onTouch();
    setHeld((before) => change(before ?? camera));
  };
  const zoomBy = (steps) => handle((from) => zoomedBy(from, steps));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      handle((from) => movedBy(from, { x: -changeX, y: -changeY }))
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) =>
      onPick?.(placeAt({ x: point.x - middle.x, y: point.y - middle.y }, camera))
    );

  const pointOf = (place) => {
    const offset = offsetOf(place, camera);
    return { x: middle.x + offset.x, y: middle.y + offset.y };
  };

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View style={StyleSheet.absoluteFill} onWheel={({ deltaY }) => zoomBy(-deltaY / WHEEL_STEP)}>
        <Ground camera={camera} middle={middle} />
        {children(pointOf)}
      </View>
    </GestureDetector>
  );
};

export default Viewport;
