import { recordScans } from './recordScans.js';
import { readRoster } from './roster.js';
import { scanBatchSchema } from '../../domain/schemas/boardings.js';
import { staff } from '../auth/access.js';

export const boardingRoutes = [
  { route: 'GET /trips/:id/roster', access: staff, handle: readRoster },
  { route: 'POST /boardings', access: staff, body: scanBatchSchema, handle: recordScans },
];
