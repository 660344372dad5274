import { useState } from 'react';

import Button from './Button';
import { useIsOffline } from '../state/connection';
import { useShowError } from '../state/toast';

/**
 * A button whose `onPress` is asynchronous. It shows progress, shows a failure as a toast unless
 * `onError` takes it, and is disabled offline unless it works without the server.
 */
const ActionButton = ({ onPress, onError, worksOffline = false, disabled, ...props }) => {
  const isOffline = useIsOffline();
  const showError = useShowError();
  const [isBusy, setIsBusy] = useState(false);
  const handleError = onError ?? showError;

  const run = async () => {
    setIsBusy(true);
    try {
      await onPress();
    } catch (error) {
      handleError(error);
    } finally {
      setIsBusy(false);
    }
  };

  const needsSignal = isOffline && !worksOffline;
  return <Button {...props} isBusy={isBusy} disabled={disabled || needsSignal} onPress={run} />;
};

export default ActionButton;
