import { signPass } from '../../domain/pass.js';
import { queryAll } from '../database/query.js';

/** Stores the pass for `{ subscriptionId, userId, endAt }`, unless a renewal has overtaken it. */
export const issuePass = (db, pass, { passSigningKey, passPublicKey }) =>
  db.query(
    'UPDATE subscriptions SET pass_token = $3, pass_public_key = $4 WHERE id = $1 AND end_at = $2',
    [pass.subscriptionId, pass.endAt, signPass(pass, passSigningKey), passPublicKey]
  );

/** Once the signing key is replaced, gives every rider a pass that boards again. */
export const reissuePasses = async (services) => {
  const outdated = await queryAll(
    services.pool,
    `SELECT id AS subscription_id, user_id, end_at FROM subscriptions
     WHERE pass_public_key <> $1 ORDER BY end_at DESC`,
    [services.passPublicKey]
  );
  for (const pass of outdated) await issuePass(services.pool, pass, services);
};
