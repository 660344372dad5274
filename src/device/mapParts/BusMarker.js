import { memo, useEffect, useRef, useState } from 'react';

import PictureMarker from './PictureMarker';
import { LAYERS, toCoordinate } from './mapSettings';
import arrow from '../../../assets/markers/bus.png';
import parkedBus from '../../../assets/markers/parked-bus.png';
import { SECOND } from '../../../domain/time';

// Apple Maps drops any fraction of a second.
const GLIDE_TIME = 2 * SECOND;

const BusMarker = ({ id, lat, lng, heading, isStale }) => {
  const marker = useRef(null);
  // A new `coordinate` would jump there, so it changes only once the glide has ended.
  const [restsAt, setRestsAt] = useState({ lat, lng });

  useEffect(() => {
    if (lat === restsAt.lat && lng === restsAt.lng) return undefined;
    marker.current.animateMarkerToCoordinate(toCoordinate({ lat, lng }), GLIDE_TIME);
    const timer = setTimeout(() => setRestsAt({ lat, lng }), GLIDE_TIME);
    return () => clearTimeout(timer);
  }, [lat, lng, restsAt]);

  return (
    <PictureMarker
      ref={marker}
      identifier={id}
      coordinate={toCoordinate(restsAt)}
      picture={heading === null ? parkedBus : arrow}
      rotation={heading ?? 0}
      opacity={isStale ? 0.5 : 1}
      zIndex={LAYERS.bus}
    />
  );
};

export default memo(BusMarker);
