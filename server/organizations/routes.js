import { organizationChangeSchema } from '../../domain/schemas/admin.js';
import { admin, anyone } from '../auth/access.js';
import { queryAll, queryOne } from '../database/query.js';
import { wholeList } from '../http/lists.js';

export const organizationRoutes = [
  {
    route: 'GET /organizations',
    access: anyone,
    handle: async (call, { pool }) =>
      wholeList(await queryAll(pool, 'SELECT id, name, type FROM organizations ORDER BY name')),
  },
  {
    route: 'GET /governorates',
    access: anyone,
    handle: async (call, { pool }) =>
      wholeList(await queryAll(pool, 'SELECT * FROM governorates ORDER BY name_en')),
  },
  {
    route: 'PATCH /admin/organization',
    access: admin,
    body: organizationChangeSchema,
    handle: ({ user, body }, { pool }) =>
      queryOne(
        pool,
        `UPDATE organizations SET payment_note = $2 WHERE id = $1
         RETURNING id, name, type, payment_note`,
        [user.orgId, body.paymentNote]
      ),
  },
];
