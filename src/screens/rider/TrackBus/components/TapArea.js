import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Takes a tap as a gesture, so that a drag of the sheet around it cancels the tap. */
const TapArea = ({ onTap, style, children }) => {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap?.());

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
};

export default TapArea;
