import { useState } from 'react';

import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import { useIsOffline } from '../state/connection';

/** A button for a change on the server that can't be undone. Other props go to its dialog. */
const AskFirstButton = ({ label, kind = 'danger', confirmLabel = label, ...dialogProps }) => {
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button kind={kind} label={label} disabled={isOffline} onPress={() => setIsAsking(true)} />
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
