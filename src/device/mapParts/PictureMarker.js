import { Image, Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

const SIZE = 48;
const MIDDLE = { x: 0.5, y: 0.5 };

/**
 * Android clips a marker's children and keeps redrawing them, so it gets a bare image. Apple Maps
 * can't rotate a marker, so it gets a rotated child, in a frame whose size never changes.
 */
const PictureMarker = ({ picture, rotation = 0, ...props }) => {
  if (Platform.OS === 'android') {
    return (
      <Marker
        {...props}
        image={picture}
        anchor={MIDDLE}
        rotation={rotation}
        tracksViewChanges={false}
      />
    );
  }

  const turned = { transform: [{ rotate: `${rotation}deg` }] };
  return (
    <Marker {...props}>
      <View collapsable={false} style={styles.square}>
        <Image source={picture} style={[styles.square, turned]} />
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  square: { width: SIZE, height: SIZE },
});

export default PictureMarker;
