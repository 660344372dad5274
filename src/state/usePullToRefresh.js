import { useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { probeServerAtom, useIsOffline } from './connection';

/** The props of a RefreshControl that reads everything on show again. */
export const usePullToRefresh = () => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const probeServer = useSetAtom(probeServerAtom);
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    if (isOffline) await probeServer();
    await queryClient.invalidateQueries();
    setRefreshing(false);
  };

  return { refreshing, onRefresh };
};
