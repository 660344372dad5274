import { randomUUID } from 'node:crypto';

import { checkUnused } from './checkUnused.js';
import { lockLine } from './lineAccess.js';
import { inTransaction, queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';

export const readPlans = (db, lineId) =>
  queryAll(db, 'SELECT * FROM plans WHERE line_id = $1 ORDER BY duration_days, price', [lineId]);

export const readPlan = async (db, lineId, planId) => {
  const plan = await queryOne(db, 'SELECT * FROM plans WHERE line_id = $1 AND id = $2', [
    lineId,
    planId,
  ]);
  if (!plan) throw notFound('plan');
  return plan;
};

export const addPlan = ({ user, params, body }, { pool }) =>
  inTransaction(pool, async (db) => {
    const { id = randomUUID(), kind, price, currency, durationDays } = body;
    await lockLine(db, user, params.id);
    await db.query(
      `INSERT INTO plans (id, line_id, kind, price, currency, duration_days)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO NOTHING`,
      [id, params.id, kind, price, currency, durationDays]
    );
    return readPlan(db, params.id, id);
  });

export const changePlan = async ({ user, params, body }, { pool }) => {
  const plan = await queryOne(
    pool,
    `UPDATE plans SET
       kind = coalesce($3, kind), price = coalesce($4, price), currency = coalesce($5, currency),
       duration_days = coalesce($6, duration_days)
     FROM lines
     WHERE plans.id = $1 AND lines.id = line_id AND org_id = $2
     RETURNING plans.*`,
    [params.id, user.orgId, body.kind, body.price, body.currency, body.durationDays]
  );
  if (!plan) throw notFound('plan');
  return plan;
};

export const deletePlan = ({ user, params }, { pool }) =>
  inTransaction(pool, async (db) => {
    const plan = await queryOne(db, 'SELECT line_id FROM plans WHERE id = $1', [params.id]);
    if (!plan) throw notFound('plan');
    await lockLine(db, user, plan.lineId);
    const uses = await queryOne(
      db,
      'SELECT count(*) AS subscriptions FROM subscriptions WHERE plan_id = $1',
      [params.id]
    );
    checkUnused(uses);

    await db.query('DELETE FROM plans WHERE id = $1', [params.id]);
  });
