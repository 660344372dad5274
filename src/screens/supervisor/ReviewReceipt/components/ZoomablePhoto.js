import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import IconButton from '../../../../components/IconButton';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';
import { createZoom } from '../createZoom';

const ZoomablePhoto = ({ uri, label }) => {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const [zoom] = useState(() => createZoom(setIsZoomed));

  // A photo scaled down to its frame would blur when it is enlarged.
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={zoom.gesture}>
        <View style={StyleSheet.absoluteFill} onLayout={zoom.onLayout}>
          <Animated.View testID="zoomed" style={[styles.photo, { transform: zoom.transform }]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              style={common.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? t('scanning.zoomOut') : t('scanning.zoomIn')}
        iconColor={colors.white}
        containerColor={colors.teal}
        onPress={zoom.toggle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.s,
    backgroundColor: colors.text,
  },
  photo: { flex: 1, pointerEvents: 'box-only' },
});

export default ZoomablePhoto;
