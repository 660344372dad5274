import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { Portal } from 'react-native-paper';

import ScreenStack from './ScreenStack';
import SignedInWork from './SignedInWork';
import Toast from './components/Toast';
import AccountCache from './state/AccountCache';
import { useConnectionWatch } from './state/connection';
import { userIdAtom } from './state/user';
import { navigationTheme } from './styles/theme';

const Main = () => {
  const userId = useAtomValue(userIdAtom);
  useConnectionWatch();

  // The key gives each account its own cache and its own screens.
  return (
    <>
      <StatusBar style="dark" />
      <AccountCache key={userId} userId={userId}>
        <NavigationContainer theme={navigationTheme}>
          <Portal.Host>
            <ScreenStack />
            {userId && <SignedInWork />}
          </Portal.Host>
        </NavigationContainer>
      </AccountCache>
      <Toast />
    </>
  );
};

export default Main;
