import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import Note from '../../../../components/Note';
import { scanLogAtom } from '../../../../state/scanning/scanQueue';
import RefusedScans from '../../components/RefusedScans';

const ScanQueueNote = () => {
  const { t } = useTranslation();
  const { waiting } = useAtomValue(scanLogAtom);

  return (
    <>
      {waiting.length > 0 && (
        <Note
          tone="warning"
          icon="cloud-upload-outline"
          title={t('scanning.waiting', { number: waiting.length })}
          text={t('scanning.waitingHint')}
        />
      )}
      <RefusedScans />
    </>
  );
};

export default ScanQueueNote;
