import { ACCESS_TOKEN_LIFE, UNUSED_LIFE } from './lifetimes.js';
import { hashFamily, successorOf } from './refreshTokens.js';
import { hashSecret } from './secrets.js';
import { after } from '../../domain/time.js';
import { readUser } from '../account/users.js';
import { queryAll, queryOne } from '../database/query.js';
import { signedOut } from '../http/Refusal.js';
import { sessionRoom } from '../sockets/rooms.js';

export const signAccessToken = (sessionId, { clock, tokens }) =>
  tokens.sign('access', { sessionId }, after(clock.now(), ACCESS_TOKEN_LIFE));

/** What the API calls a session, for a row of `sessions`. */
export const sessionReply = async (session, refreshToken, services) => ({
  accessToken: await signAccessToken(session.id, services),
  refreshToken,
  user: await readUser(services.pool, session.userId, services.clock.now()),
});

/** Deleting a session's row voids its tokens. This does the rest. */
export const closeSockets = (io, endedSessions) => {
  for (const { id } of endedSessions) io.in(sessionRoom(id)).disconnectSockets(true);
};

export const endSession = async (refreshToken, { pool, io }) => {
  const ended = await queryAll(pool, 'DELETE FROM sessions WHERE family_hash = $1 RETURNING id', [
    hashFamily(refreshToken),
  ]);
  closeSockets(io, ended);
};

/** Ends a user's sessions and fingerprint credentials, but for one session and its credential. */
export const signOutEverywhere = async (db, { userId, exceptSessionId = null }, io) => {
  // Credentials go first, so that none starts a session in between.
  await db.query(
    `DELETE FROM fingerprints
     WHERE user_id = $1 AND id IS DISTINCT FROM (SELECT fingerprint_id FROM sessions WHERE id = $2)`,
    [userId, exceptSessionId]
  );
  const ended = await queryAll(
    db,
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, exceptSessionId]
  );
  db.afterCommit(() => closeSockets(io, ended));
};

export const refreshSession = async (refreshToken, services) => {
  const now = services.clock.now();
  const successor = successorOf(refreshToken, services.tokens);
  const session = await queryOne(
    services.pool,
    `UPDATE sessions SET
       previous_token_hash = CASE WHEN allows_retry THEN $2 END, allows_retry = true,
       token_hash = $3, last_used_at = $4, expires_at = $5
     WHERE family_hash = $1 AND $2 IN (token_hash, previous_token_hash) AND expires_at > $4
     RETURNING id, user_id`,
    [
      hashFamily(refreshToken),
      hashSecret(refreshToken),
      hashSecret(successor),
      now,
      after(now, UNUSED_LIFE),
    ]
  );
  if (session) return sessionReply(session, successor, services);

  // A spent token has been copied, and nothing tells its owner from the thief.
  await endSession(refreshToken, services);
  throw signedOut();
};
