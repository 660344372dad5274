import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import PictureMarker from './PictureMarker';
import StopMarkers from './StopMarkers';
import { keyOfGroup, LAYERS, PLAIN_MAP, toCoordinate, toRegion } from './mapSettings';
import ownStop from '../../../assets/markers/own-stop.png';
import { frameForPlacing } from '../../state/tracking/mapContents';

/** A tap picks a place among a line's `stops`. The map moves to `place`, picked or typed. */
const PlaceMap = ({ place, stops, onPick }) => {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(frameForPlacing(place, stops)));
  const { lat, lng } = place ?? {};

  useEffect(() => {
    if (isReady && lat !== undefined)
      map.current.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isReady, lat, lng]);

  const pick = ({ nativeEvent: { coordinate } }) =>
    onPick({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      {...PLAIN_MAP}
      style={styles.map}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onPress={pick}>
      <Fragment key={keyOfGroup(stops)}>
        <StopMarkers stops={stops} />
        {place && (
          <PictureMarker
            coordinate={toCoordinate(place)}
            picture={ownStop}
            zIndex={LAYERS.ownStop}
          />
        )}
      </Fragment>
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 200 },
});

export default PlaceMap;
