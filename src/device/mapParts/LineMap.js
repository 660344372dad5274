import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import MapView from 'react-native-maps';

import LineMarkers from './LineMarkers';
import { PLAIN_MAP, toRegion } from './mapSettings';
import common from '../../styles/common';

// Android runs a command ahead of the props that were sent with it, such as new padding.
const TIME_FOR_PROPS = 100;
const MOVE_TIME = 1000;
// Google Maps throws if padding leaves it no room to frame anything.
const MOST_PADDED_SHARE = { top: 0.3, bottom: 0.55 };

const LineMap = ({ frame, isFollowing, padding, onTouch, ...markers }) => {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(frame));
  const { height } = useWindowDimensions();
  const top = Math.min(padding.top, height * MOST_PADDED_SHARE.top);
  const bottom = Math.min(padding.bottom, height * MOST_PADDED_SHARE.bottom);
  const { lat, lng, latSpan, lngSpan } = frame;

  useEffect(() => {
    if (!isReady || !isFollowing) return undefined;
    const region = toRegion({ lat, lng, latSpan, lngSpan });
    const timer = setTimeout(() => map.current?.animateToRegion(region, MOVE_TIME), TIME_FOR_PROPS);
    return () => clearTimeout(timer);
  }, [isReady, isFollowing, lat, lng, latSpan, lngSpan, top, bottom]);

  // Apple Maps does not say who moved it, so the touch itself is the sign.
  return (
    <View style={common.fill} onTouchStart={onTouch}>
      <MapView
        ref={map}
        {...PLAIN_MAP}
        style={common.fill}
        initialRegion={initialRegion}
        // Padding crashes Android's map before it is ready.
        mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
        onMapReady={() => setIsReady(true)}>
        <LineMarkers {...markers} />
      </MapView>
    </View>
  );
};

export default LineMap;
