import pg from 'pg';

import { createDatabase, DATABASE_URL } from './databases.js';
import { SetupProblem } from './runCommand.js';
import { SECOND } from '../domain/time.js';

const NO_SUCH_DATABASE = '3D000';
const EXAMPLE = 'postgres://USER:PASSWORD@127.0.0.1:5432/mahatta';

const explain = (error, { host, port, user }) => {
  const refused = (reason) =>
    `PostgreSQL refused the login of "${user}" (${reason}): set DATABASE_URL, as in ${EXAMPLE}.`;

  if (error instanceof pg.DatabaseError) return refused(error.message);
  // With no password to offer, pg gives up by itself before the server refuses.
  if (error.message.startsWith('SASL')) return refused('it needs a password');
  return `No PostgreSQL server answers at ${host}:${port}: start one, or set DATABASE_URL to yours.`;
};

const create = async ({ database }) => {
  try {
    await createDatabase(database);
  } catch (error) {
    throw new SetupProblem(`Create the database "${database}" first (${error.message}).`);
  }
};

/** Creates the database of DATABASE_URL if it is missing. */
export const ensureDatabase = async () => {
  if (!/^postgres(ql)?:\/\//.test(DATABASE_URL) || !URL.canParse(DATABASE_URL)) {
    throw new SetupProblem(`DATABASE_URL must look like ${EXAMPLE}.`);
  }

  const client = new pg.Client({
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: 5 * SECOND,
  });
  try {
    await client.connect();
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw new SetupProblem(explain(error, client));
    await create(client);
  } finally {
    await client.end();
  }
};
