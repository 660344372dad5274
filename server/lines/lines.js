import { randomUUID } from 'node:crypto';

import { checkUnused } from './checkUnused.js';
import { readLine } from './readLines.js';
import { settleRoles } from './supervisors.js';
import { withLockedLine } from './withLockedLine.js';
import { MAX_LINE_NUMBER } from '../../domain/limits.js';
import { LINE_COLORS } from '../../domain/lineColors.js';
import { lockUsers } from '../database/lockUsers.js';
import { inTransaction, queryOne } from '../database/query.js';
import { checkGovernorate } from '../organizations/checkGovernorate.js';

const COLORS = Object.values(LINE_COLORS);

const takeNextNumber = async (db, orgId) => {
  await db.query('SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);
  const { highest } = await queryOne(
    db,
    'SELECT coalesce(max(number), 0) AS highest FROM lines WHERE org_id = $1',
    [orgId]
  );
  return Math.min(highest + 1, MAX_LINE_NUMBER);
};

export const addLine = ({ user, body }, { pool }) =>
  inTransaction(pool, async (db) => {
    await checkGovernorate(db, body.governorateId);
    const id = body.id ?? randomUUID();
    const number = body.number ?? (await takeNextNumber(db, user.orgId));
    const color = body.color ?? COLORS[(number - 1) % COLORS.length];
    await db.query(
      `INSERT INTO lines (id, org_id, governorate_id, name, direction, number, color)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (id) DO NOTHING`,
      [id, user.orgId, body.governorateId, body.name, body.direction, number, color]
    );
    return readLine(db, user, id);
  });

export const changeLine = ({ user, params, body }, services) =>
  withLockedLine(user, params.id, services, async (db) => {
    const { governorateId, name, direction, number, color, active } = body;
    if (governorateId) await checkGovernorate(db, governorateId);
    await db.query(
      `UPDATE lines SET
         governorate_id = coalesce($2, governorate_id), name = coalesce($3, name),
         direction = coalesce($4, direction), number = coalesce($5, number),
         color = coalesce($6, color), active = coalesce($7, active)
       WHERE id = $1`,
      [params.id, governorateId, name, direction, number, color, active]
    );
    return readLine(db, user, params.id);
  });

export const deleteLine = ({ user, params }, services) =>
  withLockedLine(user, params.id, services, async (db) => {
    const line = await readLine(db, user, params.id);
    const uses = await queryOne(
      db,
      `SELECT (SELECT count(*) FROM subscriptions WHERE line_id = $1) AS subscriptions,
         (SELECT count(*) FROM trips WHERE line_id = $1 AND started_at IS NOT NULL) AS trips`,
      [line.id]
    );
    checkUnused(uses);

    await lockUsers(db, line.supervisorIds);
    await db.query('DELETE FROM lines WHERE id = $1', [line.id]);
    await settleRoles(db, line.supervisorIds);
  });
