import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '../device';
import { usePagedList } from '../queries';

const PATH = '/inbox';

const unreadCountOf = ({ pages }) => pages[0].unreadCount;

const firstPageOf = (list) =>
  list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) };

export const useUnreadCount = () => usePagedList(PATH, { select: unreadCountOf }).data ?? 0;

export const useInbox = () => {
  const queryClient = useQueryClient();

  // The bell shares this query, and would go on reading every page that was ever scrolled to.
  useEffect(() => () => queryClient.setQueryData([PATH], firstPageOf), [queryClient]);

  return usePagedList(PATH);
};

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
