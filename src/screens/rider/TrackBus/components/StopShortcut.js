import Shortcut from './Shortcut';
import { useStops } from '../../../../state/lines';

/** A favourite stop under today's name, for as long as its line has it. */
const StopShortcut = ({ favourite, ...props }) => {
  const stop = useStops(favourite.lineId).data?.find(({ id }) => id === favourite.id);

  return stop ? <Shortcut icon="map-marker-star" label={stop.name} {...props} /> : null;
};

export default StopShortcut;
