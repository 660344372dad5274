import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import StopRow from './components/StopRow';
import Note from '../../../components/Note';
import StateMessage from '../../../components/StateMessage';
import { useWrite } from '../../../state/api';
import { useIsOffline } from '../../../state/connection';
import { useStops } from '../../../state/lines';
import { useShowError } from '../../../state/toast';
import ListScreen from '../components/ListScreen';

const LineStops = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();
  const write = useWrite();
  const isOffline = useIsOffline();
  const stopsQuery = useStops(lineId);
  const stops = stopsQuery.data ?? [];

  const swap = useMutation({
    mutationFn: async ({ from, to }) => {
      const stopIds = stops.map(({ id }) => id);
      [stopIds[from], stopIds[to]] = [stopIds[to], stopIds[from]];
      await write(`PUT /admin/lines/${lineId}/stop-order`, { stopIds });
      // The next move has to start from the new order.
      await stopsQuery.refetch({ cancelRefetch: false });
    },
    onError: useShowError(),
  });
  const canMoveTo = (index) => !isOffline && !swap.isPending && index >= 0 && index < stops.length;

  return (
    <ListScreen
      title={t('admin.stops')}
      query={stopsQuery}
      addLabel={t('admin.addStop')}
      onAdd={() => navigation.navigate('EditStop', { lineId })}
      header={stops.length > 1 && <Note text={t('admin.reorderHint')} />}
      empty={
        <StateMessage
          icon="map-marker-outline"
          title={t('admin.noStops')}
          body={t('admin.noStopsHint')}
        />
      }
      renderRow={(stop, index) => (
        <StopRow
          stop={stop}
          canMoveBy={(step) => canMoveTo(index + step)}
          onMoveBy={(step) => swap.mutate({ from: index, to: index + step })}
          onPress={() => navigation.navigate('EditStop', { lineId, stop })}
        />
      )}
    />
  );
};

export default LineStops;
