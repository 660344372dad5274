import { lockTrip } from './readTrips.js';
import { inTransaction, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { checkRunsLine, lockLine } from '../lines/lineAccess.js';

/**
 * Runs `change(db, trip)` for one of the line's staff. The line is held meanwhile, so changes to
 * its trips and its stops take turns.
 */
export const withLockedTrip = ({ user, params }, { pool, clock }, change) =>
  inTransaction(pool, async (db) => {
    const found = await queryOne(db, 'SELECT line_id FROM trips WHERE id = $1', [params.id]);
    if (!found) throw notFound('trip');
    await checkRunsLine(db, user, found.lineId);
    await lockLine(db, user, found.lineId);
    return change(db, await lockTrip(db, params.id, clock.now()));
  });
