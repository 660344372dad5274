import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '../device';
import { usePagedList, useScrolledList } from '../queries';

const PATH = '/inbox';

const unreadCountOf = ({ pages }) => pages[0].unreadCount;

export const useUnreadCount = () => usePagedList(PATH, { select: unreadCountOf }).data ?? 0;

export const useInbox = () => useScrolledList(PATH);

/** Reads again what an alert may have changed. A catch-up of many alerts causes one read. */
export const useRefreshOnAlert = () => {
  const { pushGateway } = useDevice().notifications;
  const queryClient = useQueryClient();
  const [newestId, setNewestId] = useState(null);

  useEffect(() => pushGateway.onMessage(({ id }) => setNewestId(id)), [pushGateway]);

  useEffect(() => {
    if (!newestId) return;
    queryClient.invalidateQueries({ queryKey: [PATH] });
    queryClient.invalidateQueries({ queryKey: ['/subscriptions'] });
  }, [newestId, queryClient]);
};
