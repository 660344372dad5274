import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../../../state/device';
import { useAppStateChange } from '../../../state/useAppStateChange';

/** Asks as the screen opens, and looks again on the way back from the phone's settings. */
export const useCameraPermission = () => {
  const { scanner } = useDevice();
  const [permission, setPermission] = useState(null);

  const ask = useCallback(() => scanner.requestPermission().then(setPermission), [scanner]);

  useEffect(() => {
    scanner.getPermission().then((known) => (known.granted ? setPermission(known) : ask()));
  }, [scanner, ask]);

  useAppStateChange((appState) => {
    if (appState === 'active') scanner.getPermission().then(setPermission);
  });

  return { permission, ask };
};
