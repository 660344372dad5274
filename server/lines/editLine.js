import { lockLine } from './lineAccess.js';
import { inTransaction } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';
import { announceLineChange } from '../tracking/announceLineChange.js';

/** Runs `edit(db)` with the line locked, then tells the line's watchers. */
export const editLine = async (user, lineId, services, edit) => {
  const result = await inTransaction(services.pool, async (db) => {
    await lockLine(db, user, lineId);
    return edit(db);
  });
  announceLineChange(lineId, services);
  return result;
};

/** `uses` counts what depends on a record, such as `{ subscriptions: 3, trips: 0 }`. */
export const checkUnused = (uses) => {
  for (const [usedBy, count] of Object.entries(uses)) {
    if (count > 0) {
      throw new Refusal(409, 'in_use', `It is in use by ${usedBy} (${count}).`, { usedBy, count });
    }
  }
};
