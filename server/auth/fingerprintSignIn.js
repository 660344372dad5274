import { after, UNUSED_LIFE } from './lifetimes.js';
import { firstRefreshToken, hashFamily } from './refreshTokens.js';
import { hashSecret } from './secrets.js';
import { sessionReply } from './sessions.js';
import { queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';

const START_SESSION = {
  name: 'start-fingerprint-session',
  text: `
    WITH used AS (
      UPDATE fingerprints SET last_used_at = $4, expires_at = $5
      WHERE credential_hash = $1 AND expires_at > $4
      RETURNING id, user_id
    )
    INSERT INTO sessions
      (user_id, fingerprint_id, family_hash, token_hash, last_used_at, expires_at)
    SELECT user_id, id, $2, $3, $4, $5 FROM used
    RETURNING id, user_id`,
};

/** The phone's earlier sessions stay for now, since one of them may be sharing a trip. */
export const signInWithFingerprint = async (credential, services) => {
  const now = services.clock.now();
  const refreshToken = firstRefreshToken();
  const session = await queryOne(services.pool, START_SESSION, [
    hashSecret(credential),
    hashFamily(refreshToken),
    hashSecret(refreshToken),
    now,
    after(now, UNUSED_LIFE),
  ]);
  if (!session) {
    throw new Refusal(401, 'fingerprint_revoked', 'Fingerprint is off. Use your password.');
  }
  return sessionReply(session, refreshToken, services);
};
