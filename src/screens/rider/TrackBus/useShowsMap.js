import { useEffect, useState } from 'react';

import { useDevice } from '../../../state/device';

/** A map tells a screen reader nothing, so the timeline takes its place then too. */
export const useShowsMap = () => {
  const { maps } = useDevice();
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => maps.onScreenReader(setHasScreenReader), [maps]);

  return maps.isAvailable && !hasScreenReader;
};
