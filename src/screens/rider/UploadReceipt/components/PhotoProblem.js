import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Note from '../../../../components/Note';
import { useDevice } from '../../../../state/device';

const PhotoProblem = ({ problem }) => {
  const { t } = useTranslation();
  const { system } = useDevice();

  if (problem.code !== 'camera_denied') {
    return <Note tone="bad" icon="alert-circle-outline" text={t('rider.photoFailed')} />;
  }
  return (
    <Note tone="warning" icon="camera-off-outline" text={t('rider.cameraDenied')}>
      <Button kind="text" label={t('common.openSettings')} onPress={system.openSettings} />
    </Note>
  );
};

export default PhotoProblem;
