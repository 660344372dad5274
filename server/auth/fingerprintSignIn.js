import { UNUSED_LIFE } from './lifetimes.js';
import { firstRefreshToken, hashFamily } from './refreshTokens.js';
import { hashSecret } from './secrets.js';
import { signAccessToken } from './sessions.js';
import { after } from '../../domain/time.js';
import { toUser, USER_COLUMNS } from '../account/users.js';
import { queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';

// One statement, because everyone unlocks the app in the same few minutes of the morning.
const START_SESSION = {
  name: 'start fingerprint session',
  text: `
    WITH used AS (
      UPDATE fingerprints SET last_used_at = $4, expires_at = $5
      WHERE credential_hash = $1 AND expires_at > $4
      RETURNING id, user_id
    ), started AS (
      INSERT INTO sessions
        (user_id, fingerprint_id, family_hash, token_hash, last_used_at, expires_at)
      SELECT user_id, id, $2, $3, $4, $5 FROM used
      RETURNING id AS session_id, user_id
    )
    SELECT session_id, ${USER_COLUMNS}, true AS biometric_enabled
    FROM started
    JOIN users ON users.id = user_id
    JOIN organizations ON organizations.id = org_id`,
};

/** The phone's earlier sessions stay for now, since one of them may be sharing a trip. */
export const signInWithFingerprint = async (credential, services) => {
  const now = services.clock.now();
  const refreshToken = firstRefreshToken();
  const row = await queryOne(services.pool, START_SESSION, [
    hashSecret(credential),
    hashFamily(refreshToken),
    hashSecret(refreshToken),
    now,
    after(now, UNUSED_LIFE),
  ]);
  if (!row) {
    throw new Refusal(401, 'fingerprint_revoked', 'Fingerprint is off. Use your password.');
  }

  const { sessionId, ...user } = row;
  const accessToken = await signAccessToken(sessionId, services);
  return { accessToken, refreshToken, user: toUser(user, now) };
};
