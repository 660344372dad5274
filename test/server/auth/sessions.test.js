import { DAY, MINUTE } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { appoint, newLine } from '../../support/lines.js';
import { newRider, signIn } from '../../support/people.js';
import { callerWith, setUpServer } from '../../support/server.js';
import { isSignedIn, refresh, signOut, tryRefresh } from '../../support/signIn.js';

setUpServer();

describe('an access token', () => {
  test('ends after 15 minutes', async () => {
    const { session } = await newRider();

    clock.advance(15 * MINUTE);

    expect(await isSignedIn(session)).toBe(false);
  });

  test('carries a new role from the next request on', async () => {
    const line = await newLine();
    const rider = await newRider({ organization: line.organization });
    await appoint(rider, line);

    const reply = await callerWith(rider.session.accessToken).attempt('GET /lines/supervised');

    expect(reply.status).toBe(200);
  });
});

describe('a refresh', () => {
  test('gives an access token that works', async () => {
    const { session } = await newRider();
    clock.advance(DAY);

    const refreshed = await refresh(session);

    expect(await isSignedIn(refreshed)).toBe(true);
  });

  test('gives a new refresh token', async () => {
    const { session } = await newRider();

    const refreshed = await refresh(session);

    expect(refreshed.refreshToken).not.toBe(session.refreshToken);
  });

  test('succeeds when it is retried five minutes after a lost reply', async () => {
    const { session } = await newRider();
    await refresh(session);
    clock.advance(5 * MINUTE);

    const retried = await refresh(session);

    expect(await isSignedIn(retried)).toBe(true);
  });

  test('does no harm when it arrives after its own retry', async () => {
    const { session } = await newRider();
    const retried = await refresh(session);

    await refresh(session);

    expect(await tryRefresh(retried)).toMatchObject({ status: 200 });
  });

  test('is refused once the successor of its token was used', async () => {
    const { session } = await newRider();
    await refresh(await refresh(session));

    const reply = await tryRefresh(session);

    expect(reply).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  });

  test('with a spent token ends the session, however old the token is', async () => {
    const { session } = await newRider();
    let newest = session;
    for (let turn = 0; turn < 5; turn++) newest = await refresh(newest);

    await tryRefresh(session);

    expect(await isSignedIn(newest)).toBe(false);
  });

  test('is refused after 180 unused days', async () => {
    const { session } = await newRider();

    clock.advance(180 * DAY);

    expect(await tryRefresh(session)).toMatchObject({ status: 401 });
  });

  test('takes no access token in place of a refresh token', async () => {
    const { session } = await newRider();

    const reply = await tryRefresh({ refreshToken: session.accessToken });

    expect(reply.status).toBe(401);
  });
});

describe('signing out', () => {
  test('voids the refresh token', async () => {
    const { session } = await newRider();

    await signOut(session);

    expect(await tryRefresh(session)).toMatchObject({ status: 401 });
  });

  test('works with the token from before a lost refresh', async () => {
    const { session } = await newRider();
    await refresh(session);

    await signOut(session);

    expect(await isSignedIn(session)).toBe(false);
  });

  test("leaves the account's other phone signed in", async () => {
    const rider = await newRider();
    const otherPhone = await signIn(rider);

    await signOut(rider.session);

    expect(await isSignedIn(otherPhone.session)).toBe(true);
  });

  test('is harmless twice', async () => {
    const { session } = await newRider();
    await signOut(session);

    await expect(signOut(session)).resolves.toBe('');
  });
});
