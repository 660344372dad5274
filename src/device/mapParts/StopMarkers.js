import { memo } from 'react';

import PictureMarker from './PictureMarker';
import { toCoordinate } from './mapSettings';
import chosenStop from '../../../assets/markers/chosen-stop.png';
import ownStop from '../../../assets/markers/own-stop.png';
import plainStop from '../../../assets/markers/stop.png';
import { kindOfStop } from '../../state/tracking/mapContents';

const LOOKS = {
  plain: { picture: plainStop, zIndex: 1 },
  chosen: { picture: chosenStop, zIndex: 2 },
  own: { picture: ownStop, zIndex: 3 },
};

const StopMarkers = ({ stops, ownStopId, chosenStopId, onPressStop }) =>
  stops.map((stop) => (
    <PictureMarker
      key={stop.id}
      identifier={stop.id}
      coordinate={toCoordinate(stop)}
      onPress={() => onPressStop?.(stop.id)}
      {...LOOKS[kindOfStop(stop, { ownStopId, chosenStopId })]}
    />
  ));

export default memo(StopMarkers);
