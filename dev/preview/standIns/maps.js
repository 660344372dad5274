import LineMap from './drawnMap/LineMap';
import PlaceMap from './drawnMap/PlaceMap';

export default {
  // Open the preview with ?noMap to see what an Android build without a map key shows.
  isAvailable: !new URLSearchParams(window.location.search).has('noMap'),
  // A browser does not tell whether a screen reader is on.
  onScreenReader: () => () => {},
  LineMap,
  PlaceMap,
};
