import { View } from 'react-native';

import { createSignal } from './createSignal';

// A test reads what a map would draw from its props, and fires `touch`, `pressStop` or `pick` on it.
const LineMap = (props) => <View testID="line-map" {...props} />;
const PlaceMap = (props) => <View testID="place-map" {...props} />;

export const createFakeMaps = () => {
  const screenReader = createSignal(false);

  return {
    isAvailable: true,
    onScreenReader: (listener) => {
      listener(screenReader.get());
      return screenReader.listen(listener);
    },
    LineMap,
    PlaceMap,

    setScreenReader: screenReader.set,
  };
};
