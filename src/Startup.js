import { loadAsync as loadFonts } from 'expo-font';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDevice } from './state/device';
import { applyLanguageAtom } from './state/language';
import { loadSavedValuesAtom } from './state/saved';
import { restoreSessionAtom } from './state/signIn/restore';
import { checkSensorAtom } from './state/signIn/sensor';
import { fontFiles } from './styles/fonts';

/** Keeps the splash up until what the phone has saved is in memory. It waits for no network. */
const Startup = ({ children }) => {
  const store = useStore();
  const { system, reportCrash } = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const start = async () => {
      await Promise.all([
        loadFonts(fontFiles),
        store.set(loadSavedValuesAtom),
        store.set(checkSensorAtom),
      ]);
      await store.set(applyLanguageAtom);
      // A keystore that can't be read must still leave the password as a way in.
      await store.set(restoreSessionAtom).catch(reportCrash);
      setIsReady(true);
    };
    start().catch(showBoundary).finally(system.hideSplash);
  }, [store, system, reportCrash, showBoundary]);

  return isReady ? children : null;
};

export default Startup;
