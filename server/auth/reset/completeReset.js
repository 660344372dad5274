import { inTransaction, queryOne } from '../../database/query.js';
import { Refusal } from '../../http/Refusal.js';
import { hashPassword, savePasswordHash } from '../passwords.js';
import { hashSecret } from '../secrets.js';
import { signOutEverywhere } from '../sessions.js';

const resetExpired = () =>
  new Refusal(400, 'reset_expired', 'This reset has expired. Request a new code.');

const spendToken = async (db, tokenHash) => {
  const { rowCount } = await db.query(
    `UPDATE reset_requests SET token_hash = NULL, code_hash = NULL, tries_left = 0
     WHERE token_hash = $1`,
    [tokenHash]
  );
  if (rowCount === 0) throw resetExpired();
};

export const completeReset = async ({ body }, { pool, clock, io, rateLimits }) => {
  const tokenHash = hashSecret(body.resetToken);
  const user = await queryOne(
    pool,
    `SELECT users.id, phone FROM reset_requests JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND token_expires_at > $2`,
    [tokenHash, clock.now()]
  );
  if (!user) throw resetExpired();

  const passwordHash = await hashPassword(body.password);
  await inTransaction(pool, async (db) => {
    await savePasswordHash(db, user.id, passwordHash);
    await spendToken(db, tokenHash);
    await signOutEverywhere(db, { userId: user.id }, io);
  });
  // Whoever forgot a password has often used up their tries on guessing it.
  await rateLimits.wrongPasswordsByPhone.clear(user.phone);
};
