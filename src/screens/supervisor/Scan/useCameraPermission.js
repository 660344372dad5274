import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../../../state/device';

/** Asks as the screen opens, and looks again on the way back from the phone's settings. */
export const useCameraPermission = () => {
  const { scanner, system } = useDevice();
  const [permission, setPermission] = useState(null);

  const ask = useCallback(() => scanner.requestPermission().then(setPermission), [scanner]);

  useEffect(() => {
    scanner.getPermission().then((known) => (known.granted ? setPermission(known) : ask()));
    return system.onAppState((appState) => {
      if (appState === 'active') scanner.getPermission().then(setPermission);
    });
  }, [scanner, system, ask]);

  return { permission, ask };
};
