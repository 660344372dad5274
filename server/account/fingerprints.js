import { after } from '../../domain/time.js';
import { LEFT_BEHIND_LIFE, UNUSED_LIFE } from '../auth/lifetimes.js';
import { confirmPassword, lockAccount } from '../auth/passwords.js';
import { hashSecret, randomSecret } from '../auth/secrets.js';
import { closeSockets } from '../auth/sessions.js';
import { inTransaction, queryAll, queryOne } from '../database/query.js';
import { notFound, signedOut } from '../http/Refusal.js';
import { wholeList } from '../http/lists.js';

export const listFingerprints = async ({ user }, { pool, clock }) =>
  wholeList(
    await queryAll(
      pool,
      `SELECT id, device_name, created_at, last_used_at FROM fingerprints
       WHERE user_id = $1 AND expires_at > $2
       ORDER BY last_used_at DESC, id`,
      [user.id, clock.now()]
    )
  );

/** The credential's row must be locked, so that it starts no session meanwhile. */
const revoke = async (db, { fingerprintId, exceptSessionId }, io) => {
  const ended = await queryAll(
    db,
    'DELETE FROM sessions WHERE fingerprint_id = $1 AND id <> $2 RETURNING id',
    [fingerprintId, exceptSessionId]
  );
  await db.query('DELETE FROM fingerprints WHERE id = $1', [fingerprintId]);
  db.afterCommit(() => closeSockets(io, ended));
};

/** With fingerprint off, the phone relies on its stored refresh token again. */
const releaseSession = (db, { fingerprintId, sessionId }, now) =>
  db.query(
    'UPDATE sessions SET allows_retry = true, expires_at = $3 WHERE id = $1 AND fingerprint_id = $2',
    [sessionId, fingerprintId, after(now, UNUSED_LIFE)]
  );

export const removeFingerprint = ({ user, sessionId, params }, { pool, clock, io }) =>
  inTransaction(pool, async (db) => {
    const fingerprint = await queryOne(
      db,
      'SELECT id FROM fingerprints WHERE id = $1 AND user_id = $2 FOR UPDATE',
      [params.id, user.id]
    );
    if (!fingerprint) throw notFound('phone');
    await releaseSession(db, { fingerprintId: fingerprint.id, sessionId }, clock.now());
    await revoke(db, { fingerprintId: fingerprint.id, exceptSessionId: sessionId }, io);
  });

/** A phone holds one credential, so one that asks again has lost the last or never received it. */
const revokeEarlier = async (db, { sessionId, deviceName }, io) => {
  const earlier = await queryOne(
    db,
    `SELECT id FROM fingerprints
     WHERE id = (SELECT fingerprint_id FROM sessions WHERE id = $1) AND device_name = $2
     FOR UPDATE`,
    [sessionId, deviceName]
  );
  if (earlier) await revoke(db, { fingerprintId: earlier.id, exceptSessionId: sessionId }, io);
};

/** The session's refresh token was stored unguarded, so it now works once more, and not for long. */
const adoptSession = async (db, { fingerprintId, sessionId }, now) => {
  const { rowCount } = await db.query(
    'UPDATE sessions SET fingerprint_id = $2, allows_retry = false, expires_at = $3 WHERE id = $1',
    [sessionId, fingerprintId, after(now, LEFT_BEHIND_LIFE)]
  );
  if (rowCount === 0) throw signedOut();
};

export const addFingerprint = async ({ user, sessionId, body }, services) => {
  const { deviceName, password } = body;
  const account = await confirmPassword({ userId: user.id, password }, services);
  const fingerprintCredential = randomSecret();
  const now = services.clock.now();

  return inTransaction(services.pool, async (db) => {
    await lockAccount(db, account);
    await revokeEarlier(db, { sessionId, deviceName }, services.io);
    const { id } = await queryOne(
      db,
      `INSERT INTO fingerprints
         (user_id, credential_hash, device_name, created_at, last_used_at, expires_at)
       VALUES ($1, $2, $3, $4, $4, $5)
       RETURNING id`,
      [user.id, hashSecret(fingerprintCredential), deviceName, now, after(now, UNUSED_LIFE)]
    );
    await adoptSession(db, { fingerprintId: id, sessionId }, now);
    return { id, fingerprintCredential };
  });
};
