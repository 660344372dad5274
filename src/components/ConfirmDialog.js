import { Text } from 'react-native-paper';

import ActionButton from './ActionButton';
import Dialog from './Dialog';
import { useFailure } from '../state/useFailure';

/**
 * Asks first, runs `onConfirm`, and closes; a failure keeps it open with the reason. Other props,
 * such as `label`, `kind` and `worksOffline`, go to the confirming ActionButton.
 */
const ConfirmDialog = ({ title, body, dismissLabel, onConfirm, onDismiss, ...buttonProps }) => {
  const [error, setError] = useFailure();

  const confirm = async () => {
    setError(null);
    await onConfirm();
    onDismiss();
  };

  return (
    <Dialog
      title={title}
      error={error}
      dismissLabel={dismissLabel}
      onDismiss={onDismiss}
      action={<ActionButton {...buttonProps} onPress={confirm} onError={setError} />}>
      <Text variant="bodyLarge">{body}</Text>
    </Dialog>
  );
};

export default ConfirmDialog;
