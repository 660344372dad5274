import { atom } from 'jotai';

import { cacheKeyOf } from './AccountCache';
import { requestAtom } from './connection';
import { deviceAtom } from './device';
import { userIdAtom } from './user';
import { SECOND } from '../../domain/time';

/** Cached data that crashed a screen would crash it at every start, so it is read afresh. */
export const restartAfterCrashAtom = atom(null, async (get, set) => {
  const { storage, system } = get(deviceAtom);
  try {
    await set(requestAtom, 'GET /health', { timeout: 3 * SECOND });
    await storage.removeItem(cacheKeyOf(get(userIdAtom)));
  } catch {
    // With no signal the cache stays, since it holds the only copy of the pass.
  }
  await system.reload();
});
