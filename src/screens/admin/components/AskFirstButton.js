import { useState } from 'react';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useIsOffline } from '../../../state/connection';

/** A button for what can't be undone. Other props go to its dialog. */
const AskFirstButton = ({ label, confirmLabel = label, ...dialogProps }) => {
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button kind="danger" label={label} disabled={isOffline} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          kind="danger"
          label={confirmLabel}
          onDismiss={() => setIsAsking(false)}
          {...dialogProps}
        />
      )}
    </>
  );
};

export default AskFirstButton;
