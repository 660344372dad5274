import { server } from './server.js';
import { queryServer } from '../../dev/databases.js';

const databaseName = () => new URL(server.databaseUrl).pathname.slice(1);

/** Ends the connections to the file's scratch database: all, or those with that `PGAPPNAME`. */
export const cutDatabaseConnections = async (connectionName = '%') => {
  let left = await queryServer(
    `SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND application_name LIKE $2`,
    [databaseName(), connectionName]
  );
  while (left.length > 0) {
    const pids = left.map(({ pid }) => pid);
    left = await queryServer('SELECT pid FROM pg_stat_activity WHERE pid = ANY($1)', [pids]);
  }
};

export const whileDatabaseIsDown = async (action) => {
  await queryServer(`ALTER DATABASE ${databaseName()} ALLOW_CONNECTIONS false`);
  await cutDatabaseConnections();
  try {
    return await action();
  } finally {
    await queryServer(`ALTER DATABASE ${databaseName()} ALLOW_CONNECTIONS true`);
  }
};

export const untilQueriesWaitForALock = async (count) => {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
  );
  if (rowCount < count) await untilQueriesWaitForALock(count);
};
