import { NavigationContainer } from '@react-navigation/native';

import DialogHost from './components/DialogHost';
import AccountCache from './state/AccountCache';
import { navigationTheme } from './styles/theme';

/** Gives a stack of screens its own cache, history and dialogs. */
const NavigationRoot = ({ userId, children }) => (
  <AccountCache userId={userId}>
    <NavigationContainer theme={navigationTheme}>
      <DialogHost>{children}</DialogHost>
    </NavigationContainer>
  </AccountCache>
);

export default NavigationRoot;
