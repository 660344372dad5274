import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import { callerOn, noonTrip, sendFixTo, setUpDatabase, startProcess } from './production.js';
import { inTransaction, queryAll } from '../../../server/database/query.js';
import { cutDatabaseConnections, untilQueriesWaitForALock } from '../../support/database.js';
import { STOPS } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { server } from '../../support/server.js';
import { nextEvent } from '../../support/sockets.js';
import { newScan, receiptForm, subscribedRider } from '../../support/subscriptions.js';

setUpDatabase();

const [A] = STOPS;
const CONNECTION_NAME = 'production';

let production;

beforeAll(async () => {
  production = await startProcess({ PGAPPNAME: CONNECTION_NAME });
});

afterAll(() => production.stop());

const killAndRestart = async () => {
  await production.stop('SIGKILL');
  production = await startProcess({
    PGAPPNAME: CONNECTION_NAME,
    PORT: new URL(production.url).port,
  });
};

const scanOf = (rider, trip) => {
  const scan = newScan(trip, { passToken: rider.passToken, offline: true });
  const send = () =>
    callerOn(production, trip.supervisor).attempt('POST /boardings', { scans: [scan] });
  return { id: scan.id, send };
};

const receiptOf = (rider) => {
  const id = randomUUID();
  const route = `POST /subscriptions/${rider.subscription.id}/receipt`;
  return {
    id,
    send: async () => callerOn(production, rider).attempt(route, await receiptForm({ id })),
  };
};

/** A scan and a receipt for each of that many new riders, as phones hold them until they are sent. */
const newWrites = async (trip, riderCount) => {
  const riders = await inParallel(riderCount, () => subscribedRider({ line: trip.line }));
  return riders.flatMap((rider) => [receiptOf(rider), scanOf(rider, trip)]);
};

const statusOf = (write) =>
  write.send().then(
    ({ status }) => status,
    () => 'no answer'
  );

const idsOf = (records) => records.map(({ id }) => id).sort();

const storedIds = async (trip) =>
  idsOf(
    await queryAll(
      server.pool,
      `SELECT id FROM boardings WHERE trip_id = $1
       UNION ALL
       SELECT receipts.id FROM receipts
       JOIN receipt_images ON receipt_id = receipts.id
       JOIN subscriptions ON subscriptions.id = subscription_id
       WHERE line_id = $2 AND receipts.status = 'pending'`,
      [trip.id, trip.lineId]
    )
  );

describe.each([
  ['is killed', killAndRestart, 'no answer'],
  ['loses its database connections', () => cutDatabaseConnections(CONNECTION_NAME), 503],
])('when the server %s', (_, fault, interrupted) => {
  const sendUntilHalfWritten = (writes) =>
    inTransaction(server.pool, async (db) => {
      await db.query('LOCK boardings, receipt_images');
      const statuses = Promise.all(writes.map(statusOf));
      await untilQueriesWaitForALock(writes.length);
      await fault();
      return statuses;
    });

  test('every scan and receipt that it acknowledged is stored', async () => {
    const trip = await noonTrip();
    const writes = await newWrites(trip, 10);
    const replies = writes.map(statusOf);
    const firstTwo = await Promise.all(replies.slice(0, 2));

    await fault();

    const statuses = await Promise.all(replies);
    const acknowledged = writes.filter((write, index) => statuses[index] === 200);
    expect(firstTwo).toEqual([200, 200]);
    expect(await storedIds(trip)).toEqual(expect.arrayContaining(idsOf(acknowledged)));
  });

  test('half-written scans and receipts are stored once when they are sent again', async () => {
    const trip = await noonTrip();
    const writes = await newWrites(trip, 3);
    const statuses = await sendUntilHalfWritten(writes);

    await Promise.all(writes.map(statusOf));

    expect(statuses).toEqual(writes.map(() => interrupted));
    expect(await storedIds(trip)).toEqual(idsOf(writes));
  });
});

test('a rider goes live again untouched after the server is killed', async () => {
  const trip = await noonTrip();
  const { session } = await subscribedRider({ line: trip.line });
  const auth = { token: session.accessToken };
  const socket = io(production.url, { transports: ['websocket'], reconnectionDelayMax: 50, auth });
  const watchOnceConnected = async () => {
    await nextEvent(socket, 'connect');
    await socket.emitWithAck('line:watch', trip.lineId);
  };
  await watchOnceConnected();
  const pushed = nextEvent(socket, 'trip:changed').finally(() => socket.disconnect());

  await Promise.all([watchOnceConnected(), killAndRestart()]);
  await sendFixTo(production, trip, A);

  expect((await pushed).trip.busLat).toBe(A.lat);
});
