import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';

import ForgotPassword from './ForgotPassword';
import Lock from './Lock';
import NewPassword from './NewPassword';
import Register from './Register';
import ResetCode from './ResetCode';
import Welcome from './Welcome';
import { isLockedAtom } from '../../state/user';
import Privacy from '../settings/Privacy';

const Stack = createNativeStackNavigator();

/** Apart from the account's stack, so that a locked account keeps its place under it. */
const SignInStack = () => {
  const isLocked = useAtomValue(isLockedAtom);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isLocked && <Stack.Screen name="Lock" component={Lock} />}
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="Register" component={Register} />
      <Stack.Screen name="Privacy" component={Privacy} />
      <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
      <Stack.Screen name="ResetCode" component={ResetCode} />
      <Stack.Screen name="NewPassword" component={NewPassword} />
    </Stack.Navigator>
  );
};

export default SignInStack;
