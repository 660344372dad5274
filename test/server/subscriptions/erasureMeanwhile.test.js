import { inTransaction } from '../../../server/database/query.js';
import { untilQueriesWaitForALock } from '../../support/database.js';
import { server, setUpServer } from '../../support/server.js';
import { pendingReceipt, scanPass, subscribedRider } from '../../support/subscriptions.js';
import { runningTrip } from '../../support/trips.js';

setUpServer();

/** Erases the person after the request is admitted and before it writes. */
const whileErasing = async (person, sendRequest) => {
  let reply;
  await inTransaction(server.pool, async (db) => {
    await db.query('DELETE FROM users WHERE id = $1', [person.id]);
    reply = sendRequest();
    await untilQueriesWaitForALock(1);
  });
  return reply;
};

test.each(['rider', 'supervisor'])('refuses a review whose %s is erased meanwhile', async (who) => {
  const { line, supervisor } = await runningTrip();
  const { id, rider } = await pendingReceipt({ line });
  const people = { rider, supervisor };

  const { status } = await whileErasing(people[who], () =>
    supervisor.attempt(`PATCH /receipts/${id}`, { status: 'approved' })
  );

  expect(status).toBe(404);
});

test('refuses a scan whose rider is erased meanwhile', async () => {
  const trip = await runningTrip();
  const rider = await subscribedRider({ line: trip.line });

  const scan = await whileErasing(rider, () => scanPass(trip, rider.passToken));

  expect(scan.result).toBe('invalid');
});

test('refuses a scan whose supervisor is erased meanwhile', async () => {
  const trip = await runningTrip();
  const rider = await subscribedRider({ line: trip.line });

  const scan = await whileErasing(trip.supervisor, () => scanPass(trip, rider.passToken));

  expect(scan.result).toBe('invalid');
});
