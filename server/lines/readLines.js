import { queryAll } from '../database/query.js';
import { notFound } from '../http/Refusal.js';

const selectLines = (db, condition, values) =>
  queryAll(
    db,
    `SELECT lines.*, monthly.price AS monthly_price, monthly.currency,
       ARRAY(SELECT user_id FROM line_supervisors WHERE line_id = lines.id) AS supervisor_ids,
       (SELECT count(*) FROM stops WHERE line_id = lines.id) AS stop_count,
       EXISTS (SELECT FROM trips WHERE line_id = lines.id AND status = 'running') AS running
     FROM lines
     LEFT JOIN LATERAL (
       SELECT price, currency FROM plans
       WHERE line_id = lines.id AND kind = 'monthly'
       ORDER BY price LIMIT 1
     ) AS monthly ON true
     WHERE ${condition}
     ORDER BY number, name, lines.id`,
    values
  );

export const readLine = async (db, user, lineId) => {
  const [line] = await selectLines(db, 'org_id = $1 AND lines.id = $2', [user.orgId, lineId]);
  if (!line) throw notFound('line');
  return line;
};

export const readAllLines = (db, user) => selectLines(db, 'org_id = $1', [user.orgId]);

export const readActiveLines = (db, user, governorateId) =>
  selectLines(db, 'org_id = $1 AND active AND ($2::uuid IS NULL OR governorate_id = $2)', [
    user.orgId,
    governorateId,
  ]);

export const readSupervisedLines = (db, user) =>
  selectLines(db, 'lines.id IN (SELECT line_id FROM line_staff WHERE user_id = $1)', [user.id]);
