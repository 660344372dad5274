import { memo } from 'react';

import PictureMarker from './PictureMarker';
import { LAYERS, toCoordinate } from './mapSettings';
import chosenStop from '../../../assets/markers/chosen-stop.png';
import ownStop from '../../../assets/markers/own-stop.png';
import plainStop from '../../../assets/markers/stop.png';
import { kindOfStop } from '../../state/tracking/mapContents';

const PICTURES = { plain: plainStop, chosen: chosenStop, own: ownStop };

const StopMarkers = ({ stops, ownStopId, chosenStopId, onPressStop }) =>
  stops.map((stop) => (
    <PictureMarker
      key={stop.id}
      identifier={stop.id}
      coordinate={toCoordinate(stop)}
      onPress={() => onPressStop?.(stop.id)}
      picture={PICTURES[kindOfStop(stop, { ownStopId, chosenStopId })]}
      zIndex={stop.id === ownStopId ? LAYERS.ownStop : LAYERS.stop}
    />
  ));

export default memo(StopMarkers);
