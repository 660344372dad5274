import { useAtom } from 'jotai';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { SECOND } from '../../domain/time';
import { toastAtom } from '../state/toast';
import { radius, space, TOUCH_SIZE } from '../styles/theme';

const Toast = () => {
  const [message, setMessage] = useAtom(toastAtom);
  if (!message) return null;

  return (
    <Snackbar
      key={message}
      visible
      duration={5 * SECOND}
      onDismiss={() => setMessage(null)}
      style={styles.toast}>
      {message}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  // It floats clear of the button in a screen's footer.
  toast: {
    marginHorizontal: space.l,
    marginBottom: TOUCH_SIZE + space.xl,
    borderRadius: radius.field,
  },
});

export default Toast;
