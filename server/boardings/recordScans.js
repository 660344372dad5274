import { clamp } from 'date-fns/clamp';

import { lookUpScans } from './lookUpScans.js';
import { readScans } from './readScans.js';
import { checkScan } from '../../domain/checkScan.js';
import { inTransaction, queryAll } from '../database/query.js';

const INVALID = { result: 'invalid' };

const judge = ({ subscription, trip }, earlierBoarding) =>
  subscription && trip ? checkScan({ subscription, trip, earlierBoarding }) : INVALID;

const mayBoard = (scan) => judge(scan).result === 'boarded';

const toRow = ({ id, trip, subscription, scannedAt, offline }, user, now) => ({
  id,
  trip_id: trip.id,
  user_id: subscription.userId,
  subscription_id: subscription.subscriptionId,
  scanned_by: user.id,
  // A phone's clock can say anything.
  scanned_at: clamp(scannedAt, { start: trip.startedAt, end: now }),
  offline,
});

/** Stores each rider's first boarding of a trip, and gives the boardings that now stand. */
const storeBoardings = async (db, rows) => {
  const json = JSON.stringify(rows);
  // Batches that overlap insert in the same order, so neither can deadlock the other.
  await db.query(
    `INSERT INTO boardings (id, trip_id, user_id, subscription_id, scanned_by, scanned_at, offline)
     SELECT id, trip_id, user_id, subscription_id, scanned_by, scanned_at, offline
     FROM jsonb_populate_recordset(NULL::boardings, $1) WITH ORDINALITY
     ORDER BY trip_id, user_id, ordinality
     ON CONFLICT DO NOTHING`,
    [json]
  );
  return queryAll(
    db,
    `SELECT boardings.* FROM boardings
     JOIN jsonb_populate_recordset(NULL::boardings, $1) AS scans USING (trip_id, user_id)`,
    [json]
  );
};

const verdictOn = (scan, boardings) => {
  if (!mayBoard(scan)) return judge(scan);
  const boarding = boardings.find(
    ({ tripId, userId }) => tripId === scan.tripId && userId === scan.subscription.userId
  );
  // Nothing was stored if the scan's id belongs to some other boarding.
  if (!boarding) return INVALID;
  if (boarding.id !== scan.id) return judge(scan, boarding);
  return { result: 'boarded', boardedAt: boarding.scannedAt };
};

const resultOf = (scan, boardings) => {
  const { result, boardedAt = null } = verdictOn(scan, boardings);
  const riderName = result === 'invalid' ? null : scan.subscription.name;
  return { id: scan.id, result, boardedAt, riderName };
};

export const recordScans = async ({ user, body }, { pool, clock, passPublicKey }) => {
  const sent = await readScans(body.scans, passPublicKey);

  return inTransaction(pool, async (db) => {
    // The lock keeps the supervisor from being erased before their scans are stored.
    await db.query('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [user.id]);
    const scans = await lookUpScans(db, user, sent);
    const rows = scans.filter(mayBoard).map((scan) => toRow(scan, user, clock.now()));
    const boardings = await storeBoardings(db, rows);
    return { results: scans.map((scan) => resultOf(scan, boardings)) };
  });
};
