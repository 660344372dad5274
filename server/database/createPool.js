import pg from 'pg';

import { MINUTE, SECOND } from '../../domain/time.js';

const { DATE, INT8, NUMERIC, TIME } = pg.types.builtins;

// Values leave the database in the form that the API gives them.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIME, (time) => time.slice(0, 'HH:mm'.length));
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(INT8, Number);

export const createPool = (databaseUrl, logger, maxConnections = 10) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 5 * MINUTE,
    max: maxConnections,
    // Without it, a connection that only listens would never find out that it is dead.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    types,
  });

  // A lost connection raises an error on its client and, if idle, on the pool. Unheard, either
  // would end the process.
  const logLoss = (error) => logger.warn({ code: error.code }, 'Lost a database connection');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  return pool;
};

/** A few more connections to the same database, for work that must not queue behind the rest. */
export const createSidePool = ({ pool, logger }, maxConnections) =>
  createPool(pool.options.connectionString, logger, maxConnections);
