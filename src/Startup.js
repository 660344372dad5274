import { loadAsync as loadFonts } from 'expo-font';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDevice } from './state/device';
import { applyLanguageAtom } from './state/language';
import { loadSavedValuesAtom } from './state/saved';
import { restoreSessionAtom } from './state/session';
import { fontFiles } from './styles/fonts';

/** Keeps the splash up until what the phone has saved is in memory. It waits for no network. */
const Startup = ({ children }) => {
  const store = useStore();
  const { system } = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const start = async () => {
      await Promise.all([loadFonts(fontFiles), store.set(loadSavedValuesAtom)]);
      await store.set(applyLanguageAtom);
      await store.set(restoreSessionAtom);
      setIsReady(true);
    };
    start().catch(showBoundary).finally(system.hideSplash);
  }, [store, system, showBoundary]);

  return isReady ? children : null;
};

export default Startup;
