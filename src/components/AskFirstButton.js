import { useState } from 'react';

import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import { useIsOffline } from '../state/connection';

/** A button that asks before it acts. Other props go to its dialog. */
const AskFirstButton = ({ label, icon, kind = 'danger', confirmLabel = label, ...dialogProps }) => {
  const needsSignal = useIsOffline() && !dialogProps.worksOffline;
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind={kind}
        icon={icon}
        label={label}
        disabled={needsSignal}
        onPress={() => setIsAsking(true)}
      />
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
