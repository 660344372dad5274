import { checkLineIsVisible } from './lineAccess.js';
import { addLine, changeLine, deleteLine } from './lines.js';
import { addPlan, changePlan, deletePlan, readPlans } from './plans.js';
import { readActiveLines, readAllLines, readLine, readSupervisedLines } from './readLines.js';
import { addStop, changeStop, deleteStop, readStops, reorderStops } from './stops.js';
import { addSupervisor, readSupervisors, removeSupervisor } from './supervisors.js';
import {
  lineChangeSchema,
  lineSchema,
  planChangeSchema,
  planSchema,
  stopChangeSchema,
  stopOrderSchema,
  stopSchema,
  supervisorSchema,
} from '../../domain/schemas/admin.js';
import { lineFilterSchema } from '../../domain/schemas/lists.js';
import { admin, signedIn, staff } from '../auth/access.js';
import { wholeList } from '../http/lists.js';

const listOfLine =
  (readItems) =>
  async ({ user, params }, { pool }) => {
    await checkLineIsVisible(pool, user, params.id);
    return wholeList(await readItems(pool, params.id));
  };

export const lineRoutes = [
  {
    route: 'GET /lines',
    access: signedIn,
    query: lineFilterSchema,
    handle: async ({ user, query }, { pool }) =>
      wholeList(await readActiveLines(pool, user, query.governorateId)),
  },
  {
    route: 'GET /lines/supervised',
    access: staff,
    handle: async ({ user }, { pool }) => wholeList(await readSupervisedLines(pool, user)),
  },
  {
    route: 'GET /lines/:id',
    access: signedIn,
    handle: ({ user, params }, { pool }) => readLine(pool, user, params.id),
  },
  { route: 'GET /lines/:id/stops', access: signedIn, handle: listOfLine(readStops) },
  { route: 'GET /lines/:id/plans', access: signedIn, handle: listOfLine(readPlans) },

  {
    route: 'GET /admin/lines',
    access: admin,
    handle: async ({ user }, { pool }) => wholeList(await readAllLines(pool, user)),
  },
  { route: 'POST /admin/lines', access: admin, body: lineSchema, handle: addLine },
  { route: 'PATCH /admin/lines/:id', access: admin, body: lineChangeSchema, handle: changeLine },
  { route: 'DELETE /admin/lines/:id', access: admin, handle: deleteLine },

  { route: 'POST /admin/lines/:id/stops', access: admin, body: stopSchema, handle: addStop },
  {
    route: 'PUT /admin/lines/:id/stop-order',
    access: admin,
    body: stopOrderSchema,
    handle: reorderStops,
  },
  { route: 'PATCH /admin/stops/:id', access: admin, body: stopChangeSchema, handle: changeStop },
  { route: 'DELETE /admin/stops/:id', access: admin, handle: deleteStop },

  { route: 'POST /admin/lines/:id/plans', access: admin, body: planSchema, handle: addPlan },
  { route: 'PATCH /admin/plans/:id', access: admin, body: planChangeSchema, handle: changePlan },
  { route: 'DELETE /admin/plans/:id', access: admin, handle: deletePlan },

  { route: 'GET /admin/lines/:id/supervisors', access: admin, handle: listOfLine(readSupervisors) },
  {
    route: 'POST /admin/lines/:id/supervisors',
    access: admin,
    body: supervisorSchema,
    handle: addSupervisor,
  },
  { route: 'DELETE /admin/lines/:id/supervisors/:userId', access: admin, handle: removeSupervisor },
];
