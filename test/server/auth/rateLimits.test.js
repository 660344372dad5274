import { inPasswordQueue, PASSWORD_QUEUE } from '../../../server/auth/passwords.js';
import { RATES } from '../../../server/http/createRateLimits.js';
import { countBy, inParallel, whileQueueIsFull } from '../../support/parallel.js';
import { newPhone, newRider, PASSWORD } from '../../support/people.js';
import { server, setUpServer } from '../../support/server.js';
import {
  requestCode,
  resetTokenFor,
  tryFingerprint,
  tryLogin,
  tryNewPassword,
  turnOnFingerprint,
} from '../../support/signIn.js';
import { attemptFix, runningTrip } from '../../support/trips.js';

setUpServer();

// Every test here calls from the same address.
afterEach(() => server.pool.query('DELETE FROM rate_limits'));

const TOO_MANY = { status: 429, body: { code: 'too_many_requests' } };

const guess = (person, times) => inParallel(times, () => tryLogin(person, 'a wrong guess'));

const useUp = (limit) =>
  server.pool.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [
    limit,
    RATES[limit].points,
  ]);

describe('wrong passwords', () => {
  test('are judged exactly ten times out of fifty at once', async () => {
    const replies = await guess(await newRider(), 50);

    expect(countBy(replies, ({ status }) => status)).toEqual({ 401: 10, 429: 40 });
  });

  test('are limited alike for a phone with no account', async () => {
    const replies = await guess({ phone: newPhone() }, 11);

    expect(countBy(replies, ({ status }) => status)).toEqual({ 401: 10, 429: 1 });
  });

  test('hold up the right one too, for the rest of 15 minutes', async () => {
    const rider = await newRider();
    await guess(rider, 10);

    const reply = await tryLogin(rider);

    expect(reply).toMatchObject(TOO_MANY);
    expect(Math.ceil(reply.body.retryInSeconds / 60)).toBe(15);
  });

  test('are limited where a password confirms a change', async () => {
    const rider = await newRider();
    const change = (currentPassword) =>
      rider.attempt('POST /account/password', { currentPassword, newPassword: 'a new password' });
    await inParallel(10, () => change('a wrong guess'));

    expect(await change(PASSWORD)).toMatchObject(TOO_MANY);
  });

  test('hold up nobody else at the address', async () => {
    const classmate = await newRider();

    await guess({ phone: newPhone() }, 11);

    expect(await tryLogin(classmate)).toMatchObject({ status: 200 });
  });

  test("don't hold up the owner's fingerprint", async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    await guess(rider, 11);

    expect(await tryFingerprint(fingerprint)).toMatchObject({ status: 200 });
  });

  test('are forgiven by a reset', async () => {
    const rider = await newRider();
    await guess(rider, 11);

    await tryNewPassword(await resetTokenFor(rider), 'a new password');

    expect(await tryLogin(rider, 'a new password')).toMatchObject({ status: 200 });
  });
});

test('right passwords use up no tries', async () => {
  const rider = await newRider();

  const replies = await inParallel(15, () => tryLogin(rider));

  expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 15 });
});

test('refuses an address that has used up its sign-ins', async () => {
  const rider = await newRider();

  await useUp('signInsByAddress');

  expect(await tryLogin(rider)).toMatchObject(TOO_MANY);
});

test('believes no forwarded address while it trusts no proxy', async () => {
  const { phone } = await newRider();
  await useUp('signInsByAddress');

  const { status } = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': '192.0.2.1' },
    body: JSON.stringify({ phone, password: PASSWORD }),
  });

  expect(status).toBe(429);
});

test('refuses an address that has used up its reset requests', async () => {
  await requestCode({ phone: newPhone() });

  await useUp('resetRequestsByAddress');

  expect(await requestCode({ phone: newPhone() })).toMatchObject(TOO_MANY);
});

test('refuses a user who has used up their calls', async () => {
  const rider = await newRider();
  const { callsByUser } = server.services.rateLimits;

  await inParallel(RATES.callsByUser.points, () => callsByUser.spend(rider.id));

  expect(await rider.attempt('GET /account')).toMatchObject(TOO_MANY);
});

test('refuses a position once its trip has used up its calls', async () => {
  const trip = await runningTrip();
  const { callsByUser } = server.services.rateLimits;

  await inParallel(RATES.callsByUser.points, () => callsByUser.spend(trip.id));

  expect(await attemptFix(trip, trip.line.stops[0])).toMatchObject(TOO_MANY);
});

test('refuses a sign-in without waiting while the queue of passwords is full', async () => {
  const reply = await whileQueueIsFull(inPasswordQueue, PASSWORD_QUEUE, () =>
    tryLogin({ phone: newPhone() })
  );

  expect(reply).toMatchObject(TOO_MANY);
});
