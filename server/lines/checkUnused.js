import { Refusal } from '../http/Refusal.js';

/** `uses` counts what depends on a record, such as `{ subscriptions: 3, trips: 0 }`. */
export const checkUnused = (uses) => {
  for (const [usedBy, count] of Object.entries(uses)) {
    if (count > 0) {
      throw new Refusal(409, 'in_use', `It is in use by ${usedBy} (${count}).`, { usedBy, count });
    }
  }
};
