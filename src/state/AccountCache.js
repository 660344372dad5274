import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useStore } from 'jotai';
import { useState } from 'react';

import { deviceAtom } from './device';
import { serializeCache } from './serializeCache';
import { userIdAtom } from './user';
import { DAY, SECOND } from '../../domain/time';

// A query sets `meta.savedFor` to stay on the phone for another length of time, or 0 for not at all.
const SAVED_FOR = 30 * DAY;

// A query whose refresh failed still has its data, and that is just when it is needed.
const isWorthSaving = ({ state, meta }) =>
  state.data !== undefined &&
  Math.abs(Date.now() - state.dataUpdatedAt) < (meta?.savedFor ?? SAVED_FOR);

export const cacheKeyOf = (userId) => `cache/${userId ?? 'signedOut'}`;

// Writes are put off by up to a second, and a late one would bring back what sign-out removed.
const storageFor = (store, userId) => {
  const { storage } = store.get(deviceAtom);
  const hasLeft = () => userId !== null && userId !== store.get(userIdAtom);
  return {
    ...storage,
    setItem: async (key, value) => {
      if (!hasLeft()) await storage.setItem(key, value);
    },
  };
};

const createCache = (storage, userId) => ({
  client: new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: 5 * SECOND, retry: false } },
  }),
  persistOptions: {
    persister: createAsyncStoragePersister({
      storage,
      key: cacheKeyOf(userId),
      serialize: serializeCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
  },
});

/** Holds one account's server data, and keeps it on the phone for when there is no signal. */
const AccountCache = ({ userId, children }) => {
  const store = useStore();
  const [cache] = useState(() => createCache(storageFor(store, userId), userId));

  // However new the saved data is, it may have changed while the app was closed.
  return (
    <PersistQueryClientProvider {...cache} onSuccess={() => cache.client.invalidateQueries()}>
      {children}
    </PersistQueryClientProvider>
  );
};

export default AccountCache;
