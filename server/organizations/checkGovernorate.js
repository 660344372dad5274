import { queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';

export const checkGovernorate = async (db, governorateId) => {
  const found = await queryOne(db, 'SELECT id FROM governorates WHERE id = $1', [governorateId]);
  if (!found) throw notFound('governorate');
};
