import { notFound } from '../http/Refusal.js';

/**
 * Changes to a person's role or subscriptions start here, so that they take turns with each other
 * and with that person's erasure.
 */
export const lockUsers = async (db, userIds) => {
  const { rowCount } = await db.query(
    'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds]
  );
  if (rowCount < userIds.length) throw notFound('user');
};
