import { randomUUID } from 'node:crypto';

import { HOUR } from '../../../domain/time.js';
import { RATES } from '../../../server/http/createRateLimits.js';
import { MAX_MESSAGE_BYTES, MAX_WATCHED_LINES } from '../../../server/sockets/limits.js';
import { clock } from '../../support/clock.js';
import { newLine } from '../../support/lines.js';
import { newRider } from '../../support/people.js';
import { server, setUpServer } from '../../support/server.js';
import { signOut } from '../../support/signIn.js';
import { connect, connectWith } from '../../support/sockets.js';

setUpServer();

afterEach(() => jest.restoreAllMocks());

const SIGNED_OUT = { data: { code: 'signed_out' } };

test('refuses an expired access token', async () => {
  const { session } = await newRider();

  clock.advance(HOUR);

  await expect(connectWith(session.accessToken)).rejects.toMatchObject(SIGNED_OUT);
});

test('refuses the token of a session that has ended', async () => {
  const rider = await newRider();

  await signOut(rider.session);

  await expect(connect(rider)).rejects.toMatchObject(SIGNED_OUT);
});

test('closes a socket whose session ended while it was being admitted', async () => {
  const rider = await newRider();
  const query = server.pool.query.bind(server.pool);
  jest.spyOn(server.pool, 'query').mockImplementationOnce(async (...statement) => {
    const sessions = await query(...statement);
    await signOut(rider.session);
    return sessions;
  });

  const socket = await connect(rider);

  await expect(socket.timeout(1000).emitWithAck('never:answered')).rejects.toThrow();
  expect(socket.connected).toBe(false);
});

test('closes a socket that sends an oversized message', async () => {
  const socket = await connect(await newRider());

  const reply = socket.emitWithAck('line:watch', 'x'.repeat(MAX_MESSAGE_BYTES));

  await expect(reply).rejects.toThrow('disconnected');
});

test('refuses to watch one line too many', async () => {
  const { organization, governorateId, id } = await newLine();
  const socket = await connect(organization.admin);
  const form = { governorateId, name: 'Maadi', direction: 'to_site' };
  for (let count = 0; count < MAX_WATCHED_LINES; count++) {
    const line = await organization.admin.call('POST /admin/lines', form);
    await socket.emitWithAck('line:watch', line.id);
  }

  expect((await socket.emitWithAck('line:watch', id)).fields).toEqual({ lineId: 'too_many' });
});

test('refuses the events of a user who has used up their calls', async () => {
  const rider = await newRider();
  const socket = await connect(rider);
  for (let count = 0; count < RATES.callsByUser.points; count++) {
    await server.services.rateLimits.callsByUser.spend(rider.id);
  }

  expect((await socket.emitWithAck('line:watch', randomUUID())).code).toBe('too_many_requests');
});
