import { lockLine } from './lineAccess.js';
import { readLine } from './readLines.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction, queryAll, queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';

export const readSupervisors = (db, lineId) =>
  queryAll(
    db,
    `SELECT id, name, phone, role FROM line_supervisors JOIN users ON users.id = user_id
     WHERE line_id = $1 ORDER BY name`,
    [lineId]
  );

/** Whoever has a line is a supervisor and whoever has none is a rider. An admin stays an admin. */
export const settleRoles = async (db, userIds) => {
  await db.query(
    `UPDATE users SET role = CASE
       WHEN EXISTS (SELECT FROM line_supervisors WHERE user_id = users.id) THEN 'supervisor'
       ELSE 'rider'
     END
     WHERE id = ANY($1) AND role <> 'admin'`,
    [userIds]
  );
};

export const addSupervisor = ({ user, params, body }, { pool }) =>
  inTransaction(pool, async (db) => {
    await lockLine(db, user, params.id);
    const person = await queryOne(
      db,
      'SELECT id FROM users WHERE org_id = $1 AND phone = $2 AND account_code = $3',
      [user.orgId, body.phone, body.accountCode]
    );
    if (!person) {
      throw new Refusal(404, 'account_not_matched', 'No user has that phone and account code.');
    }

    await lockUsers(db, [person.id]);
    await db.query(
      'INSERT INTO line_supervisors (line_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [params.id, person.id]
    );
    await settleRoles(db, [person.id]);
    const supervisors = await readSupervisors(db, params.id);
    return supervisors.find((supervisor) => supervisor.id === person.id);
  });

export const removeSupervisor = ({ user, params }, { pool }) =>
  inTransaction(pool, async (db) => {
    await lockLine(db, user, params.id);
    const { supervisorIds } = await readLine(db, user, params.id);
    if (!supervisorIds.includes(params.userId)) return;

    await lockUsers(db, [params.userId]);
    await db.query('DELETE FROM line_supervisors WHERE line_id = $1 AND user_id = $2', [
      params.id,
      params.userId,
    ]);
    await settleRoles(db, [params.userId]);
  });
