import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { appStateAtom } from './foreground';
import { isLockedAtom } from './user';

/** False already at iOS's 'inactive', the last moment at which an app can change the brightness. */
export const useIsOnShow = () => {
  const isFocused = useIsFocused();
  const isLocked = useAtomValue(isLockedAtom);
  const appState = useAtomValue(appStateAtom);
  return isFocused && !isLocked && appState === 'active';
};
