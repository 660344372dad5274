export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toRegion = ({ lat, lng, latSpan, lngSpan }) => ({
  ...toCoordinate({ lat, lng }),
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

export const LAYERS = { stop: 1, ownStop: 2, bus: 3 };

/**
 * Android's map overwrites a marker when another is inserted before it or changes its `zIndex`, and
 * later removes the wrong one. Under this key a changed group is added afresh, which only appends.
 */
export const keyOfGroup = (items) => items.map(({ id }) => id).join();

// North stays up, since Apple Maps would not turn the bus's arrow with the map.
export const PLAIN_MAP = {
  rotateEnabled: false,
  pitchEnabled: false,
  showsUserLocation: false,
  showsMyLocationButton: false,
  showsIndoors: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  userInterfaceStyle: 'light',
};
