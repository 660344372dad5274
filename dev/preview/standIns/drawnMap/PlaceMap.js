import { useState } from 'react';

import DrawnMap from './DrawnMap';
import Pin from './Pin';
import pictures from './pictures';
import { frameForPlacing } from '../../../../src/state/tracking/mapContents';

const PlaceMap = ({ place, stops, onPick }) => {
  const [isTouched, setIsTouched] = useState(false);

  const pick = (picked) => {
    setIsTouched(true);
    onPick(picked);
  };

  return (
    <DrawnMap
      frame={frameForPlacing(place, stops)}
      isFollowing={!isTouched}
      onTouch={() => setIsTouched(true)}
      onPick={pick}>
      {(pointOf) => (
        <>
          {stops.map((stop) => (
            <Pin
              key={stop.id}
              place={stop}
              pointOf={pointOf}
              label={stop.name}
              picture={pictures.plain}
            />
          ))}
          {place && (
            <Pin place={place} pointOf={pointOf} label="Picked place" picture={pictures.own} />
          )}
        </>
      )}
    </DrawnMap>
  );
};

export default PlaceMap;
