import { DELETION_REQUESTED } from './alerts.js';
import { readUser } from './users.js';
import { DAYS_TO_ERASE } from '../../domain/schemas/account.js';
import { addDaysTo } from '../../domain/time.js';
import { inTransaction, queryAll } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';
import { wholeList } from '../http/lists.js';
import { dateIn } from '../localTime.js';

/** The day at whose start the account is erased. */
export const dueDateOf = (requestedAt, timeZone) =>
  addDaysTo(dateIn(timeZone, requestedAt), DAYS_TO_ERASE);

// Locked, so that two admins who ask together can't each count on the other.
const lockStayingAdmins = async (db, orgId) => {
  const admins = await queryAll(
    db,
    `SELECT id FROM users WHERE org_id = $1 AND role = 'admin' AND deletion_requested_at IS NULL
     ORDER BY id FOR NO KEY UPDATE`,
    [orgId]
  );
  return admins.map(({ id }) => id);
};

/** An accepted request is always carried out, so the last admin is refused here and not later. */
export const requestDeletion = ({ user }, { pool, clock, pushGateway }) =>
  inTransaction(pool, async (db) => {
    const adminIds = await lockStayingAdmins(db, user.orgId);
    const otherAdminIds = adminIds.filter((id) => id !== user.id);
    if (user.role === 'admin' && otherAdminIds.length === 0) {
      throw new Refusal(409, 'last_admin', 'The organization needs another admin first.');
    }

    const { rowCount } = await db.query(
      'UPDATE users SET deletion_requested_at = $2 WHERE id = $1 AND deletion_requested_at IS NULL',
      [user.id, clock.now()]
    );
    if (rowCount > 0) {
      const { title, body } = DELETION_REQUESTED;
      await pushGateway.send(otherAdminIds, title, body, { db, kind: 'deletion_requested' });
    }
    return readUser(db, user.id, clock.now());
  });

export const listDeletionRequests = async ({ user }, { pool }) => {
  const requests = await queryAll(
    pool,
    `SELECT id, name, phone, deletion_requested_at AS requested_at FROM users
     WHERE org_id = $1 AND deletion_requested_at IS NOT NULL
     ORDER BY deletion_requested_at, id`,
    [user.orgId]
  );
  return wholeList(
    requests.map((request) => ({
      ...request,
      dueDate: dueDateOf(request.requestedAt, user.timeZone),
    }))
  );
};
