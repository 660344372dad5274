import { queryServer } from '../../../dev/databases.js';
import { newRider } from '../../support/people.js';
import { server, setUpServer } from '../../support/server.js';
import { tryLogin, tryRefresh } from '../../support/signIn.js';

setUpServer();

const whileDatabaseIsDown = async (action) => {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await queryServer(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [name]
  );
  try {
    return await action();
  } finally {
    await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
};

test('tells whoever signs in that the database is down', async () => {
  const rider = await newRider();

  const reply = await whileDatabaseIsDown(() => tryLogin(rider));

  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});

test('signs nobody out for a refresh that met a database that was down', async () => {
  const { session } = await newRider();

  const reply = await whileDatabaseIsDown(() => tryRefresh(session));

  expect(reply.status).toBe(503);
  expect(await tryRefresh(session)).toMatchObject({ status: 200 });
});
