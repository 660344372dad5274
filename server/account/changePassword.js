import { confirmPassword, hashPassword, lockAccount, savePasswordHash } from '../auth/passwords.js';
import { signOutEverywhere } from '../auth/sessions.js';
import { inTransaction } from '../database/query.js';

export const changePassword = async ({ user, sessionId, body }, services) => {
  const userId = user.id;
  const account = await confirmPassword({ userId, password: body.currentPassword }, services);
  const passwordHash = await hashPassword(body.newPassword);

  await inTransaction(services.pool, async (db) => {
    await lockAccount(db, account);
    await savePasswordHash(db, userId, passwordHash);
    await signOutEverywhere(db, { userId, exceptSessionId: sessionId }, services.io);
  });
};
