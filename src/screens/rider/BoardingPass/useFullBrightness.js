import { useEffect } from 'react';

import { useDevice } from '../../../state/device';

export const useFullBrightness = (isWanted) => {
  const { brightness } = useDevice();

  useEffect(() => {
    if (!isWanted) return undefined;
    brightness.raise();
    return () => {
      brightness.restore();
    };
  }, [brightness, isWanted]);
};
