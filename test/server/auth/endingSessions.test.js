import { DAY, HOUR, MINUTE } from '../../../domain/time.js';
import { MAX_SESSIONS_PER_FINGERPRINT } from '../../../server/auth/sweep.js';
import { clock } from '../../support/clock.js';
import { STOPS } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { newRider, PASSWORD, signIn } from '../../support/people.js';
import { callerWith, runJobs, server, setUpServer } from '../../support/server.js';
import {
  isSignedIn,
  refresh,
  requestCode,
  resetTokenFor,
  signInByFingerprint,
  signOut,
  tryNewPassword,
  tryRefresh,
  turnOnFingerprint,
} from '../../support/signIn.js';
import { connect, nextEvent } from '../../support/sockets.js';
import { attemptFix, runningTrip } from '../../support/trips.js';

setUpServer();

const WAYS_TO_END = {
  'signing out': ({ session }) => signOut(session),
  'reusing a spent refresh token': async ({ session }) => {
    await refresh(await refresh(session));
    await tryRefresh(session);
  },
  'removing its fingerprint from another phone': async (person) => {
    const { id } = await turnOnFingerprint(person);
    const otherPhone = await signIn(person);
    await otherPhone.call(`DELETE /account/fingerprints/${id}`);
  },
  'changing the password on another phone': async (person) => {
    const otherPhone = await signIn(person);
    await otherPhone.call('POST /account/password', {
      currentPassword: PASSWORD,
      newPassword: 'a new password',
    });
  },
  'resetting the password': async (person) => tryNewPassword(await resetTokenFor(person)),
};

describe.each(Object.entries(WAYS_TO_END))('a session ended by %s', (way, endSession) => {
  test('loses its access token', async () => {
    const rider = await newRider();

    await endSession(rider);

    expect(await isSignedIn(rider.session)).toBe(false);
  });

  test('loses its socket', async () => {
    const rider = await newRider();
    const disconnection = nextEvent(await connect(rider), 'disconnect');

    await endSession(rider);

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe("a session's narrow tokens", () => {
  test('stop checking the inbox after a sign-out', async () => {
    const rider = await newRider();
    const { inboxToken } = await rider.call('POST /inbox/token');

    await signOut(rider.session);

    expect(await callerWith(inboxToken).attempt('GET /inbox/unread')).toMatchObject({
      status: 401,
    });
  });

  test('stop sharing a trip after a sign-out', async () => {
    const trip = await runningTrip();

    await signOut(trip.supervisor.session);

    expect(await attemptFix(trip, STOPS[0])).toMatchObject({ status: 401 });
  });

  test('keep sharing from a pocket after the access token has expired', async () => {
    const trip = await runningTrip();

    clock.advance(30 * MINUTE);

    expect(await attemptFix(trip, STOPS[0])).toMatchObject({ status: 204 });
  });

  test('keep sharing after the app restarts and is unlocked', async () => {
    const trip = await runningTrip();
    const fingerprint = await turnOnFingerprint(trip.supervisor);
    clock.advance(20 * MINUTE);

    await signInByFingerprint(fingerprint);
    await runJobs();

    expect(await attemptFix(trip, STOPS[0])).toMatchObject({ status: 204 });
  });
});

describe('the jobs', () => {
  const countRows = async (table, { id }) => {
    const { rowCount } = await server.pool.query(`SELECT FROM ${table} WHERE user_id = $1`, [id]);
    return rowCount;
  };

  test("end a phone's earlier session after a day, and keep its newest", async () => {
    const fingerprint = await turnOnFingerprint(await newRider());
    const earlier = await signInByFingerprint(fingerprint);
    clock.advance(HOUR);
    const newest = await signInByFingerprint(fingerprint);
    clock.advance(DAY);

    await runJobs();

    expect(await tryRefresh(earlier)).toMatchObject({ status: 401 });
    expect(await tryRefresh(newest)).toMatchObject({ status: 200 });
  });

  test('cut back the sessions of a phone that signs in over and over', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);
    await inParallel(MAX_SESSIONS_PER_FINGERPRINT + 10, () => signInByFingerprint(fingerprint));

    await runJobs();

    expect(await countRows('sessions', rider)).toBe(MAX_SESSIONS_PER_FINGERPRINT);
  });

  test.each([
    ['sessions', 180],
    ['fingerprints', 180],
    ['reset_requests', 2],
  ])('empty %s of what has gone unused for %d days', async (table, days) => {
    const rider = await newRider();
    await turnOnFingerprint(await signIn(rider));
    await requestCode(rider);
    clock.advance(days * DAY);

    await runJobs();

    expect(await countRows(table, rider)).toBe(0);
  });
});
