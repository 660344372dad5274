import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';

export const migrate = (databaseUrl, logger) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
