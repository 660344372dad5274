import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { queryOne } from '../database/query.js';
import { Refusal, signedOut } from '../http/Refusal.js';
import { createQueue } from '../http/createQueue.js';

// OWASP's settings for argon2id, which is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// More hashes at once would take the processor from position delivery.
const twoAtATime = pLimit(2);

export const PASSWORD_QUEUE = {
  // More turns than hashes, so that no hash waits while a try is counted in the database.
  atOnce: 4,
  // Several seconds of work. The app would have given up on anything further back.
  maxWaiting: 500,
};
export const inPasswordQueue = createQueue(PASSWORD_QUEUE);

const wrongPassword = () => new Refusal(403, 'wrong_password', 'The password is wrong.');

const makeHash = (password) => twoAtATime(() => hash(password, COST));

export const hashPassword = (password) => inPasswordQueue(() => makeHash(password));

const matchesHash = async (password, passwordHash) => {
  if (passwordHash) return twoAtATime(() => verify(passwordHash, password));
  // A phone with no account takes as long to refuse as a wrong password.
  await makeHash(password);
  return false;
};

/**
 * Whether the password is right. A try is spent before it is judged, which keeps the limit exact,
 * but only once its turn has come, so that right passwords waiting in the queue don't use it up.
 */
export const tryPassword = ({ phone, password, passwordHash }, { rateLimits }) =>
  inPasswordQueue(async () => {
    await rateLimits.wrongPasswordsByPhone.spend(phone);
    const isRight = await matchesHash(password, passwordHash);
    if (isRight) await rateLimits.wrongPasswordsByPhone.refund(phone);
    return isRight;
  });

/** Refuses unless it is the signed-in user's password. Gives what `lockAccount` takes. */
export const confirmPassword = async ({ userId, password }, services) => {
  const account = await queryOne(
    services.pool,
    'SELECT id, phone, password_hash FROM users WHERE id = $1',
    [userId]
  );
  if (!account) throw signedOut();
  if (!(await tryPassword({ ...account, password }, services))) throw wrongPassword();
  return account;
};

/** Holds the account for the transaction, unless its password changed since it was confirmed. */
export const lockAccount = async (db, { id, passwordHash }) => {
  const unchanged = await queryOne(
    db,
    'SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [id, passwordHash]
  );
  if (!unchanged) throw wrongPassword();
};

export const savePasswordHash = (db, userId, passwordHash) =>
  db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
