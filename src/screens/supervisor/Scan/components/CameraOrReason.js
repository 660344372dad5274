import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Viewfinder from './Viewfinder';
import Button from '../../../../components/Button';
import StateMessage from '../../../../components/StateMessage';
import { useDevice } from '../../../../state/device';
import { useCameraPermission } from '../useCameraPermission';

/** The camera, or why it can't be shown and what to do about it. */
const CameraOrReason = ({ onCode }) => {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { permission, ask } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (!permission) return null;
  if (!permission.granted) {
    return (
      <StateMessage
        icon="camera-off-outline"
        title={t('scanning.cameraNeeded')}
        body={t('scanning.cameraNeededHint')}>
        {permission.canAskAgain ? (
          <Button label={t('scanning.allowCamera')} onPress={ask} />
        ) : (
          <Button label={t('common.openSettings')} onPress={system.openSettings} />
        )}
      </StateMessage>
    );
  }
  if (hasFailed) {
    return (
      <StateMessage
        icon="camera-off-outline"
        title={t('scanning.cameraFailed')}
        body={t('scanning.cameraFailedHint')}>
        <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </StateMessage>
    );
  }
  return <Viewfinder onCode={onCode} onError={() => setHasFailed(true)} />;
};

export default CameraOrReason;
