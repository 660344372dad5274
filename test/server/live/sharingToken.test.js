import { HOUR } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { newSupervisor, STOPS } from '../../support/lines.js';
import { setUpServer, visitor } from '../../support/server.js';
import { attemptFix, endTrip, runningTrip, startTrip } from '../../support/trips.js';

setUpServer();

const [A] = STOPS;

test('still shares after the access token has expired and been refreshed', async () => {
  const trip = await runningTrip();
  clock.advance(HOUR);
  await visitor.call('POST /auth/refresh', { refreshToken: trip.supervisor.session.refreshToken });

  expect((await attemptFix(trip, A)).status).toBe(204);
});

test("does not share the same supervisor's other trip", async () => {
  const { line, supervisor, sharingToken } = await runningTrip();
  const other = await runningTrip({ line, supervisor, departAt: '07:30' });

  expect((await attemptFix({ id: other.id, sharingToken }, A)).status).toBe(403);
});

test('stops when the trip ends', async () => {
  const trip = await runningTrip();

  await endTrip(trip);

  expect(await attemptFix(trip, A)).toMatchObject({ status: 409, body: { code: 'trip_over' } });
});

test('passes to a colleague who takes the trip over', async () => {
  const trip = await runningTrip();

  const takenOver = await startTrip(trip, await newSupervisor({ line: trip.line }));

  expect((await attemptFix(trip, A)).body.code).toBe('sharing_taken_over');
  expect((await attemptFix(takenOver, A)).status).toBe(204);
});

test('stops when its supervisor is removed from the line', async () => {
  const trip = await runningTrip();
  const { line, supervisor } = trip;

  await line.organization.admin.call(`DELETE /admin/lines/${line.id}/supervisors/${supervisor.id}`);

  expect((await attemptFix(trip, A)).status).toBe(403);
});
