import { useEffect, useState } from 'react';

import { useWrite } from '../../../state/api';
import { useIsOffline } from '../../../state/connection';
import { useIsOnShow } from '../../../state/useIsOnShow';

/** Tells the server that the items on show are read. Gives `isNew(item)`, which holds all visit. */
export const useMarkRead = (items) => {
  const write = useWrite();
  const isOnShow = useIsOnShow();
  const isOffline = useIsOffline();
  const [idsReadHere, setIdsReadHere] = useState([]);

  useEffect(() => {
    const unreadIds = items?.filter(({ readAt }) => !readAt).map(({ id }) => id) ?? [];
    if (!isOnShow || isOffline || unreadIds.length === 0) return;
    // If this fails they stay unread, and the next visit tries again.
    write('POST /inbox/read', { upTo: unreadIds[0] })
      .then(() => setIdsReadHere((ids) => [...ids, ...unreadIds]))
      .catch(() => {});
  }, [items, isOnShow, isOffline, write]);

  return ({ id, readAt }) => !readAt || idsReadHere.includes(id);
};
