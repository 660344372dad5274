import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './device';

/** Hears each change as it comes, and so before anything is drawn in the new state. */
export const useAppStateChange = (listener) => {
  const { system } = useDevice();
  const onChange = useEffectEvent(listener);

  useEffect(() => system.onAppState((appState) => onChange(appState)), [system]);
};
