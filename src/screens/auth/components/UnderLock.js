import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import Cover from './Cover';

const leaveApp = () => {
  BackHandler.exitApp();
  return true;
};

/** Keeps a locked account's screens as they are, out of reach of eyes, touch, readers and Back. */
const UnderLock = ({ isLocked, children }) => {
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // The newest listener hears Back first: the sign-in stack, then this, and so never these screens.
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={[StyleSheet.absoluteFill, isLocked && styles.hidden]}>
      {children}
      <Cover />
    </View>
  );
};

const styles = StyleSheet.create({
  // `display: 'none'` would drop the native views, and with them a list's place and the map's zoom.
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default UnderLock;
