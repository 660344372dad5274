import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { useDevice } from '../../../state/device';
import { appStateAtom } from '../../../state/foreground';

/** While this screen shows. iOS takes no change from the background, so 'inactive' ends it too. */
export const useFullBrightness = () => {
  const { brightness } = useDevice();
  const isFocused = useIsFocused();
  const isActive = useAtomValue(appStateAtom) === 'active';

  useEffect(() => {
    if (!isFocused || !isActive) return undefined;
    brightness.raise();
    return () => {
      brightness.restore();
    };
  }, [brightness, isFocused, isActive]);
};
