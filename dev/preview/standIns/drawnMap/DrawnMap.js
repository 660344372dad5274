import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Viewport from './Viewport';
import { cameraFor } from './camera';
import { colors, space } from '../../../../src/styles/theme';

const NO_PADDING = { top: 0, bottom: 0 };
const LEAST_HEIGHT = 100;

/** True places on an imaginary town, since the preview uses no tile service. East is always right. */
const DrawnMap = ({ frame, padding = NO_PADDING, ...props }) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const clearHeight = Math.max(height - padding.top - padding.bottom, LEAST_HEIGHT);

  return (
    <View dir="ltr" style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <Viewport
          framed={cameraFor(frame, { width, height: clearHeight })}
          middle={{ x: width / 2, y: padding.top + clearHeight / 2 }}
          {...props}
        />
      )}
      <Text style={[styles.credit, { bottom: padding.bottom + space.xs }]}>Imaginary streets</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 200, overflow: 'hidden' },
  credit: { position: 'absolute', left: space.l, fontSize: 10, color: colors.mutedText },
});

export default DrawnMap;
