export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toRegion = ({ lat, lng, latSpan, lngSpan }) => ({
  ...toCoordinate({ lat, lng }),
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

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
