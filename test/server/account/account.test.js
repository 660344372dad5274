import { randomUUID } from 'node:crypto';

import { governorateNamed } from '../../support/lines.js';
import { newOrganization, newPhone, newRider, PASSWORD, signIn } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import { isSignedIn, tryFingerprint, tryLogin, turnOnFingerprint } from '../../support/signIn.js';

setUpServer();

describe('changing the account', () => {
  test('saves what was sent and keeps the rest', async () => {
    const rider = await newRider();
    const giza = await governorateNamed('Giza');
    const changes = { governorateId: giza.id, busAlertMinutes: 0 };

    await rider.call('PATCH /account', changes);

    expect(await rider.call('GET /account')).toEqual({ ...rider.session.user, ...changes });
  });

  test('refuses a governorate that does not exist', async () => {
    const rider = await newRider();

    const reply = await rider.attempt('PATCH /account', { governorateId: randomUUID() });

    expect(reply.status).toBe(404);
  });

  test('leaves the role, the phone and the organization alone', async () => {
    const rider = await newRider();
    const { id: orgId } = await newOrganization();

    const user = await rider.call('PATCH /account', { role: 'admin', phone: newPhone(), orgId });

    expect(user).toEqual(rider.session.user);
  });
});

describe('changing the password', () => {
  const changePassword = (person, currentPassword = PASSWORD) =>
    person.attempt('POST /account/password', { currentPassword, newPassword: 'a new password' });

  test('replaces it', async () => {
    const rider = await newRider();

    await changePassword(rider);

    expect(await tryLogin(rider, 'a new password')).toMatchObject({ status: 200 });
    expect(await tryLogin(rider, PASSWORD)).toMatchObject({ status: 401 });
  });

  test('takes the current one', async () => {
    const reply = await changePassword(await newRider(), 'not the password');

    expect(reply).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });

  test("keeps this phone's session and fingerprint", async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    await changePassword(rider);

    expect(await isSignedIn(rider.session)).toBe(true);
    expect(await tryFingerprint(fingerprint)).toMatchObject({ status: 200 });
  });

  test("ends another phone's fingerprint", async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(await signIn(rider));

    await changePassword(rider);

    expect(await tryFingerprint(fingerprint)).toMatchObject({ status: 401 });
  });

  test('from two phones at once succeeds on one', async () => {
    const rider = await newRider();
    const otherPhone = await signIn(rider);

    const replies = await Promise.all([changePassword(rider), changePassword(otherPhone)]);

    expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});
