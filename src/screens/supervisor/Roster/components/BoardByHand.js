import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/ConfirmDialog';
import { describeScan } from '../../../../i18n/describeScan';
import { useDevice } from '../../../../state/device';
import { judgeRider } from '../../../../state/scanning/judgePass';
import { newScanAtom, queueScanAtom, scanLogAtom } from '../../../../state/scanning/scanQueue';
import { useToast } from '../../../../state/toast';

const BoardByHand = ({ rider, trip, onDismiss }) => {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useDevice();
  const toast = useToast();
  const { subscriptionId, name } = rider;

  const board = () => {
    const verdict = judgeRider(rider, { trip, log: store.get(scanLogAtom) });
    toast(`${name}: ${describeScan(verdict, trip.utcOffsetMinutes)}`);
    if (verdict.result !== 'boarded') {
      haptics.refuse();
      return;
    }
    haptics.accept();
    const scan = store.set(newScanAtom, { tripId: trip.id, subscriptionId, riderName: name });
    store.set(queueScanAtom, scan);
  };

  return (
    <ConfirmDialog
      title={t('scanning.boardTitle', { name })}
      body={t('scanning.boardBody')}
      label={t('scanning.board')}
      worksOffline
      onConfirm={board}
      onDismiss={onDismiss}
    />
  );
};

export default BoardByHand;
