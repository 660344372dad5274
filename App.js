import { Provider as StateProvider } from 'jotai';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import SessionGate from './src/SessionGate';
import Startup from './src/Startup';
import i18n from './src/i18n';
import Crashed from './src/screens/Crashed';
import { createStoreFor } from './src/state/device';
import theme from './src/styles/theme';

const App = ({ device }) => {
  const [store] = useState(() => createStoreFor(device));

  return (
    <StateProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PaperProvider theme={theme}>
              <ErrorBoundary FallbackComponent={Crashed} onError={device.reportCrash}>
                <Startup>
                  <SessionGate />
                </Startup>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </StateProvider>
  );
};

export default App;
