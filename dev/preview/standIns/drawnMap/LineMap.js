import DrawnMap from './DrawnMap';
import Pin from './Pin';
import pictures from './pictures';
import { SECOND } from '../../../../domain/time';
import { kindOfStop } from '../../../../src/state/tracking/mapContents';

const lookOfBus = ({ heading, isStale }) => ({
  picture: heading === null ? pictures.parkedBus : pictures.bus,
  style: { opacity: isStale ? 0.5 : 1, transform: `rotate(${heading ?? 0}deg)` },
});

const LineMap = ({ stops, ownStopId, chosenStopId, buses, onPressStop, ...props }) => (
  <DrawnMap {...props}>
    {(pointOf) => (
      <>
        {stops.map((stop) => (
          <Pin
            key={stop.id}
            place={stop}
            pointOf={pointOf}
            label={stop.name}
            picture={pictures[kindOfStop(stop, { ownStopId, chosenStopId })]}
            onPress={() => onPressStop(stop.id)}
          />
        ))}
        {buses.map((bus) => (
          <Pin
            key={bus.id}
            place={bus}
            pointOf={pointOf}
            label="Bus"
            glideTime={2 * SECOND}
            {...lookOfBus(bus)}
          />
        ))}
      </>
    )}
  </DrawnMap>
);

export default LineMap;
