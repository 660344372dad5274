import { UNUSED_LIFE } from './lifetimes.js';
import { hashPassword, tryPassword } from './passwords.js';
import { firstRefreshToken, hashFamily } from './refreshTokens.js';
import { hashSecret } from './secrets.js';
import { sessionReply } from './sessions.js';
import { after } from '../../domain/time.js';
import { createUser } from '../account/users.js';
import { queryOne } from '../database/query.js';
import { notFound, Refusal } from '../http/Refusal.js';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'The phone number or password is wrong.');

// The password is matched again under a lock, since it may have changed while the hash waited.
const START_SESSION = `
  WITH account AS (SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE)
  INSERT INTO sessions (user_id, fingerprint_id, family_hash, token_hash, last_used_at, expires_at)
  SELECT
    account.id,
    (SELECT id FROM fingerprints WHERE id = $3 AND user_id = account.id FOR KEY SHARE),
    $4, $5, $6, $7
  FROM account
  RETURNING id, user_id`;

/** With the id of the phone's fingerprint credential, removing that phone ends this session too. */
const startSession = async ({ id, passwordHash, fingerprintId }, services) => {
  const now = services.clock.now();
  const refreshToken = firstRefreshToken();
  const session = await queryOne(services.pool, START_SESSION, [
    id,
    passwordHash,
    fingerprintId,
    hashFamily(refreshToken),
    hashSecret(refreshToken),
    now,
    after(now, UNUSED_LIFE),
  ]);
  if (!session) throw wrongCredentials();
  return sessionReply(session, refreshToken, services);
};

export const register = async ({ address, body }, services) => {
  const { pool, clock, rateLimits } = services;
  await rateLimits.signInsByAddress.spend(address);
  const known = await queryOne(pool, 'SELECT id FROM organizations WHERE id = $1', [body.orgId]);
  if (!known) throw notFound('organization');

  const passwordHash = await hashPassword(body.password);
  const rider = { ...body, passwordHash, role: 'rider', createdAt: clock.now() };
  const id = await createUser(pool, rider);
  return startSession({ id, passwordHash }, services);
};

export const signInWithPassword = async ({ address, body }, services) => {
  await services.rateLimits.signInsByAddress.spend(address);
  const account = await queryOne(
    services.pool,
    'SELECT id, password_hash FROM users WHERE phone = $1',
    [body.phone]
  );
  const isRight = await tryPassword({ ...body, passwordHash: account?.passwordHash }, services);
  if (!isRight) throw wrongCredentials();
  return startSession({ ...account, fingerprintId: body.fingerprintId }, services);
};
