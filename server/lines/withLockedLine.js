import { lockLine } from './lineAccess.js';
import { inTransaction } from '../database/query.js';

/** Runs `change(db)` with the line locked, then tells the line's watchers. */
export const withLockedLine = async (user, lineId, services, change) => {
  const result = await inTransaction(services.pool, async (db) => {
    await lockLine(db, user, lineId);
    return change(db);
  });
  services.liveFeed.lineChanged(lineId);
  return result;
};
