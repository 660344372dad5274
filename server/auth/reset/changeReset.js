import { inTransaction, queryOne } from '../../database/query.js';

// The update changes nothing. It is there to lock and return a row that already exists.
const lockReset = (db, phoneHash, now) =>
  queryOne(
    db,
    `INSERT INTO reset_requests (phone_hash, next_allowed_at) VALUES ($1, $2)
     ON CONFLICT (phone_hash) DO UPDATE SET phone_hash = excluded.phone_hash
     RETURNING *`,
    [phoneHash, now]
  );

const saveReset = (db, reset) =>
  db.query(
    `UPDATE reset_requests SET
       user_id = $2, code_hash = $3, tries_left = $4, expires_at = $5,
       next_allowed_at = $6, last_sent_on = $7, sends_today = $8, sending_until = $9,
       token_hash = $10, token_expires_at = $11
     WHERE phone_hash = $1`,
    [
      reset.phoneHash,
      reset.userId,
      reset.codeHash,
      reset.triesLeft,
      reset.expiresAt,
      reset.nextAllowedAt,
      reset.lastSentOn,
      reset.sendsToday,
      reset.sendingUntil,
      reset.tokenHash,
      reset.tokenExpiresAt,
    ]
  );

/**
 * Saves and returns `change(reset, now)` for a phone's reset request. Parallel changes take turns,
 * and one that throws saves nothing.
 */
export const changeReset = (phone, change, { pool, clock, tokens }) =>
  inTransaction(pool, async (db) => {
    // Erasing a person locks the user and then this row, so the same order avoids a deadlock.
    const user = await queryOne(db, 'SELECT id FROM users WHERE phone = $1 FOR KEY SHARE', [phone]);
    const reset = await lockReset(db, tokens.keyedHash('reset-phone', phone), clock.now());
    const changed = change(reset, clock.now());
    await saveReset(db, { ...changed, userId: user?.id });
    return changed;
  });
