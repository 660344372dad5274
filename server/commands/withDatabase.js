import pino from 'pino';

import { createPool } from '../database/createPool.js';
import { migrate } from '../database/migrate.js';

/** Migrates the database, runs `work(pool)` and disconnects. */
export const withDatabase = async (databaseUrl, work) => {
  const logger = pino({ level: 'warn' });
  await migrate(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
};
