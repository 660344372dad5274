import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUser } from './user';

const PATHS_CLOSED_TO = {
  rider: ['/admin', '/lines/supervised', '/receipts', '/trips'],
  supervisor: ['/admin'],
  admin: [],
};

const isClosedTo = (role, [path]) => PATHS_CLOSED_TO[role].some((start) => path.startsWith(start));

/** Notices that a role was taken away, and takes what only that role may read off the phone. */
export const useRoleWatch = () => {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const { role } = useUser();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ action }) => {
        if (action?.error?.code !== 'forbidden') return;
        queryClient.invalidateQueries({ queryKey: ['/account'] }, { cancelRefetch: false });
      }),
    [queryClient]
  );

  useEffect(() => {
    if (isRestoring) return;
    queryClient.removeQueries({ predicate: ({ queryKey }) => isClosedTo(role, queryKey) });
  }, [queryClient, isRestoring, role]);
};
