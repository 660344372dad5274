import { useNavigation } from '@react-navigation/native';

import { GO_BACK_UNASKED } from './LeaveGuard';

/**
 * Closes a screen whose work is done, past its LeaveGuard. If the user left while the server was
 * answering it does nothing, since going back would then close another screen.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.dispatch(GO_BACK_UNASKED);
  };
};
