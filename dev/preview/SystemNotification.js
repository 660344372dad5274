import { atom, getDefaultStore, useAtom } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { SECOND } from '../../domain/time';
import Row from '../../src/components/Row';
import theme, { colors, floatingShadow, radius, space } from '../../src/styles/theme';

const SHOWN_FOR = 6 * SECOND;

const notificationAtom = atom(null);

/** Drops `{ title, body, onPress }` over the top of the app, as the system would. Null hides it. */
export const notifyAsSystem = (notification) =>
  getDefaultStore().set(notificationAtom, notification);

const SystemNotification = () => {
  const [notification, setNotification] = useAtom(notificationAtom);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notification, setNotification]);

  if (!notification) return null;
  const { title, body, onPress } = notification;

  const open = () => {
    setNotification(null);
    onPress();
  };

  return (
    <ThemeProvider theme={theme}>
      <View role="alert" style={styles.card}>
        <Row icon="bus" title={title} description={body} end={null} onPress={open} />
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: {
    ...floatingShadow,
    position: 'absolute',
    top: space.s,
    start: space.s,
    end: space.s,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
});

export default SystemNotification;
