import { randomUUID } from 'node:crypto';

import { newOrganization, newPhone, newRider, PASSWORD } from '../../support/people.js';
import { server, setUpServer, visitor } from '../../support/server.js';
import { isSignedIn, tryLogin } from '../../support/signIn.js';

setUpServer();

const register = async (fields) => {
  const { id: orgId } = await newOrganization();
  const form = { name: 'Mona Adel', phone: newPhone(), password: PASSWORD, riderType: 'student' };
  return visitor.attempt('POST /auth/register', { ...form, orgId, ...fields });
};

test('signs a new rider in as they register', async () => {
  const { body: session } = await register();

  expect(await isSignedIn(session)).toBe(true);
});

test('registers a rider whatever role is asked for', async () => {
  const { body } = await register({ role: 'admin' });

  expect(body.user.role).toBe('rider');
});

test('refuses a phone that has an account, however it is typed', async () => {
  await register({ phone: '+201112345678' });

  const reply = await register({ phone: '011 1234 5678' });

  expect(reply).toMatchObject({ status: 409, body: { code: 'phone_taken' } });
});

test('refuses an organization that does not exist', async () => {
  const reply = await register({ orgId: randomUUID() });

  expect(reply.status).toBe(404);
});

test('refuses a password of seven characters', async () => {
  const { body } = await register({ password: '1234567' });

  expect(body.fields).toEqual({ password: 'password_short' });
});

test("stores the password as argon2id at OWASP's settings", async () => {
  const rider = await newRider();

  const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [rider.id]);

  expect(rows[0].password_hash).toMatch('$argon2id$v=19$m=19456,t=2,p=1$');
});

test('signs in a phone typed in Arabic digits', async () => {
  await register({ phone: '+201200000001' });

  const { body } = await tryLogin({ phone: '٠١٢٠٠٠٠٠٠٠١' });

  expect(body.user.phone).toBe('+201200000001');
});

test('leaves a password as it was typed', async () => {
  const { body } = await register({ password: '١٢٣٤٥٦٧٨' });

  const reply = await tryLogin(body.user, '12345678');

  expect(reply.status).toBe(401);
});

test('answers a wrong phone and a wrong password alike', async () => {
  const rider = await newRider();

  const wrongPhone = await tryLogin({ phone: newPhone() });
  const wrongPassword = await tryLogin(rider, 'not the password');

  expect(wrongPhone).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
  expect(wrongPassword).toMatchObject({ status: 401, body: wrongPhone.body });
});
