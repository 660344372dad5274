import { NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import AccountCache from './state/AccountCache';
import { navigationTheme } from './styles/theme';

/** Gives a stack of screens its own cache, history and dialogs. */
const NavigationRoot = ({ userId, children }) => (
  <AccountCache userId={userId}>
    <NavigationContainer theme={navigationTheme}>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  </AccountCache>
);

export default NavigationRoot;
