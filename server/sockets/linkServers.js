import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';

import { catchUp } from './catchUp.js';
import { createSidePool } from '../database/createPool.js';
import { describeError } from '../logging.js';

// One listens and one sends, so messages keep their order and a burst of them delays no request.
const CONNECTIONS = 2;
// NOTIFY refuses 8,000 bytes, which the adapter's own threshold lets through.
const LARGEST_NOTIFY_BYTES = 7900;

/** Passes Socket.IO's messages between the servers that share the database. */
export const linkServers = (services) => {
  const { io, logger } = services;
  const pool = createSidePool(services, CONNECTIONS);
  const logFailure = (error) =>
    logger.warn({ error: describeError(error) }, 'The link between servers failed');
  let listening = null;

  // The adapter releases its listening connection on closing, but not when the connection breaks.
  const connectListener = async () => {
    const client = await pool.connect();
    let release = client.release;
    const releaseOnce = (error) => {
      release?.(error);
      release = null;
    };
    client.release = releaseOnce;
    client.once('error', releaseOnce);
    return client;
  };

  // The connection drains when the adapter's LISTEN is answered.
  const awaitListening = async (connecting, wasCut) => {
    await once(await connecting, 'drain');
    if (wasCut) await catchUp(services);
  };

  const adapterPool = {
    query: (statement, values) => pool.query(statement, values),
    connect: () => {
      const connecting = connectListener();
      listening = awaitListening(connecting, listening !== null).catch(logFailure);
      return connecting;
    },
  };
  io.adapter(
    createAdapter(adapterPool, { payloadThreshold: LARGEST_NOTIFY_BYTES, errorHandler: logFailure })
  );

  return {
    /** Resolves when the latest try at listening is over. The adapter can't close during one. */
    ready: () => listening,
    close: () => pool.end(),
  };
};
