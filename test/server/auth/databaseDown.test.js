import { whileDatabaseIsDown } from '../../support/database.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import { tryLogin, tryRefresh } from '../../support/signIn.js';
import { connect } from '../../support/sockets.js';

setUpServer();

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

test('tells a socket that connects that the database is down', async () => {
  const rider = await newRider();

  const connecting = whileDatabaseIsDown(() => connect(rider));

  await expect(connecting).rejects.toMatchObject({ data: { code: 'unavailable' } });
});
