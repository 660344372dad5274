import { Image, Pressable, StyleSheet } from 'react-native';

import { useGlide } from './useGlide';

const SIZE = 48;

/** A marker at a place. `pointOf` says where on the map that is. */
const Pin = ({ place, pointOf, picture, label, glideTime = 0, style, onPress }) => {
  const { x, y } = pointOf({
    lat: useGlide(place.lat, glideTime),
    lng: useGlide(place.lng, glideTime),
  });

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={[styles.pin, { left: x - SIZE / 2, top: y - SIZE / 2 }, !onPress && styles.inert]}>
      <Image source={picture} style={[styles.picture, style]} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pin: { position: 'absolute', overflow: 'hidden', borderRadius: SIZE / 2 },
  picture: { width: SIZE, height: SIZE },
  inert: { pointerEvents: 'none' },
});

export default Pin;
