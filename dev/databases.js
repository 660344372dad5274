import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/mahatta`;

/** The address of another database on the same PostgreSQL server. */
export const databaseUrlFor = (name) => {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
};

/** Runs a statement about the server's databases, from outside any of ours. */
export const queryServer = async (statement, values) => {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect();
  try {
    const { rows } = await client.query(statement, values);
    return rows;
  } finally {
    await client.end();
  }
};

export const createDatabase = (name, template = 'template0') =>
  queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`
  );

export const dropDatabase = (name) =>
  queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
