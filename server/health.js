import { anyone } from './auth/access.js';
import { unavailable } from './http/Refusal.js';

export const healthRoutes = [
  {
    route: 'GET /health',
    access: anyone,
    handle: async (call, { pool }) => {
      try {
        await pool.query('SELECT 1');
      } catch {
        throw unavailable();
      }
      return { status: 'ok' };
    },
  },
];
