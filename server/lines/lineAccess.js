import { queryOne } from '../database/query.js';
import { forbidden, notFound } from '../http/Refusal.js';

/** Refuses a line that is not of the user's organization. */
export const checkLineIsVisible = async (db, user, lineId) => {
  const line = await queryOne(db, 'SELECT id FROM lines WHERE id = $1 AND org_id = $2', [
    lineId,
    user.orgId,
  ]);
  if (!line) throw notFound('line');
};

/** Refuses anyone but the line's supervisors and its organization's admins. */
export const checkRunsLine = async (db, user, lineId) => {
  const line = await queryOne(
    db,
    `SELECT EXISTS (SELECT FROM line_staff WHERE line_id = $1 AND user_id = $3) AS is_staff
     FROM lines WHERE id = $1 AND org_id = $2`,
    [lineId, user.orgId, user.id]
  );
  if (!line) throw notFound('line');
  if (!line.isStaff) throw forbidden();
};

/** Holds a line of the user's organization for the transaction, so that its edits take turns. */
export const lockLine = async (db, user, lineId) => {
  const line = await queryOne(db, 'SELECT id FROM lines WHERE id = $1 AND org_id = $2 FOR UPDATE', [
    lineId,
    user.orgId,
  ]);
  if (!line) throw notFound('line');
};
