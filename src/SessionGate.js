import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';

import NavigationRoot from './NavigationRoot';
import ScreenStack from './ScreenStack';
import SignedInWork from './SignedInWork';
import Toast from './components/Toast';
import SignInStack from './screens/auth/SignInStack';
import FingerprintOffer from './screens/auth/components/FingerprintOffer';
import UnderLock from './screens/auth/components/UnderLock';
import { useConnectionWatch } from './state/connection';
import { hasSessionAtom, signInCountAtom } from './state/session';
import { useSensorWatch } from './state/signIn/sensor';
import { isLockedAtom, userIdAtom } from './state/user';

const SessionGate = () => {
  const userId = useAtomValue(userIdAtom);
  const hasSession = useAtomValue(hasSessionAtom);
  const signInCount = useAtomValue(signInCountAtom);
  const isLocked = useAtomValue(isLockedAtom);
  useConnectionWatch();
  useSensorWatch();

  // The keys give each account its own cache and screens, and each session its own socket.
  return (
    <>
      <StatusBar style="dark" />
      {hasSession && (
        <UnderLock key={userId} isLocked={isLocked}>
          <NavigationRoot userId={userId}>
            <ScreenStack />
            <SignedInWork key={signInCount} />
            <FingerprintOffer />
          </NavigationRoot>
        </UnderLock>
      )}
      {(!hasSession || isLocked) && (
        <NavigationRoot userId={null}>
          <SignInStack />
        </NavigationRoot>
      )}
      <Toast />
    </>
  );
};

export default SessionGate;
