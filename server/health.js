import { anyone } from './auth/access.js';
import { Refusal } from './http/Refusal.js';

export const healthRoutes = [
  {
    route: 'GET /health',
    access: anyone,
    handle: async (call, { pool }) => {
      try {
        await pool.query('SELECT 1');
      } catch {
        throw new Refusal(503, 'unavailable', 'The database does not answer.');
      }
      return { status: 'ok' };
    },
  },
];
