import { createServer } from './createServer.js';
import { createPool } from './database/createPool.js';
import { migrate } from './database/migrate.js';

/** Migrates, serves and starts the jobs. The other options are those of `createServer`. */
export const startServer = async ({ databaseUrl, host, port, logger, ...options }) => {
  await migrate(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  const server = createServer({ ...options, pool, logger });

  const stop = async () => {
    await server.close();
    await pool.end();
  };

  try {
    const boundPort = await server.listen(port, host);
    server.startJobs();
    return { port: boundPort, services: server.services, httpServer: server.httpServer, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
