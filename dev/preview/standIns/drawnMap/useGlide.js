import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

/** A number that eases to each new `target`. */
export const useGlide = (target, duration) => {
  const [animated] = useState(() => new Animated.Value(target));
  const [current, setCurrent] = useState(target);

  useEffect(() => {
    const listener = animated.addListener(({ value }) => setCurrent(value));
    Animated.timing(animated, { toValue: target, duration, useNativeDriver: false }).start();
    return () => {
      animated.stopAnimation();
      animated.removeListener(listener);
    };
  }, [animated, target, duration]);

  return current;
};
