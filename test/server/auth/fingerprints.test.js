import { DAY } from '../../../domain/time.js';
import { at, clock } from '../../support/clock.js';
import { newRider, PASSWORD, signIn } from '../../support/people.js';
import { setUpServer, visitor } from '../../support/server.js';
import {
  isSignedIn,
  refresh,
  signInByFingerprint,
  signOut,
  tryFingerprint,
  tryRefresh,
  turnOnFingerprint,
} from '../../support/signIn.js';

setUpServer();

const REVOKED = { status: 401, body: { code: 'fingerprint_revoked' } };

describe('turning fingerprint on', () => {
  test('takes the right password', async () => {
    const rider = await newRider();

    const reply = await rider.attempt('POST /account/fingerprints', {
      deviceName: 'Galaxy A15',
      password: 'not the password',
    });

    expect(reply).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });

  test('shows on the account', async () => {
    const rider = await newRider();

    await turnOnFingerprint(rider);

    expect(rider.biometricEnabled).toBe(false);
    expect(await rider.call('GET /account')).toMatchObject({ biometricEnabled: true });
  });

  test('again after a lost reply replaces the first credential', async () => {
    const rider = await newRider();
    const neverReceived = await turnOnFingerprint(rider);

    await turnOnFingerprint(rider);

    expect(await tryFingerprint(neverReceived)).toMatchObject(REVOKED);
  });

  test('lets the refresh token that the phone had stored work only once more', async () => {
    const rider = await newRider();
    await turnOnFingerprint(rider);

    await refresh(rider.session);

    expect(await tryRefresh(rider.session)).toMatchObject({ status: 401 });
  });

  test('lets that token lapse in a day if it is never used', async () => {
    const rider = await newRider();
    await turnOnFingerprint(rider);

    clock.advance(DAY);

    expect(await tryRefresh(rider.session)).toMatchObject({ status: 401 });
  });

  test('and off again lets that token live on', async () => {
    const rider = await newRider();
    const { id } = await turnOnFingerprint(rider);
    await rider.call(`DELETE /account/fingerprints/${id}`);

    clock.advance(7 * DAY);

    expect(await tryRefresh(rider.session)).toMatchObject({ status: 200 });
  });

  test('leaves later refreshes safe to retry', async () => {
    const rider = await newRider();
    await turnOnFingerprint(rider);
    const inMemory = await refresh(rider.session);
    clock.advance(7 * DAY);

    await refresh(inMemory);

    expect(await tryRefresh(inMemory)).toMatchObject({ status: 200 });
  });
});

describe('a fingerprint credential', () => {
  test('signs in after a sign-out', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);
    await signOut(rider.session);

    const session = await signInByFingerprint(fingerprint);

    expect(await isSignedIn(session)).toBe(true);
  });

  test('gives the whole account', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    const { user } = await signInByFingerprint(fingerprint);

    expect(user).toEqual(await rider.call('GET /account'));
  });

  test('starts a session that can be refreshed', async () => {
    const fingerprint = await turnOnFingerprint(await newRider());

    const session = await signInByFingerprint(fingerprint);

    expect(await tryRefresh(session)).toMatchObject({ status: 200 });
  });

  test('lapses after 180 unused days', async () => {
    const fingerprint = await turnOnFingerprint(await newRider());

    clock.advance(180 * DAY);

    expect(await tryFingerprint(fingerprint)).toMatchObject(REVOKED);
  });

  test('lasts for as long as it is used', async () => {
    const fingerprint = await turnOnFingerprint(await newRider());
    clock.advance(179 * DAY);
    await signInByFingerprint(fingerprint);

    clock.advance(179 * DAY);

    expect(await tryFingerprint(fingerprint)).toMatchObject({ status: 200 });
  });
});

describe("the account's fingerprint phones", () => {
  test('are listed by their last use', async () => {
    const rider = await newRider();
    clock.set(at('07:00'));
    await turnOnFingerprint(rider, 'Galaxy A15');
    const iPhone = await turnOnFingerprint(await signIn(rider), 'iPhone 13');
    clock.set(at('09:30'));
    await signInByFingerprint(iPhone);

    const { items } = await rider.call('GET /account/fingerprints');

    expect(items).toMatchObject([
      { deviceName: 'iPhone 13', lastUsedAt: at('09:30').toISOString() },
      { deviceName: 'Galaxy A15', lastUsedAt: at('07:00').toISOString() },
    ]);
  });

  test('stop signing in once removed', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    await rider.call(`DELETE /account/fingerprints/${fingerprint.id}`);

    expect(await tryFingerprint(fingerprint)).toMatchObject(REVOKED);
  });

  test('stay signed in when they remove themselves', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    await rider.call(`DELETE /account/fingerprints/${fingerprint.id}`);

    expect(await isSignedIn(rider.session)).toBe(true);
  });
});

describe('a password sign-in that names a fingerprint phone', () => {
  const signInOn = (fingerprint, { phone }) =>
    visitor.call('POST /auth/login', { phone, password: PASSWORD, fingerprintId: fingerprint.id });

  test('ends when that phone is removed', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);
    const session = await signInOn(fingerprint, rider);

    await rider.call(`DELETE /account/fingerprints/${fingerprint.id}`);

    expect(await isSignedIn(session)).toBe(false);
  });

  test("goes on if the phone was another account's", async () => {
    const owner = await newRider();
    const fingerprint = await turnOnFingerprint(owner);
    const session = await signInOn(fingerprint, await newRider());

    await owner.call(`DELETE /account/fingerprints/${fingerprint.id}`);

    expect(await isSignedIn(session)).toBe(true);
  });
});
