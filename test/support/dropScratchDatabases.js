import { dropDatabase, queryServer } from '../../dev/databases.js';

export default async function dropScratchDatabases() {
  const databases = await queryServer('SELECT datname FROM pg_database WHERE datname ~ $1', [
    `^${process.env.TEMPLATE_DATABASE}(_|$)`,
  ]);
  for (const { datname } of databases) await dropDatabase(datname);
}
